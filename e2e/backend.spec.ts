import type { Page } from '@playwright/test';

import { drawStroke, getRadio, waitUntilSaved } from './support/editor';
import { createPngFile } from './support/files';
import { getButton } from './support/locators';
import { createPack, exportPack } from './support/packs';
import { test } from './support/productionTest';
import { createBlankSkin, exportEditorPixels } from './support/skins';
import { expect } from './support/test';
import { TEST_API_URL } from '../scripts/testApiUrl';

const BACKEND_URL_PATTERN = `${TEST_API_URL}/**`;

// One worker runs the whole file, so the production entry is exported once.
test.describe.configure({ mode: 'default' });
// Chromium logs each failed request.
test.use({ allowedConsoleErrors: /^Failed to load resource/ });

async function lookUpPlayer(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Player name or UUID' }).fill(text);
  await getButton(page, 'Look up').tap();
}

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).tap();
}

/** Waits until the first three rows of the grid show decoded thumbnails. */
async function expectThumbnails(page: Page) {
  for (let index = 0; index < 6; index++) {
    const image = page
      .getByTestId('library-card')
      .nth(index)
      .getByTestId('thumbnail')
      .locator('img');
    await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
  }
}

test('looks up players with their models, and reports an unknown name', async ({
  page,
  backend,
}) => {
  const slimPlayer = backend.upstream.addPlayer('Slim_Player', { model: 'slim' });
  const classicPlayer = backend.upstream.addPlayer('Classic_Player');
  await page.goto('/player-lookup');

  await lookUpPlayer(page, ' slim_PLAYER ');
  await expect(page.getByRole('heading', { name: slimPlayer.name })).toBeVisible();
  await expect(getRadio(page, 'Slim')).toBeChecked();
  await getButton(page, 'Back').tap();

  await lookUpPlayer(page, 'No_Such_Player');
  await expect(page.getByText('Player not found')).toBeVisible();

  await lookUpPlayer(page, classicPlayer.id.toUpperCase());
  await expect(page.getByRole('heading', { name: classicPlayer.name })).toBeVisible();
  await expect(getRadio(page, 'Classic')).toBeChecked();
  await getButton(page, 'Edit copy').tap();
  expect(await exportEditorPixels(page)).toEqual(classicPlayer.pixels);
});

test('explains each failed lookup, and recovers', async ({ page, context, backend }) => {
  backend.upstream.addPlayer('New_Player', { model: null });
  const { name } = backend.upstream.addPlayer('Later_Player');
  await page.goto('/player-lookup');
  await lookUpPlayer(page, 'New_Player');
  await expect(page.getByText('Player uses a default skin')).toBeVisible();

  backend.upstream.setInterceptor((response) => response.writeHead(403).end());
  await lookUpPlayer(page, name);
  await expect(page.getByText('Service busy, try later')).toBeVisible();
  backend.upstream.setInterceptor(null);

  await context.setOffline(true);
  await lookUpPlayer(page, name);
  await expect(page.getByText('No internet')).toBeVisible();

  await context.setOffline(false);
  await lookUpPlayer(page, name);
  await expect(page.getByRole('heading', { name })).toBeVisible();
});

