/** How screens show and open attachments and the logo, whether they are local or remote. */

import { useCallback, useMemo } from 'react';

import { formatBearerHeader } from '@/api/client';
import { requestWithProgressTimeout } from '@/api/progressTimeout';
import type { Attachment } from '@/domain/records';
import { StoreError } from '@/store/StoreError';
import { useLocalFileUri, useStoreSelector, useWorkspace } from '@/store/hooks';
import { LOGO_FILE_ID } from '@/store/storage/LocalFiles';

import type { DataLayer } from './DataLayer';
import { useDataLayer, useSession, useUploadState } from './hooks';

/** An attachment, or the result of `useLogo`. */
export type Media = Pick<Attachment, 'id' | 'name' | 'mime' | 'url' | 'thumbnailUrl'>;

interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
  cacheKey?: string;
}

/** Returns null when the workspace has no logo. */
export function useLogo(): Media | null {
  const { logoUrl } = useWorkspace();
  const hasUnsentLogo = useStoreSelector(({ files }) => Boolean(files.get(LOGO_FILE_ID)));
  return useMemo(() => {
    const id = hasUnsentLogo ? LOGO_FILE_ID : logoUrl?.split('/').at(-1);
    return id
      ? { id, name: 'logo.png', mime: 'image/png', url: logoUrl, thumbnailUrl: null }
      : null;
  }, [hasUnsentLogo, logoUrl]);
}

/** A source for expo-image. Null while the content is only on another phone. */
export function useMediaSource(
  media: Media | null | undefined,
  size: 'thumbnail' | 'full' = 'full',
): MediaSource | null {
  const { apiUrl } = useDataLayer().dependencies;
  const accessToken = useSession()?.accessToken;
  const localUri = useLocalFileUri(media?.id ?? '');
  const path = (size === 'thumbnail' && media?.thumbnailUrl) || media?.url;

  return useMemo(() => {
    if (localUri) return { uri: localUri };
    if (!path || !accessToken) return null;
    const headers = { Authorization: formatBearerHeader(accessToken) };
    return { uri: apiUrl + path, headers, cacheKey: path };
  }, [accessToken, apiUrl, localUri, path]);
}

/** Returns a local URI. Remote content is downloaded once, and is then available offline. */
export async function downloadMedia(
  { store, apiClient }: DataLayer,
  media: Media,
): Promise<string> {
  await store.loadHistory();
  const localUri = store.files.getUri(media.id);
  if (localUri) return localUri;
  if (!media.url) throw new StoreError('file_not_uploaded', `File ${media.id} is not uploaded.`);

  const request = { url: media.url, responseType: 'arraybuffer' } as const;
  const { data } = await requestWithProgressTimeout<ArrayBuffer>(apiClient, request);
  const { path } = await store.files.saveBytes(media.id, { ...media, bytes: new Uint8Array(data) });
  return store.dependencies.fileStorage.getUri(path);
}

export function useDownloadMedia(): (media: Media) => Promise<string> {
  const dataLayer = useDataLayer();
  return useCallback((media) => downloadMedia(dataLayer, media), [dataLayer]);
}

type UploadStatus =
  /** `local` is a guest's file; `remote_pending` waits on the phone that added it. */
  | { state: 'uploaded' | 'local' | 'queued' | 'remote_pending' }
  | { state: 'uploading'; progress: number }
  | { state: 'failed'; code: string };

export function useUploadStatus({
  id,
  uploaded,
}: Pick<Attachment, 'id' | 'uploaded'>): UploadStatus {
  const { current, errorCodes } = useUploadState();
  const session = useSession();
  const isOnThisPhone = useStoreSelector(({ files }) => Boolean(files.get(id)));
  const code = errorCodes[id];

  if (uploaded) return { state: 'uploaded' };
  if (!session) return { state: 'local' };
  if (code) return { state: 'failed', code };
  if (current?.fileId === id) return { state: 'uploading', progress: current.progress };
  return { state: isOnThisPhone ? 'queued' : 'remote_pending' };
}
