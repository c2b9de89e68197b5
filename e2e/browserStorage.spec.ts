import { chooseBackup } from './support/backup';
import { getButton } from './support/locators';
import { inspectDatabase, test as persistentTest } from './support/persistentProfile';
import { expect, test } from './support/test';
import { buildBackupBytes, createLocalSkin } from '../test/backupFixtures';

test('a second tab explains itself, and reloads once the first is closed', async ({
  page,
  context,
}) => {
  await page.goto('/skins');
  await expect(page.getByText('No skins yet')).toBeVisible();
  const secondPage = await context.newPage();
  await secondPage.goto('/skins');
  await expect(secondPage.getByText('Already open in another tab')).toBeVisible();
  await page.close();
  await getButton(secondPage, 'Reload').tap();
  await expect(secondPage.getByText('No skins yet')).toBeVisible();
});

test('a reload opens the database while the previous worker is still busy', async ({ page }) => {
  await page.goto('/skins');
  await expect(page.getByText('No skins yet')).toBeVisible();
  await page.workers()[0].evaluate(() => {
    setTimeout(() => {
      for (;;);
    });
  });
  await page.reload();
  await expect(page.getByText('No skins yet')).toBeVisible();
});

test('the app starts after a first launch that created only one file', async ({ page }) => {
  await page.goto('/metadata.json');
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle('expo-sqlite', { create: true });
    await directory.getFileHandle('first', { create: true });
  });
  await page.goto('/skins');
  await expect(page.getByText('No skins yet')).toBeVisible();
});

test('a browser without storage gets an explanation', async ({ page }) => {
  await page.addInitScript(() => delete Navigator.prototype.storage);
  await page.goto('/skins');
  await expect(page.getByText('This browser cannot keep your skins')).toBeVisible();
});

test('the app asks for persistent storage', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.wasPersistenceRequested = true);
  });
  await page.goto('/skins');
  await expect.poll(() => page.evaluate(() => window.wasPersistenceRequested)).toBe(true);
});

for (const [profile, profileTest, skinCount] of [
  ['on disk', persistentTest, 300],
  ['in memory', test, 10],
]) {
  profileTest(
    `a full quota ${profile} says "Not enough space" and loses nothing`,
    async ({ page, baseURL }) => {
      const skins = Array.from({ length: skinCount }, (_, index) => createLocalSkin(index));
      const bytes = await buildBackupBytes({ skins });
      await page.goto('/skins');
      await getButton(page, 'About').tap();
      await chooseBackup(page, await buildBackupBytes({ skins: [skins[0]] }));
      await expect(page.getByText('Restored 1 skin')).toBeVisible();

      const session = await page.context().newCDPSession(page);
      const { usage } = await session.send('Storage.getUsageAndQuota', { origin: baseURL });
      // The journal fits, so the write fails after the database file has been changed.
      const quotaSize = usage + skinCount * 4096;
      await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize });
      await chooseBackup(page, bytes);
      await expect(page.getByText('Not enough space')).toBeVisible();

      await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
      await chooseBackup(page, bytes);
      await expect(page.getByText(`Restored ${skinCount - 1} skins`)).toBeVisible();
      const selectColumn = await inspectDatabase(page);
      expect(selectColumn('SELECT count(*) FROM skins')).toEqual([skinCount]);
    },
  );
}
