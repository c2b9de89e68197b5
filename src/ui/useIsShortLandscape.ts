import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_DP = 560;
const MAX_HEIGHT_DP = 500;

/** True on a phone in landscape, where layouts use width to save height. */
export function useIsShortLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_WIDTH_DP && height <= MAX_HEIGHT_DP;
}
