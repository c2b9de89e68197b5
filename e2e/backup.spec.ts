import JSZip from 'jszip';

import { chooseBackup } from './support/backup';
import { createPngFile, downloadFile } from './support/files';
import { getButton, getSheetButton } from './support/locators';
import { createPack, exportPack } from './support/packs';
import { importSkins } from './support/skins';
import { expect, test } from './support/test';
import { decodePng } from '../src/core/png/pngCodec';
import { getPixelIndex, setPixelAlpha } from '../src/core/skin/pixels';
import { createSkinFixture } from '../test/skinFixtures';

/** Returns Base64 contents by path, without the header, which has the time of the backup. */
async function readBackupFiles(buffer: Buffer) {
  const archive = (await JSZip.loadAsync(buffer)).remove('backup.json');
  const contents = {};
  for (const file of Object.values(archive.files)) contents[file.name] = await file.async('base64');
  return contents;
}

test('a backup restores every skin and pack in a fresh profile, once', async ({
  page,
  browser,
}) => {
  const { pixels } = createSkinFixture('classic', 1);
  setPixelAlpha(pixels, getPixelIndex(8, 8), 0);
  const files = [
    createPngFile('Knight.png', pixels),
    createPngFile('射手.png', createSkinFixture('slim', 2).pixels),
    createPngFile('Mage.png', createSkinFixture('classic', 3).pixels),
  ];
  await page.goto('/skins');
  await importSkins(page, files);
  await expect(page.getByTestId('skin-card')).toHaveCount(3);
  await page.getByRole('tab', { name: 'Packs' }).tap();
  await createPack(page, files);
  await exportPack(page);
  await page.goto('/packs');
  await getButton(page, 'About').tap();
  const backup = await downloadFile(getSheetButton(page, 'Back up everything'));
  await expect(page.getByText('Backup of 3 skins and 1 pack')).toBeVisible();
  expect(backup.name).toMatch(/^skins-backup-\d{4}-\d\d-\d\d\.zip$/);
  const contents = await readBackupFiles(backup.buffer);
  const texturePaths = ['1_knight', '2', '3_mage'].map(
    (name) => `packs/1_castle_guard/${name}.png`,
  );
  for (const [index, path] of texturePaths.entries()) {
    const actual = decodePng(Buffer.from(contents[path], 'base64')).pixels;
    expect(Buffer.compare(actual, decodePng(files[index].buffer).pixels)).toBe(0);
  }

  const freshPage = await browser.newPage();
  await freshPage.goto('/skins');
  await getButton(freshPage, 'About').tap();
  await chooseBackup(freshPage, backup.buffer.subarray(0, -40));
  await expect(freshPage.getByText('This backup is damaged')).toBeVisible();
  await chooseBackup(freshPage, backup.buffer);
  await expect(freshPage.getByText('Restored 3 skins and 1 pack')).toBeVisible();
  await chooseBackup(freshPage, backup.buffer);
  await expect(freshPage.getByText('Nothing to add')).toBeVisible();
  const secondBackup = await downloadFile(getSheetButton(freshPage, 'Back up everything'));
  expect(await readBackupFiles(secondBackup.buffer)).toEqual(contents);
  await getSheetButton(freshPage, 'Close').tap();
  await expect(freshPage.getByTestId('skin-card')).toHaveCount(3);
  await freshPage.close();
});

test('About has the version and the notices, and explains an empty app', async ({ page }) => {
  await page.goto('/skins');
  await getButton(page, 'About').tap();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(/Skin Editor Pack Maker\s*Version \d+\.\d+\.\d+/);
  await expect(sheet).toContainText('Not approved by or associated with Mojang or Microsoft');
  await expect(sheet).toContainText('never uploads');
  await getSheetButton(page, 'Back up everything').tap();
  await expect(sheet).toContainText('Nothing to back up yet');
  await chooseBackup(page, Buffer.from('text'));
  await expect(sheet).toContainText('Not a backup');
});
