import { getButton } from './support/locators';
import { expect, test } from './support/test';
import { createTouchDriver } from '../scripts/touchDriver';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('thumbnail').first()).toBeVisible();
});

test('search and tag chips filter the grid, and the filter survives a preview', async ({
  page,
}) => {
  const searchField = page.getByRole('textbox', { name: 'Search by title or tag' });
  await page.getByTestId('library-grid').evaluate((grid) => (grid.scrollTop = 900));

  await searchField.tap();
  await page.keyboard.type('  MÖON   wit');
  await expect(page.getByTestId('library-card')).toHaveCount(1);
  await expect(searchField).toBeFocused();
  await getButton(page, 'Moon Witch, Slim').tap();
  await expect(page.getByRole('radio', { name: 'Slim' })).toBeChecked();
  await getButton(page, 'Back').tap();
  await expect(searchField).toHaveValue('  MÖON   wit');

  await page.getByRole('radio', { name: 'Animals' }).tap();
  await expect(page.getByText('No skins match')).toBeVisible();
  await getButton(page, 'Clear search').tap();
  await expect(getButton(page, 'Red Panda, Classic').getByTestId('thumbnail')).toBeVisible();
  await expect(getButton(page, 'Moon Witch, Slim')).toBeHidden();
});

test('a pull from the top refreshes, and a scroll back to the top does not', async ({ page }) => {
  const grid = page.getByTestId('library-grid');
  const indicator = page.getByTestId('pull-indicator');
  const touchDriver = await createTouchDriver(page);
  const pullDown = async () => {
    await touchDriver.startTouch({ x: 100, y: 300 });
    for (const y of [340, 380, 420, 460]) await touchDriver.moveTouch({ x: 100, y });
  };

  await grid.evaluate((element) => (element.scrollTop = 40));
  await pullDown();
  await expect(grid).toHaveJSProperty('scrollTop', 0);
  await expect(indicator).toBeHidden();
  await touchDriver.endTouch();

  await pullDown();
  await expect(indicator).toBeVisible();
  await Promise.all([page.waitForRequest(/thumbs\/ember-knight/), touchDriver.endTouch()]);
  await expect(indicator).toBeHidden();
  await expect(page).toHaveURL('/library');
});

test('thumbnails come from the cache after a restart, until Refresh', async ({ page }) => {
  const thumbnail = getButton(page, 'Ember Knight, Classic').getByTestId('thumbnail');
  await expect(thumbnail).toBeVisible();
  // This screen's query runs after the queued cache writes.
  await page.getByRole('tab', { name: 'My Skins' }).tap();
  await expect(page.getByText('No skins yet')).toBeVisible();
  let requestCount = 0;
  page.on('request', (request) => request.url().includes('thumbs/ember-knight') && requestCount++);

  await page.goto('/library');
  await expect(thumbnail).toBeVisible();
  expect(requestCount).toBe(0);

  await getButton(page, 'Refresh').tap();
  await expect.poll(() => requestCount).toBe(1);
});

test('the grid keeps its scroll offset and mounts no further cards while it is covered', async ({
  page,
}) => {
  const grid = page.getByTestId('library-grid');
  await grid.evaluate((element) => (element.scrollTop = 100));

  await page.touchscreen.tap(100, 500);
  await page.getByRole('radio', { name: 'Sit' }).tap();
  expect(await page.getByTestId('library-card').count()).toBeLessThan(20);

  await getButton(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Packs' }).tap();
  await expect(page.getByText('No packs yet')).toBeVisible();
  expect(await page.getByTestId('library-card').count()).toBeLessThan(20);

  await page.getByRole('tab', { name: 'Library' }).tap();
  await expect(grid).toHaveJSProperty('scrollTop', 100);
});

test.describe(() => {
  test.use({ allowedConsoleErrors: /ERR_INTERNET_DISCONNECTED/ });

  test('offline, the fake sources fail as the backend does, and recover', async ({
    page,
    context,
  }) => {
    await page.getByRole('tab', { name: 'My Skins' }).tap();
    await context.setOffline(true);
    await getButton(page, 'Player Lookup').tap();
    await getButton(page, 'Fresh_Spawn').tap();
    await expect(page.getByText('No internet')).toBeVisible();
    await getButton(page, 'Back').tap();

    await page.getByRole('tab', { name: 'Library' }).tap();
    await expect(page.getByText('Library needs internet')).toBeVisible();
    await expect(getButton(page, 'Ember Knight, Classic')).toBeVisible();

    await context.setOffline(false);
    await expect(page.getByText('Library needs internet')).toBeHidden();
  });
});
