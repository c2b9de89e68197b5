import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { chooseFiles, downloadFile, type FilePayload } from './files';
import { getButton, getSheetButton } from './locators';

/** From My Skins, creates a blank skin and waits for the editor. */
export async function createBlankSkin(page: Page) {
  await getButton(page, 'Add skin').tap();
  await getSheetButton(page, 'New Blank').tap();
  await expect(page.getByTestId('editor-canvas')).toBeVisible();
}

/** From My Skins, imports `files`. One valid file opens the editor; several stay in the list. */
export async function importSkins(page: Page, files: FilePayload[]) {
  await getButton(page, 'Add skin').tap();
  await chooseFiles(getSheetButton(page, 'Import PNG'), files);
}

/** From the editor, exports the skin and returns the file's pixels. */
export async function exportEditorPixels(page: Page) {
  await getButton(page, 'Export PNG').tap();
  const { buffer } = await downloadFile(getSheetButton(page, 'Save to device'));
  await expect(page.getByRole('dialog')).toBeHidden();
  return new Uint8Array(PNG.sync.read(buffer).data);
}

/** From My Skins, chooses an item of a skin's menu. */
export async function chooseSkinAction(page: Page, skinName: string, actionName: string) {
  await getButton(page, `Options for ${skinName}`).tap();
  await getSheetButton(page, actionName).tap();
}

/** Compares cards in their visual order, which differs from the DOM order of recycled cells. */
export async function expectSkinNames(page: Page, expectedNames: string[]) {
  const listNames = () =>
    page.getByTestId('skin-card').evaluateAll((cards) =>
      cards
        .map((card) => ({ name: card.ariaLabel, box: card.getBoundingClientRect() }))
        .sort((first, second) => first.box.y - second.box.y || first.box.x - second.box.x)
        .map(({ name }) => name),
    );
  await expect.poll(listNames).toEqual(expectedNames);
}
