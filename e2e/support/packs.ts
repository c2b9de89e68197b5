import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { chooseFiles, downloadFile, type FilePayload } from './files';
import { getButton, getSheetButton } from './locators';
import { readExportedPack } from '../../test/packFixtures';

export function getEntryNameField(page: Page, index: number) {
  return page.getByRole('textbox', { name: `Name of skin ${index + 1}`, exact: true });
}

/** Cells are recycled, so their order in the document is not the order of the entries. */
export function getEntryRow(page: Page, index: number) {
  return page.getByTestId('pack-entry').filter({ has: getEntryNameField(page, index) });
}

export async function expectEntryNames(page: Page, expectedNames: string[]) {
  await expect(page.getByRole('textbox', { name: 'Name of skin' })).toHaveCount(
    expectedNames.length,
  );
  for (const [index, name] of expectedNames.entries()) {
    await expect(getEntryNameField(page, index)).toHaveValue(name);
  }
}

export async function fillPackFields(page: Page, name = 'Castle Guard', creator = 'Stone Fox') {
  await page.getByRole('textbox', { name: 'Pack name' }).fill(name);
  await page.getByRole('textbox', { name: 'Creator name' }).fill(creator);
}

/** From Packs, creates a named pack of `files` and stays in the Pack Editor. */
export async function createPack(page: Page, files: FilePayload[]) {
  await getButton(page, 'New pack').tap();
  await fillPackFields(page);
  await chooseFiles(getButton(page, 'From PNG files'), files);
  await expect(page.getByTestId('pack-entry').first()).toBeVisible();
}

/** From Packs, picks an archive. */
export function choosePackFile(page: Page, bytes: Uint8Array) {
  return chooseFiles(getButton(page, 'Open .mcpack'), [
    { name: 'castle.mcpack', mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) },
  ]);
}

/** From Packs, imports an archive and waits for the Pack Editor. */
export async function importPack(page: Page, bytes: Uint8Array) {
  await choosePackFile(page, bytes);
  await getSheetButton(page, /^Import/).tap();
  await getEntryRow(page, 0).waitFor();
}

/** From the Pack Editor, exports the pack and returns the file with its parsed content. */
export async function exportPack(page: Page) {
  const file = await downloadFile(getButton(page, 'Export .mcpack'));
  const pack = await readExportedPack(file.buffer);
  const skins = pack.skins.map((skin) => ({
    ...skin,
    pixels: new Uint8Array(PNG.sync.read(skin.png).data),
  }));
  return { ...pack, skins, file };
}
