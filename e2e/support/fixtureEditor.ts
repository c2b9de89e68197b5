import type { Page } from '@playwright/test';

import { openEditor } from './editor';
import { installGlInstrumentation, waitUntilGlIdle } from './glInstrumentation';
import { exportEditorPixels } from './skins';
import { getPixelX, getPixelY } from '../../src/core/skin/pixels';
import type { SkinModel } from '../../src/core/skin/types';
import { createSkinFixture, listChangedPixelIndices } from '../../test/skinFixtures';

/** Opens a fully painted skin in the editor, with WebGL instrumented and restricted. */
export async function openFixtureEditor(page: Page, model: SkinModel = 'classic') {
  const { pixels } = createSkinFixture(model);
  await installGlInstrumentation(page);
  await openEditor(page, pixels);
  await waitUntilGlIdle(page);
  return {
    pixels,
    /** Exports the skin, and returns `[x, y]` of each changed pixel in row-major order. */
    async listChangedPixels() {
      const indices = listChangedPixelIndices(pixels, await exportEditorPixels(page));
      return indices.map((index) => [getPixelX(index), getPixelY(index)]);
    },
  };
}
