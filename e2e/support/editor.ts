import { expect, type Page } from '@playwright/test';

import { getPixelPoint } from './canvas';
import { createPngFile } from './files';
import { importSkins } from './skins';
import { createTouchDriver } from '../../scripts/touchDriver';
import type { EditorMode } from '../../src/core/editor/paintTarget';

export function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

export function getSwitch(page: Page, name: string) {
  return page.getByRole('switch', { name, exact: true });
}

export async function tapRadios(page: Page, ...names: string[]) {
  for (const name of names) await getRadio(page, name).tap();
}

/** Starts the app and imports `pixels` as "Knight", which opens the editor. */
export async function openEditor(page: Page, pixels: Uint8Array) {
  await page.goto('/skins');
  await importSkins(page, [createPngFile('Knight.png', pixels)]);
  await expect(page.getByTestId('editor-canvas')).toBeVisible();
}

/** Drags one finger through texture coordinates. A single coordinate gives a tap. */
export async function drawStroke(page: Page, mode: EditorMode, ...path: [x: number, y: number][]) {
  await expect(page.getByTestId('double-tap-guard')).toBeHidden();
  const points = await Promise.all(path.map(([x, y]) => getPixelPoint(page, { mode, x, y })));
  await (await createTouchDriver(page)).dragFinger(points);
}

export async function waitUntilSaved(page: Page) {
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
}
