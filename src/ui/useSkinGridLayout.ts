import { useWindowDimensions } from 'react-native';

import { useIsShortLandscape } from './useIsShortLandscape';

const PREFERRED_COLUMN_WIDTH_DP = 185;
const TILE_HEIGHT_TO_COLUMN_WIDTH = 1.1;
/** Keeps a whole card in view on a phone in landscape. */
const TILE_HEIGHT_TO_SHORT_WINDOW_HEIGHT = 0.33;

interface SkinGridLayout {
  columnCount: number;
  tileHeight: number;
}

/** Sizes a grid of skins that is as wide as the window, up to `maxWidth`. */
export function useSkinGridLayout(maxWidth = Infinity): SkinGridLayout {
  const { width, height } = useWindowDimensions();
  const gridWidth = Math.min(width, maxWidth);
  const columnCount = Math.max(2, Math.round(gridWidth / PREFERRED_COLUMN_WIDTH_DP));
  const tileHeight = useIsShortLandscape()
    ? height * TILE_HEIGHT_TO_SHORT_WINDOW_HEIGHT
    : (gridWidth / columnCount) * TILE_HEIGHT_TO_COLUMN_WIDTH;
  return { columnCount, tileHeight: Math.round(tileHeight) };
}
