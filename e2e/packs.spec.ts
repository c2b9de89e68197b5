import { tapPixel } from './support/canvas';
import { createPngFile } from './support/files';
import { getButton, getSheetButton } from './support/locators';
import {
  choosePackFile,
  expectEntryNames,
  exportPack,
  fillPackFields,
  getEntryRow,
  importPack,
} from './support/packs';
import { chooseSkinAction, expectSkinNames, importSkins } from './support/skins';
import { expect, test } from './support/test';
import { getPixelIndex } from '../src/core/skin/pixels';
import {
  createMcpackFixture,
  createPackFiles,
  PACK_UUID,
  SKINS_UUID,
  zipFiles,
} from '../test/packFixtures';
import { listChangedPixelIndices } from '../test/skinFixtures';

const [KNIGHT, ARCHER] = createMcpackFixture().entries;

test('an imported pack takes an edit on Update, and keeps its UUIDs with a higher version', async ({
  page,
}) => {
  await page.goto('/packs');
  await importPack(page, await zipFiles(createPackFiles()));
  await getButton(page, 'Options for Knight').tap();
  await getSheetButton(page, 'Edit copy').tap();
  await tapPixel(page, { mode: '3d', x: 11, y: 12 });
  await expect(getButton(page, 'Undo')).toBeEnabled();
  await getButton(page, 'Back').tap();

  await getButton(page, 'Update all').tap();
  await getButton(page, 'Undo').tap();
  await expect(getEntryRow(page, 0)).toContainText('Changed in My Skins');
  expect(listChangedPixelIndices(KNIGHT.pixels, (await exportPack(page)).skins[0].pixels)).toEqual(
    [],
  );

  await getButton(page, 'Update').tap();
  await expect(getButton(page, 'Update all')).toBeHidden();
  const { manifest, skins } = await exportPack(page);
  expect(manifest).toMatchObject({
    header: { uuid: PACK_UUID, version: [1, 2, 5] },
    modules: [{ uuid: SKINS_UUID }],
  });
  expect(skins.map((skin) => skin.name)).toEqual(['Knight', 'Archer']);
  expect(listChangedPixelIndices(KNIGHT.pixels, skins[0].pixels)).toEqual([getPixelIndex(11, 12)]);
});

test('a pack built from My Skins is unchanged after a source skin is deleted', async ({ page }) => {
  await page.goto('/skins');
  await importSkins(page, [
    createPngFile('Knight.png', KNIGHT.pixels),
    createPngFile('Archer.png', ARCHER.pixels),
  ]);
  await chooseSkinAction(page, 'Knight', 'Add to pack');
  await getSheetButton(page, 'New pack').tap();
  await fillPackFields(page);
  await getButton(page, 'Add skins').tap();
  await getSheetButton(page, 'From My Skins').tap();
  await page.getByRole('checkbox', { name: 'Archer' }).tap();
  await getSheetButton(page, 'Add 1 skin').tap();
  await expectEntryNames(page, ['Knight', 'Archer']);
  await getButton(page, 'Back').tap();
  await chooseSkinAction(page, 'Knight', 'Add to pack');
  await getSheetButton(page, 'Castle Guard').tap();

  await chooseSkinAction(page, 'Knight', 'Delete');
  await getSheetButton(page, 'Delete').tap();
  await expectSkinNames(page, ['Archer']);
  await page.getByRole('tab', { name: 'Packs' }).tap();
  await expect(getButton(page, 'Castle Guard')).toContainText('3 skins');
  await getButton(page, 'Castle Guard').tap();

  const { skins } = await exportPack(page);
  expect(skins.map((skin) => skin.name)).toEqual(['Knight', 'Archer', 'Knight 2']);
  expect(listChangedPixelIndices(KNIGHT.pixels, skins[0].pixels)).toEqual([]);
});

test('an unusable file stores nothing, and an incomplete pack becomes a copy', async ({ page }) => {
  const incompleteFiles = { ...createPackFiles(), 'archer.png': undefined };
  await page.goto('/packs');
  await choosePackFile(page, await zipFiles({ 'skins.json': '{\n"skins": [}' }));
  await expect(page.getByTestId('snackbar')).toContainText('skins.json has a mistake on line 2');

  await choosePackFile(page, await zipFiles({ ...incompleteFiles, 'knight.png': 'text' }));
  await expect(page.getByRole('dialog')).toContainText('Nothing to import');
  await getSheetButton(page, 'Done').tap();

  await choosePackFile(page, await zipFiles(incompleteFiles));
  await expect(page.getByRole('dialog')).toContainText('Archer: The picture is missing.');
  await expect(page.getByText('No packs yet')).toBeVisible();
  await getSheetButton(page, 'Import as a copy').tap();

  const { header } = (await exportPack(page)).manifest;
  expect(header.uuid).not.toBe(PACK_UUID);
  expect(header.version).toEqual([1, 0, 0]);
});

test('an untouched draft is not listed, and packs can be duplicated and deleted', async ({
  page,
}) => {
  await page.goto('/packs');
  await getButton(page, 'New pack').tap();
  await expect(getButton(page, 'Export .mcpack')).toBeVisible();
  await getButton(page, 'Back').tap();
  await importPack(page, await zipFiles(createPackFiles()));
  await getButton(page, 'Back').tap();

  await getButton(page, 'Options for Castle Guard').tap();
  await getSheetButton(page, 'Duplicate').tap();
  await expect(page.getByTestId('pack-card')).toHaveCount(2);
  await getButton(page, 'Options for Castle Guard').tap();
  await getSheetButton(page, 'Delete').tap();
  await expect(page.getByRole('dialog', { name: 'Delete Castle Guard?' })).toBeVisible();
  await getSheetButton(page, 'Delete').tap();

  await expect(page.getByTestId('pack-card')).toHaveText([/Castle Guard copy.*2 skins/]);
});

test('unsaved pack text guards the tab, survives leaving, and is saved once there is space', async ({
  page,
  baseURL,
}) => {
  const nameField = page.getByRole('textbox', { name: 'Pack name' });
  const isUnloadAllowed = () =>
    page.evaluate(() => dispatchEvent(new Event('beforeunload', { cancelable: true })));
  const leavePackEditor = async () => {
    await getButton(page, 'Back').tap();
    await getSheetButton(page, 'Leave').tap();
  };
  await page.goto('/packs');
  await importPack(page, await zipFiles(createPackFiles()));
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });

  await nameField.fill('Night Watch');
  await expect(page.getByText('Not enough space')).toBeVisible();
  await leavePackEditor();
  expect(await isUnloadAllowed()).toBe(false);
  await getButton(page, 'Castle Guard').tap();
  await expect(nameField).toHaveValue('Night Watch');
  await leavePackEditor();

  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(getButton(page, 'Night Watch')).toBeVisible();
  expect(await isUnloadAllowed()).toBe(true);
});
