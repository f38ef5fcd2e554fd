import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

interface DownscaleOptions {
  maxSidePixels: number;
  /** Defaults to JPEG. PNG keeps a logo's transparency. */
  format?: 'jpeg' | 'png';
  /** JPEG quality, from 0 to 1. */
  quality?: number;
}

export interface ImageProcessor {
  /** Returns the URI of a temporary copy: upright, with no metadata, and never enlarged. */
  downscaleImage(uri: string, options: DownscaleOptions): Promise<string>;
}

const DEFAULT_JPEG_QUALITY = 0.75;

export const deviceImageProcessor: ImageProcessor = {
  async downscaleImage(uri, { maxSidePixels, format, quality = DEFAULT_JPEG_QUALITY }) {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > maxSidePixels) {
      context.resize(width > height ? { width: maxSidePixels } : { height: maxSidePixels });
    }
    const image = await context.renderAsync();
    const result = await image.saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: quality,
    });
    // A decoded photo holds tens of megabytes of native memory until it is released.
    [original, image, context].forEach((sharedObject) => sharedObject.release());
    return result.uri;
  },
};
