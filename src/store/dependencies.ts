import type { FileStorage } from '@/adapters/fileStorage';
import type { ImageProcessor } from '@/adapters/imageProcessor';
import type { KeyValueStorage } from '@/adapters/keyValueStorage';

/** Everything that the store needs from the device. Tests and the simulation inject their own. */
export interface StoreDependencies {
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  imageProcessor: ImageProcessor;
  getCurrentTime: () => Date;
  /** Returns a random UUID. */
  generateId: () => string;
}
