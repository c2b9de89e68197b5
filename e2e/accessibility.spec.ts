import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { getRadio, getSwitch, openEditor } from './support/editor';
import { createPngFile } from './support/files';
import { getButton, getSheetButton } from './support/locators';
import { choosePackFile, exportPack, fillPackFields } from './support/packs';
import { importSkins } from './support/skins';
import { expect, test } from './support/test';
import { createBlankPixels } from '../src/core/skin/pixels';
import { createSkinFixture } from '../test/skinFixtures';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'radio',
  'slider',
  'switch',
  'tab',
  'textbox',
] as const;
const { pixels } = createSkinFixture();

function getControls(page: Page, options = {}) {
  return CONTROL_ROLES.map((role) => page.getByRole(role, options)).reduce((union, locator) =>
    union.or(locator),
  );
}

async function listSeriousViolations(builder: AxeBuilder) {
  // Legacy mode opens no second page, and differs only for cross-origin frames.
  const { violations } = await builder.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Waits until `expectedText` is visible, then audits the page in both color schemes. */
async function auditPage(page: Page, expectedText: string) {
  await expect(page.getByText(expectedText).filter({ visible: true }).last()).toBeVisible();
  const unnamedControls = await getControls(page, { name: /^$/ }).evaluateAll((controls) =>
    controls.map((control) => control.outerHTML),
  );
  const smallControls = await getControls(page).evaluateAll(
    (controls, minSize) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((control) => control.ariaLabel ?? control.textContent),
    MIN_TARGET_SIZE,
  );
  const lightViolations = await listSeriousViolations(new AxeBuilder({ page }));
  await page.emulateMedia({ colorScheme: 'dark' });
  const darkViolations = await listSeriousViolations(
    new AxeBuilder({ page }).withRules('color-contrast'),
  );
  await page.emulateMedia({ colorScheme: 'light' });
  expect
    .soft({ unnamedControls, smallControls, lightViolations, darkViolations }, expectedText)
    .toEqual({ unnamedControls: [], smallControls: [], lightViolations: [], darkViolations: [] });
}

/** Taps `buttonNames` in order, audits the sheet that opens, and closes it. */
async function auditSheet(page: Page, buttonNames: (string | RegExp)[], expectedText: string) {
  for (const name of buttonNames) await getButton(page, name).tap();
  await expect(page.getByRole('dialog')).toContainText(expectedText);
  await auditPage(page, expectedText);
  await getSheetButton(page, 'Close').tap();
}

/** `page.goBack` waits for a navigation, which an open sheet cancels. */
async function pressBrowserBack(page: Page) {
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

// The smallest supported screen is where controls would shrink.
test.use({ viewport: { width: 320, height: 568 } });

test.afterEach(async ({ page }) => {
  const warnings = (await page.consoleMessages())
    .filter((message) => message.type() === 'warning')
    .map((message) => message.text());
  expect(warnings.filter((text) => !text.includes('GL Driver Message'))).toEqual([]);
});

test('the Library, Skin Preview and About are accessible', async ({ page }) => {
  await page.goto('/library');
  await auditPage(page, 'Ember Knight');
  await auditSheet(page, ['About'], 'An independent tool');
  await getButton(page, 'Ember Knight, Classic').tap();
  await getRadio(page, 'Slim').tap();
  await auditPage(page, 'Keep pixels');
  await auditSheet(page, ['Take picture'], 'Save to device');
  await auditSheet(page, ['Add to pack'], 'No packs yet');
});

test('My Skins, Player Lookup and the pack screens are accessible', async ({ page }) => {
  await page.goto('/skins');
  await auditPage(page, 'No skins yet');
  await getButton(page, 'Player Lookup').tap();
  await page.getByRole('textbox').fill('Nobody_Here');
  await getButton(page, 'Look up').tap();
  await auditPage(page, 'Player not found');
  await getButton(page, 'Back').tap();

  await importSkins(page, [
    createPngFile('Knight.png', pixels),
    createPngFile('Narrow.png', pixels, 32),
  ]);
  await auditSheet(page, [], 'Must be 64×64 or 64×32');
  await auditPage(page, 'Knight');
  await auditSheet(page, ['Sort'], 'Sort by');
  await auditSheet(page, ['Options for Knight', 'Rename'], 'Rename skin');
  await auditSheet(page, ['Options for Knight', 'Delete'], 'Cancel');
  await getSwitch(page, 'Select skins').tap();
  await getButton(page, 'Select all').tap();
  await auditPage(page, '1 selected');

  await page.getByRole('tab', { name: 'Packs' }).tap();
  await getButton(page, 'New pack').tap();
  await getButton(page, 'Export .mcpack').tap();
  await auditPage(page, 'Enter a pack name');
  await fillPackFields(page);
  await getButton(page, 'From My Skins').tap();
  await page.getByRole('checkbox', { name: 'Knight' }).tap();
  await auditPage(page, 'Add 1 skin');
  await getSheetButton(page, 'Add 1 skin').tap();
  const { file } = await exportPack(page);
  await auditPage(page, 'Version 1.0.0 is ready');
  await getButton(page, 'Back').tap();
  await auditPage(page, '1 skin ·');
  await choosePackFile(page, file.buffer);
  await auditSheet(page, [], 'Import as a copy');
});

test('the editor and its panels are accessible', async ({ page }) => {
  await openEditor(page, createBlankPixels());
  await getButton(page, 'Body parts').tap();
  await getButton(page, 'Turn view').tap();
  await auditPage(page, 'Reset');
  await auditSheet(page, [/^Current color/], 'Presets');
  await auditSheet(page, ['More'], 'Rename');
  await auditSheet(page, ['More', 'Clear a part'], 'Head');
  await auditSheet(page, ['Export PNG'], 'unpainted pixels');
  await page.setViewportSize({ width: 844, height: 390 });
  await getRadio(page, '2D').tap();
  await auditPage(page, 'Palette');
});

test('Back closes a sheet before it leaves a screen, and the title names the screen', async ({
  page,
}) => {
  await page.goto('/library');
  await getButton(page, 'Ember Knight, Classic').tap();
  await getButton(page, 'Save PNG').tap();
  await expect(page.getByRole('dialog')).toBeVisible();

  await pressBrowserBack(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL(/preview/);
  await expect(page).toHaveTitle('Ember Knight · Skin Editor Pack Maker');

  await pressBrowserBack(page);
  await expect(page).toHaveTitle('Library · Skin Editor Pack Maker');
});

test('in landscape an empty state shows its actions, and the color sheet is beside the canvas', async ({
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await page.goto('/packs');
  await expect(getButton(page, 'Open .mcpack')).toBeInViewport({ ratio: 1 });

  await openEditor(page, pixels);
  const canvasBox = await page.getByTestId('editor-canvas').boundingBox();
  await getButton(page, /^Current color/).tap();
  const sheetBox = await page.getByRole('dialog').boundingBox();
  expect(sheetBox.x).toBeGreaterThanOrEqual(canvasBox.x + canvasBox.width);
});
