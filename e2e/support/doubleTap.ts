import type { Locator } from '@playwright/test';

/** Taps the center of `locator` twice, whatever is there at the second tap. */
export async function doubleTap(locator: Locator) {
  const { touchscreen } = locator.page();
  await locator.page().getByTestId('double-tap-guard').waitFor({ state: 'hidden' });
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const tapCenter = () => touchscreen.tap(x + width / 2, y + height / 2);
  await Promise.all([tapCenter(), tapCenter()]);
}
