import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, expect, type Page } from '@playwright/test';

import { findChromiumPath } from './chromium';
import { exportWebBuild, REPOSITORY_ROOT, serveDirectory } from './webBuild';

const BUILD_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist/demo');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'docs/screenshots');
const SKIN_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/media/library/skins');
const PACK_ENTRY_NAMES = ['Ember Knight', 'Moon Witch', 'Jade Dragon'];
const STABILITY_POLLING = { intervals: [1000], timeout: 60_000 };

/** Saves the screen once it shows no snackbar and two consecutive captures are identical. */
async function saveScreenshot(page: Page, name: string): Promise<void> {
  const filePath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
  await page.getByTestId('snackbar').waitFor({ state: 'hidden' });
  let previousPng: Buffer | undefined;
  await expect
    .poll(async () => {
      const png = await page.screenshot({ path: filePath });
      const isStable = previousPng?.equals(png);
      previousPng = png;
      return isStable;
    }, STABILITY_POLLING)
    .toBe(true);
  console.log(path.relative(REPOSITORY_ROOT, filePath));
}

function tapButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).tap();
}

async function captureLibrary(page: Page): Promise<void> {
  await page.goto('/library');
  await page.getByTestId('thumbnail').nth(5).waitFor();
  await saveScreenshot(page, 'library');
}

async function captureEditor(page: Page): Promise<void> {
  await page.goto('/preview?source=library&id=frog-hoodie');
  await tapButton(page, 'Edit copy');
  await page.getByRole('switch', { name: 'Show outer layer' }).check();
  await page.getByRole('switch', { name: 'Symmetry' }).check();
  await saveScreenshot(page, 'editor');
  await page.getByRole('radio', { name: '2D' }).tap();
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, 'editor-2d');
  await page.emulateMedia({ colorScheme: 'light' });
}

async function capturePackEditor(page: Page): Promise<void> {
  await page.goto('/packs');
  await tapButton(page, 'New pack');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'From PNG files'),
  ]);
  await chooser.setFiles(
    PACK_ENTRY_NAMES.map((name) => ({
      name: `${name}.png`,
      mimeType: 'image/png',
      buffer: readFileSync(
        path.join(SKIN_DIRECTORY, `${name.toLowerCase().replace(' ', '-')}.png`),
      ),
    })),
  );
  await page
    .getByTestId('thumbnail')
    .nth(PACK_ENTRY_NAMES.length - 1)
    .waitFor();
  await page.getByLabel('Pack name').fill('Castle Quest');
  await page.getByLabel('Creator name').fill('Stone Fox');
  await page.getByLabel('Description').fill('Heroes and monsters for our realm.');
  await page.getByLabel('Description').blur();
  await page.getByText('Saved', { exact: true }).waitFor();
  await saveScreenshot(page, 'pack');
}

async function captureScreenshots(): Promise<void> {
  await exportWebBuild({ entry: 'dev', outputDirectory: BUILD_DIRECTORY });
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const server = await serveDirectory(BUILD_DIRECTORY);
  try {
    const page = await browser.newPage({
      baseURL: server.url,
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 2,
      hasTouch: true,
      isMobile: true,
      locale: 'en-US',
    });
    await captureLibrary(page);
    await captureEditor(page);
    await capturePackEditor(page);
  } finally {
    await browser.close();
    server.close();
  }
}

void captureScreenshots();