test('in airplane mode, the Library needs internet and local skins open', async ({
  page,
  context,
}) => {
  await page.goto('/skins');
  await createBlankSkin(page);
  await getButton(page, 'Back').tap();

  await context.setOffline(true);
  await openTab(page, 'Library');
  await expect(page.getByText('Library needs internet')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();

  await openTab(page, 'My Skins');
  await page.getByTestId('skin-card').tap();
  await expect(page.getByTestId('editor-canvas')).toBeVisible();
});

test('shows the cached grid after a restart while the backend is unreachable', async ({
  page,
  context,
}) => {
  await page.goto('/library');
  await expectThumbnails(page);
  // Writes are serialized, so the thumbnails are stored once a later write has finished.
  await openTab(page, 'My Skins');
  await createBlankSkin(page);

  // Routing also disables Chromium's HTTP cache, so the grid can come only from the app's storage.
  await context.route(BACKEND_URL_PATTERN, (route) => route.abort('connectionrefused'));
  await page.goto('/library');
  await expect(page.getByText('Library needs internet')).toBeVisible();
  await expectThumbnails(page);
});

for (const status of [403, 503]) {
  test(`status ${status} shows "Library unavailable" until Retry succeeds`, async ({
    page,
    context,
  }) => {
    await context.route(BACKEND_URL_PATTERN, (route) => route.fulfill({ status }));
    await page.goto('/library');
    await expect(page.getByText('Library unavailable')).toBeVisible();

    await context.unrouteAll();
    await getButton(page, 'Retry').tap();
    await expectThumbnails(page);
    await expect(page.getByText('Library unavailable')).toBeHidden();
  });
}

test('a slow index shows a spinner, and Retry after 8 seconds', async ({ page, context }) => {
  await page.clock.install();
  await page.goto('/skins');
  await context.route(BACKEND_URL_PATTERN, () => {}, { times: 1 });
  await Promise.all([page.waitForRequest(BACKEND_URL_PATTERN), openTab(page, 'Library')]);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeHidden();

  await page.clock.fastForward(8000);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await getButton(page, 'Retry').tap();
  await expectThumbnails(page);
});

test('sends only GET, only to its backend, and nothing while editing or building packs', async ({
  page,
  context,
  backend,
  baseURL,
}) => {
  const requests: string[] = [];
  context.on('request', (request) => {
    const description = `${request.method()} ${request.url()}`;
    // A phone has the app's own files installed; the browser downloads them.
    const localPrefixes = [`${baseURL}/_expo/`, `${baseURL}/assets/`, 'blob:', 'data:'];
    const isLocal = localPrefixes.some((prefix) => description.startsWith(`GET ${prefix}`));
    if (!isLocal) requests.push(description);
  });

  const player = backend.upstream.addPlayer('Watched_Player');
  await page.goto('/player-lookup');
  await lookUpPlayer(page, player.name);
  await getButton(page, 'Edit copy').tap();
  await expect(page.getByTestId('editor-canvas')).toBeVisible();
  expect(requests.splice(0)).toEqual([
    `GET ${baseURL}/player-lookup`,
    `GET ${TEST_API_URL}/players/by-name/watched_player`,
    `GET ${TEST_API_URL}/players/${player.id}`,
    `GET ${TEST_API_URL}/players/textures/${player.textureHash}.png`,
  ]);

  // The Library stays mounted under the screens that follow.
  await page.goto('/library');
  await expectThumbnails(page);
  await page.getByTestId('library-card').first().tap();
  await getButton(page, 'Edit copy').tap();
  await expect(page.getByTestId('editor-canvas')).toBeVisible();
  const isLibraryRequest = (request: string) => request.startsWith(`GET ${TEST_API_URL}/library/`);
  expect(requests.splice(0).filter((request) => !isLibraryRequest(request))).toEqual([
    `GET ${baseURL}/library`,
  ]);

  // SWR revalidates on reconnection unless it is paused.
  await context.setOffline(true);
  await context.setOffline(false);
  await drawStroke(page, '3d', [9, 9], [14, 14]);
  await waitUntilSaved(page);
  const pixels = await exportEditorPixels(page);
  expect(requests).toEqual([]);

  // Back leads through the Library, which refreshes while it has the focus.
  await getButton(page, 'Back').tap();
  await openTab(page, 'Packs');
  await expect(page.getByText('No packs yet')).toBeVisible();
  expect(requests.splice(0).every(isLibraryRequest)).toBe(true);
  await createPack(page, [createPngFile('Edited.png', pixels)]);
  expect((await exportPack(page)).skins).toHaveLength(1);
  expect(requests).toEqual([]);
});
