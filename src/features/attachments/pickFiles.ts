import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { SourceFile } from '@/store/storage/LocalFiles';

/** Returns the URIs of the chosen pictures. The system's picker needs no permission. */
export async function pickPhotos({ multiple }: { multiple: boolean }): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: multiple,
    orderedSelection: multiple,
  });
  return (assets ?? []).map(({ uri }) => uri);
}

export async function pickDocuments(): Promise<SourceFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    uri,
    name,
    mime: mimeType || 'application/octet-stream',
  }));
}
