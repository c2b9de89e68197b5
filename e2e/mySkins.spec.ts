import { doubleTap } from './support/doubleTap';
import { createPngFile } from './support/files';
import { getButton, getSheetButton } from './support/locators';
import { expectEntryNames } from './support/packs';
import { chooseSkinAction, expectSkinNames, importSkins } from './support/skins';
import { expect, test } from './support/test';
import { createTouchDriver } from '../scripts/touchDriver';
import { createSkinFixture } from '../test/skinFixtures';

async function openWithSkins(page, names) {
  await page.goto('/skins');
  await importSkins(
    page,
    names.map((name, index) =>
      createPngFile(`${name}.png`, createSkinFixture('classic', index).pixels),
    ),
  );
  await expect(page.getByTestId('snackbar')).toContainText(`Imported ${names.length} skins`);
}

test.describe(() => {
  // The app opens on the Library, whose downloads fail when the connection ends.
  test.use({ allowedConsoleErrors: /ERR_INTERNET_DISCONNECTED/ });

  test('a fresh offline install shows both empty states and no sign-in', async ({
    page,
    context,
  }) => {
    await page.goto('/');
    await expect(page.getByRole('tab', { name: 'My Skins' })).toBeVisible();
    await context.setOffline(true);

    await page.getByRole('tab', { name: 'My Skins' }).tap();
    await expect(page.getByText('No skins yet')).toBeVisible();
    for (const name of ['New Blank', 'Import PNG', 'Player Lookup', 'Add skin']) {
      await expect(getButton(page, name)).toBeVisible();
    }
    await page.getByRole('tab', { name: 'Packs' }).tap();
    await expect(page.getByText('No packs yet')).toBeVisible();
    await expect(page.getByText(/sign.?in|log.?in/i)).toHaveCount(0);
  });
});

test('a skin is renamed, duplicated and deleted from its menu', async ({ page }) => {
  await openWithSkins(page, ['Fox', 'Owl']);
  const touch = await createTouchDriver(page);
  const { x, y, width, height } = await getButton(page, 'Fox').boundingBox();
  await touch.startTouch({ x: x + width / 2, y: y + height / 2 });
  await expect(page.getByRole('dialog', { name: 'Fox' })).toBeVisible();
  await touch.endTouch();

  await getSheetButton(page, 'Rename').tap();
  const nameField = page.getByRole('textbox', { name: 'Name' });
  for (const [text, expectedError] of [
    ['  ', 'Enter a name'],
    ['x'.repeat(41), 'Use at most 40 characters'],
  ]) {
    await nameField.fill(text);
    await getSheetButton(page, 'Save').tap();
    await expect(page.getByText(expectedError)).toBeVisible();
  }
  await nameField.fill(' <b>Knight</b> 🦊 ');
  await getSheetButton(page, 'Close').tap();
  await getSheetButton(page, 'Keep editing').tap();
  await nameField.press('Enter');
  await expectSkinNames(page, ['<b>Knight</b> 🦊', 'Owl']);

  await chooseSkinAction(page, 'Owl', 'Duplicate');
  await chooseSkinAction(page, 'Owl copy', 'Delete');
  await getSheetButton(page, 'Cancel').tap();
  await chooseSkinAction(page, 'Owl', 'Delete');
  await getSheetButton(page, 'Delete').tap();
  await expect(getButton(page, 'Owl')).toBeHidden();

  await page.reload();
  await expectSkinNames(page, ['Owl copy', '<b>Knight</b> 🦊']);
});

test('search filters the list, and the sort order survives a reload', async ({ page }) => {
  await openWithSkins(page, ['Ant', 'Zoë']);
  await chooseSkinAction(page, 'Zoë', 'Duplicate');
  const searchField = page.getByRole('textbox', { name: 'Search my skins' });

  await searchField.pressSequentially(' ZOE');
  await expectSkinNames(page, ['Zoë copy', 'Zoë']);
  await searchField.pressSequentially('x');
  await expect(page.getByText('No skins match')).toBeVisible();
  await expect(searchField).toBeFocused();
  await getButton(page, 'Clear search').tap();

  await getButton(page, 'Sort').tap();
  await page.getByRole('radio', { name: 'Name' }).tap();
  await expectSkinNames(page, ['Ant', 'Zoë', 'Zoë copy']);
  await page.reload();
  await expectSkinNames(page, ['Ant', 'Zoë', 'Zoë copy']);
});

test('selected skins are added to a pack', async ({ page }) => {
  await openWithSkins(page, ['Ant', 'Bat', 'Cat']);
  await chooseSkinAction(page, 'Bat', 'Select');
  await page.getByRole('checkbox', { name: 'Ant' }).tap();
  await getButton(page, 'Add to pack').tap();
  await getSheetButton(page, 'New pack').tap();
  await expectEntryNames(page, ['Bat', 'Ant']);
});

test('a long list keeps its scroll offset under another screen, and "Select all" covers every row', async ({
  page,
}) => {
  await openWithSkins(
    page,
    Array.from({ length: 45 }, (_, index) => `Skin ${index + 1}`),
  );
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(getButton(page, 'Skin 45')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await getButton(page, 'Add skin').tap();
  await getSheetButton(page, 'Player Lookup').tap();
  await getButton(page, 'Back').tap();
  await expect(getButton(page, 'Skin 45')).toBeInViewport();
  expect(await page.getByTestId('skin-card').count()).toBeLessThan(30);

  await chooseSkinAction(page, 'Skin 45', 'Select');
  await getButton(page, 'Select all').tap();
  await expect(page.getByRole('heading', { name: '45 selected' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Skin 45' }).tap();
  await getButton(page, 'Delete').tap();
  await expect(page.getByRole('dialog', { name: 'Delete 44 skins?' })).toBeVisible();
  await getSheetButton(page, 'Delete').tap();

  await expectSkinNames(page, ['Skin 45']);
  await expect(getButton(page, 'Skin 45')).toBeInViewport();
});

test('double taps create one record, one screen and one export', async ({ page }) => {
  const downloadNames = [];
  page.on('download', (download) => downloadNames.push(download.suggestedFilename()));
  await page.goto('/skins');

  for (const name of ['New Blank', 'New skin']) {
    await doubleTap(getButton(page, name));
    await getButton(page, 'Back').tap();
    await expect(page).toHaveURL('/skins');
    await expectSkinNames(page, ['New skin']);
  }

  await chooseSkinAction(page, 'New skin', 'Export PNG');
  await doubleTap(getSheetButton(page, 'Save to device'));
  await getButton(page, 'Options for New skin').tap();
  await doubleTap(getSheetButton(page, 'Duplicate'));

  await expectSkinNames(page, ['New skin copy', 'New skin']);
  expect(downloadNames).toEqual(['New skin.png']);
});
