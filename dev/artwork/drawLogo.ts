import type { Palette } from './character';
import { getPaletteColor } from './getPaletteColor';
import { drawParallelogram, type ImageVector } from '../../src/core/thumbnail/drawParallelogram';
import { createIndexedImage, type IndexedImage } from '../../src/core/thumbnail/indexedImage';

const PALETTE: Palette = {
  abcd: ['#ffc47d', '#ffa347', '#ff8126', '#d95c19'],
  wxyz: ['#ffffff', '#e4ece7', '#bccdc5', '#a7bbb2'],
  kr: ['#12261f', '#ffb59c'],
  mno: ['#7fd8ff', '#3fa9f0', '#2678cc'],
  ghi: ['#ffe39a', '#f5bf5a', '#cf8f3c'],
};
const SYMBOLS = `.${Object.keys(PALETTE).join('')}`;

/** Indexed by the values that `drawLogo` writes. */
export const LOGO_COLORS = [...SYMBOLS].map((symbol) => getPaletteColor(PALETTE, symbol));

/** In percent of the logo's size, measured from its center. */
interface LogoShape {
  origin: ImageVector;
  columnStep: ImageVector;
  rowStep: ImageVector;
  grid: string;
}

const HEAD_TOP: LogoShape = {
  origin: [-46, -34],
  columnStep: [7, -0.8],
  rowStep: [2.5, 1.4],
  grid: `
    bbbbbbbb
    bbbbbbbb
    bbaaabbb
    baabbbbb
    babbbbbb
    bbbbbbbb
    babbbbbb
    bbbbbbbb`,
};

const HEAD_SIDE: LogoShape = {
  origin: [-46, -34],
  columnStep: [2.5, 1.4],
  rowStep: [0, 7.5],
  grid: `
    dddddddd
    dddddddd
    ddzdddzd
    ydzzddzz
    zdyyddyy
    zzyyddyy
    yyzzyyzz
    yyzzyyzz`,
};

const HEAD_FRONT: LogoShape = {
  origin: [-26, -22.8],
  columnStep: [3.5, -0.4],
  rowStep: [0, 3.75],
  grid: `
    cccccccccccccccc
    cccccccccccccccc
    cccccccccccccccc
    ccccxxcccwwccccc
    ccxxwwwccxxxxccc
    ccxxwwwwxxxxwwcc
    ccxxwwwwxxxxwwcc
    xxxwkkwwxxwkkwww
    wwwkkkxxwwkkkxxx
    wwwkkkxxwwkkkxxx
    wrrrxxxxwwwwrrrx
    wrrrxkxxwwkwrrrx
    xxxxwwkkkkxxwwww
    xxxxwwwwxxxxwwww
    xxxxwwwwxxxxwwww
    xxxxwwwwxxxxwwww`,
};

const BRUSH: LogoShape = {
  origin: [14, -26],
  columnStep: [2.45, -1.0],
  rowStep: [1.0, 2.45],
  grid: `
    .ccccccccc.
    kbcbcbcbcbk
    kbcbcbcbcbk
    kbcgcbhbcgk
    kghghghbhgk
    kghghghghgk
    kkkkkkkkkkk
    kwwwwwwxxyk
    kyyyyyyyzzk
    kkkkkkkkkkk
    .kmmmmnnok.
    ..kkmnokk..
    ...kmnok...
    ...kmnok...
    ...kmnok...
    ...kmnok...
    ...kmnok...
    ...kmnok...
    ...knook...
    ....kkk....`,
};

/** Draws a half-painted head and a brush. `scale` is the logo's share of `imageSize`. */
export function drawLogo(imageSize: number, scale: number): IndexedImage {
  const image = createIndexedImage({ width: imageSize, height: imageSize });
  const pixelsPerUnit = (imageSize * scale) / 100;
  const scaleVector = ([x, y]: ImageVector, offset = 0): ImageVector => [
    x * pixelsPerUnit + offset,
    y * pixelsPerUnit + offset,
  ];
  for (const { origin, columnStep, rowStep, grid } of [HEAD_TOP, HEAD_SIDE, HEAD_FRONT, BRUSH]) {
    const rows = grid.trim().split(/\s+/);
    const parallelogram = {
      origin: scaleVector(origin, imageSize / 2),
      columnStep: scaleVector(columnStep),
      rowStep: scaleVector(rowStep),
      columnCount: rows[0].length,
      rowCount: rows.length,
    };
    drawParallelogram(
      image,
      parallelogram,
      Uint8Array.from(rows.join(''), (symbol) => SYMBOLS.indexOf(symbol)),
    );
  }
  return image;
}
