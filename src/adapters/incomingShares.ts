import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { addEventListener as addLinkListener } from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type ResolvedSharePayload,
  type SharePayload,
} from 'expo-sharing';
import { AppState } from 'react-native';

import type { FormFile } from './fileStorage';

export interface SharedContent {
  files: FormFile[];
  /** A message or an address. Empty when only files were shared. */
  text: string;
}

/** What other apps share with this one. */
export interface IncomingShares {
  /** Reports the share that launched the app and each later one. Returns the unsubscriber. */
  subscribe(
    onShare: (content: SharedContent) => void,
    onError: (error: unknown) => void,
  ): () => void;
}

function isText({ shareType }: SharePayload): boolean {
  return shareType === 'text' || shareType === 'url';
}

function isFile(payload: SharePayload): boolean {
  // A file with a text/* type, such as a CSV, also has the `text` share type.
  return !isText(payload) || /^(content|file):\//.test(payload.value);
}

/** Clearing the payloads deletes their files, so each is copied first. */
async function copySharedFile(payload: ResolvedSharePayload): Promise<FormFile> {
  const source = new File(payload.contentUri ?? payload.value);
  const destination = new File(Paths.cache, randomUUID() + source.extension);
  await source.copy(destination);
  const mime = payload.contentMimeType ?? payload.mimeType ?? 'application/octet-stream';
  return { uri: destination.uri, name: payload.originalName ?? source.name, mime };
}

async function takeSharedContent(): Promise<SharedContent | null> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return null;
  try {
    // Resolving requests each shared address, so a share with no file is not resolved.
    const resolvedPayloads = payloads.some(isFile) ? await getResolvedSharedPayloadsAsync() : [];
    const texts = payloads.filter((payload) => !isFile(payload)).map(({ value }) => value);
    return {
      files: await Promise.all(resolvedPayloads.filter(isFile).map(copySharedFile)),
      text: texts.join('\n').trim(),
    };
  } finally {
    clearSharedPayloads();
  }
}

export const deviceIncomingShares: IncomingShares = {
  subscribe(onShare, onError) {
    let previousCheck = Promise.resolve();

    // One share raises both events, so each check waits for the previous one to clear it.
    function checkForShare(): void {
      previousCheck = previousCheck
        .then(takeSharedContent)
        .then((content) => {
          if (content) onShare(content);
        })
        .catch(onError);
    }

    const subscriptions = [
      addLinkListener('url', checkForShare),
      AppState.addEventListener('change', (state) => state === 'active' && checkForShare()),
    ];
    checkForShare();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
