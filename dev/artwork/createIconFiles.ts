import { PNG } from 'pngjs';

import { drawLogo, LOGO_COLORS } from './drawLogo';
import { clamp } from '../../src/core/clamp';
import { TRANSPARENT } from '../../src/core/skin/pixels';
import type { Color } from '../../src/core/skin/types';
import { getRowOffset } from '../../src/core/thumbnail/indexedImage';

/** Every icon is downsampled from this size, which antialiases it. */
const RENDER_SIZE = 3072;
const MAT_COLOR: Color = 0x14503fff;
const GRID_LINE_COLOR: Color = 0x2a6b57ff;
const RULER_COLOR: Color = 0xa8e0c8ff;
const GRID_CELL_SIZE = RENDER_SIZE / 8;
const LINE_WIDTH = 24;
/** Keeps the logo inside Android's safe zone, a circle 66/108 as wide as the image. */
const ADAPTIVE_LOGO_SCALE = 0.51;

interface IconOptions {
  size: number;
  logoScale: number;
  /** An opaque icon has no alpha channel, as the App Store requires. */
  isOpaque?: boolean;
  mapColor?: (logoColor: Color, x: number, y: number) => Color;
}

function isOnLine(coordinate: number, spacing: number): boolean {
  const isInterior = coordinate > LINE_WIDTH && coordinate < RENDER_SIZE - LINE_WIDTH;
  return isInterior && (coordinate + LINE_WIDTH / 2) % spacing < LINE_WIDTH;
}

function compositeOverMat(logoColor: Color, x: number, y: number): Color {
  if (logoColor !== TRANSPARENT) return logoColor;
  const isOnVerticalLine = isOnLine(x, GRID_CELL_SIZE);
  const tickLength = GRID_CELL_SIZE / (isOnVerticalLine ? 2 : 4);
  if (isOnLine(x, GRID_CELL_SIZE / 4) && y >= RENDER_SIZE - tickLength) return RULER_COLOR;
  return isOnVerticalLine || isOnLine(y, GRID_CELL_SIZE) ? GRID_LINE_COLOR : MAT_COLOR;
}

/** Android tints a themed icon and reads only its alpha, so brightness becomes opacity. */
function convertToMask(color: Color): Color {
  const brightness = Math.max(color >>> 24, (color >>> 16) & 0xff, (color >>> 8) & 0xff);
  return 0xffffff00 + clamp((brightness - 127) * 2, 0, 255);
}

function renderIconPng({
  size,
  logoScale,
  isOpaque,
  mapColor = (color) => color,
}: IconOptions): Uint8Array {
  const logo = drawLogo(RENDER_SIZE, logoScale);
  const samplesPerAxis = RENDER_SIZE / size;
  const png = new PNG({ width: size, height: size });
  for (let pixelIndex = 0; pixelIndex < size * size; pixelIndex++) {
    const startX = (pixelIndex % size) * samplesPerAxis;
    const startY = Math.floor(pixelIndex / size) * samplesPerAxis;
    const channelSums = [0, 0, 0];
    let alphaSum = 0;
    for (let y = startY; y < startY + samplesPerAxis; y++) {
      for (let x = startX; x < startX + samplesPerAxis; x++) {
        const color = mapColor(LOGO_COLORS[logo.scanlines[getRowOffset(logo, y) + x]], x, y);
        const alpha = color & 0xff;
        channelSums[0] += (color >>> 24) * alpha;
        channelSums[1] += ((color >>> 16) & 0xff) * alpha;
        channelSums[2] += ((color >>> 8) & 0xff) * alpha;
        alphaSum += alpha;
      }
    }
    if (alphaSum === 0) continue;
    const channels = [...channelSums.map((sum) => sum / alphaSum), alphaSum / samplesPerAxis ** 2];
    png.data.set(channels, pixelIndex * 4);
  }
  return PNG.sync.write(png, { colorType: isOpaque ? 2 : 6 });
}

/** Returns the contents of `assets` by file name. */
export function createIconFiles(): Record<string, Uint8Array> {
  const matOptions = { isOpaque: true, mapColor: compositeOverMat };
  const adaptiveOptions = { size: 1024, logoScale: ADAPTIVE_LOGO_SCALE };
  return {
    'icon.png': renderIconPng({ ...matOptions, size: 1024, logoScale: 0.8 }),
    'favicon.png': renderIconPng({ ...matOptions, size: 48, logoScale: 0.9 }),
    'adaptive-icon.png': renderIconPng(adaptiveOptions),
    'monochrome-icon.png': renderIconPng({ ...adaptiveOptions, mapColor: convertToMask }),
    'splash-icon.png': renderIconPng({ size: 1024, logoScale: 0.72 }),
  };
}
