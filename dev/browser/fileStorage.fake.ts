import type { FileStorage } from '@/adapters/fileStorage';

const CACHE_NAME = 'documents';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*base64,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps files in the Cache API, so that they survive a reload, and serves them as blob URLs. */
export async function createFakeFileStorage(): Promise<FileStorage> {
  const cache = await caches.open(CACHE_NAME);
  const files = new Map<string, { uri: string; size: number }>();

  function registerBlob(path: string, blob: Blob): void {
    files.set(path, { uri: URL.createObjectURL(blob), size: blob.size });
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await cache.put(`/${encodeURIComponent(path)}`, new Response(blob));
    registerBlob(path, blob);
  }

  async function deleteFile(path: string): Promise<void> {
    await cache.delete(`/${encodeURIComponent(path)}`);
    files.delete(path);
  }

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    const path = decodeURIComponent(new URL(request.url).pathname.slice(1));
    if (response) registerBlob(path, await response.blob());
  }

  return {
    copyFile: async (sourceUri, path) => writeBlob(path, await fetchBlob(sourceUri)),
    writeBytes: (path, bytes) => writeBlob(path, new Blob([new Uint8Array(bytes)])),
    deleteFile,
    async deleteDirectory(directory) {
      const paths = [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
      await Promise.all(paths.map(deleteFile));
    },
    getSize: async (path) => files.get(path)?.size ?? 0,
    getUri: (path) => files.get(path)?.uri ?? '',
    readBase64: async (uri) => encodeBase64(await fetchBlob(uri)),
    async appendToForm(form, fieldName, { uri, name, mime }) {
      form.append(fieldName, new File([await fetchBlob(uri)], name, { type: mime }));
    },
  };
}
