import { Buffer } from 'buffer';

import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { PlatformError } from './PlatformError';
import type { ImageSize } from '../core/png/pngChunks';
import { decodePng } from '../core/png/pngCodec';

const BYTES_PER_PIXEL = 4;

function hasSingleColor(pixels: Uint8Array): boolean {
  return pixels.every((value, index) => value === pixels[index % BYTES_PER_PIXEL]);
}

export async function captureView(view: View, { width, height }: ImageSize): Promise<Uint8Array> {
  // iOS takes the size in points; Android and the browser take it in pixels.
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const base64 = await captureRef(view, {
    format: 'png',
    result: 'base64',
    width: width / scale,
    height: height / scale,
  });
  const png = new Uint8Array(Buffer.from(base64, 'base64'));
  // A GL view that cannot be captured gives an empty image instead of an error.
  if (hasSingleColor(decodePng(png).pixels)) {
    throw new PlatformError('BLANK_CAPTURE', `the ${width}x${height} capture has a single color`);
  }
  return png;
}
