/** Gathers a document's records and images. expo-print reads images only as data URIs. */

import { splitSearchTerms } from '@/domain/search';
import { isPhoto } from '@/features/attachments/attachment';
import { StoreError } from '@/store/StoreError';
import type { DataLayer } from '@/sync/DataLayer';
import { downloadMedia, type Media } from '@/sync/media';

import { renderOrderDocument } from './orderDocument';
import { renderReceiptDocument } from './receiptDocument';
import { getDocumentKind, readOrderContext, type OrderContext } from '../orderContext';

export interface PrintableDocument {
  html: string;
  fileName: string;
  /** The photos and the logo that are not on this phone and could not be downloaded. */
  missingImageCount: number;
}

/** Sharp at its printed size of 6 cm, and small enough for dozens in one message. */
const PHOTO_OPTIONS = { maxSidePixels: 900, quality: 0.6 };
const MAX_FILE_STEM_LENGTH = 60;

function buildFileName({ order, customer }: OrderContext, title: string): string {
  const words = splitSearchTerms([title, order.number, customer?.name].join(' '));
  return `${words.join('-').slice(0, MAX_FILE_STEM_LENGTH)}.pdf`;
}

async function encodeLogo(dataLayer: DataLayer, logo: Media): Promise<string> {
  const uri = await downloadMedia(dataLayer, logo);
  return `data:image/png;base64,${await dataLayer.dependencies.fileStorage.readBase64(uri)}`;
}

async function loadLogo(
  dataLayer: DataLayer,
  logo: Media | null,
): Promise<{ uri: string | null; isMissing: boolean }> {
  const uri = logo && (await encodeLogo(dataLayer, logo).catch(() => null));
  return { uri, isMissing: logo !== null && uri === null };
}

async function encodePhoto({ dependencies }: DataLayer, uri: string): Promise<string> {
  const smallUri = await dependencies.imageProcessor.downscaleImage(uri, PHOTO_OPTIONS);
  return `data:image/jpeg;base64,${await dependencies.fileStorage.readBase64(smallUri)}`;
}

/** Downloads run together, but photos are decoded one at a time to bound the memory in use. */
async function loadPhotos(dataLayer: DataLayer, photos: Media[]): Promise<string[]> {
  const downloads = photos.map((photo) => downloadMedia(dataLayer, photo).catch(() => null));
  const dataUris: string[] = [];
  for (const download of downloads) {
    const uri = await download;
    const dataUri = uri && (await encodePhoto(dataLayer, uri).catch(() => null));
    if (dataUri) dataUris.push(dataUri);
  }
  return dataUris;
}

export async function prepareOrderDocument(
  dataLayer: DataLayer,
  orderId: string,
  logoMedia: Media | null,
): Promise<PrintableDocument> {
  const { store } = dataLayer;
  await store.loadHistory();
  const photos = store.records
    .listBy('attachments', 'orderId', orderId)
    .filter((attachment) => isPhoto(attachment) && !attachment.internal);
  const [logo, photoUris] = await Promise.all([
    loadLogo(dataLayer, logoMedia),
    loadPhotos(dataLayer, photos),
  ]);
  const context = readOrderContext(store, orderId);

  return {
    html: renderOrderDocument(context, { logoUri: logo.uri, photoUris }),
    fileName: buildFileName(context, context.t(`kinds.${getDocumentKind(context)}`)),
    missingImageCount: photos.length - photoUris.length + Number(logo.isMissing),
  };
}

export async function prepareReceiptDocument(
  dataLayer: DataLayer,
  paymentId: string,
  logoMedia: Media | null,
): Promise<PrintableDocument> {
  const { store } = dataLayer;
  await store.loadHistory();
  const logo = await loadLogo(dataLayer, logoMedia);
  const payment = store.records.get('payments', paymentId);
  if (!payment) throw new StoreError('not_found', `Payment ${paymentId} does not exist.`);
  const context = readOrderContext(store, payment.orderId);

  return {
    html: renderReceiptDocument(context, payment, logo.uri),
    fileName: buildFileName(context, context.t('kinds.receipt')),
    missingImageCount: Number(logo.isMissing),
  };
}
