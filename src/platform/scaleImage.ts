import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image } from 'react-native';

import { PlatformError } from './PlatformError';
import type { ImageSize } from '../core/png/pngChunks';

/** The image is decoded at full size, at four bytes per pixel. This admits a 50 MP photo. */
const MAX_PIXEL_COUNT = 52_000_000;

function readImageSize(uri: string): Promise<ImageSize> {
  return new Promise((resolve, reject) => {
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject);
  });
}

async function renderScaledPng(uri: string, size: ImageSize, maxSidePx: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const scale = maxSidePx / Math.max(size.width, size.height);
    const scaleSide = (side: number): number => Math.max(1, Math.round(side * scale));
    if (scale < 1) context.resize({ width: scaleSide(size.width), height: scaleSide(size.height) });
    const image = await context.renderAsync();
    const result = await image.saveAsync({ format: SaveFormat.PNG }).finally(() => image.release());
    return result.uri;
  } finally {
    context.release();
  }
}

function throwInvalidImageError(cause: unknown): never {
  throw new PlatformError('INVALID_IMAGE', `image decoding failed: ${String(cause)}`, { cause });
}

/**
 * Converts the image at `uri` to a PNG whose sides are at most `maxSidePx`, without enlarging it.
 * Returns the URI of a temporary file, which the caller releases.
 */
export async function scaleImage(uri: string, maxSidePx: number): Promise<string> {
  const size = await readImageSize(uri).catch(throwInvalidImageError);
  if (size.width * size.height > MAX_PIXEL_COUNT) {
    throw new PlatformError(
      'IMAGE_TOO_LARGE',
      `pixel count must be at most ${MAX_PIXEL_COUNT}, received ${size.width}x${size.height}`,
    );
  }
  return renderScaledPng(uri, size, maxSidePx).catch(throwInvalidImageError);
}
