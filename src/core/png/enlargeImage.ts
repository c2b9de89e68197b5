import type { RgbaImage } from './pngCodec';

/** Repeats each pixel `factor` times in both directions. `factor` must be a positive integer. */
export function enlargeImage({ width, height, pixels }: RgbaImage, factor: number): RgbaImage {
  const source = new Uint32Array(pixels.slice().buffer);
  const target = new Uint32Array(source.length * factor ** 2);
  for (let y = 0; y < height * factor; y++) {
    const sourceOffset = Math.floor(y / factor) * width;
    for (let x = 0; x < width; x++) {
      const targetOffset = (y * width + x) * factor;
      target.fill(source[sourceOffset + x], targetOffset, targetOffset + factor);
    }
  }
  return { width: width * factor, height: height * factor, pixels: new Uint8Array(target.buffer) };
}
