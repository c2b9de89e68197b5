import { rm } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import initSqlJs from 'sql.js';

import { test as baseTest, expect } from './test';

/** Runs in a profile on disk. The default profile keeps its files in memory. */
export const test = baseTest.extend({
  context: async ({ playwright, launchOptions }, provide, testInfo) => {
    const profileDirectory = testInfo.outputPath('profile');
    const context = await playwright.chromium.launchPersistentContext(
      profileDirectory,
      launchOptions,
    );
    await provide(context);
    await context.close();
    await rm(profileDirectory, { recursive: true, force: true, maxRetries: 3 });
  },
});

/**
 * Starts the app on a screen that writes nothing, copies its database out of the origin's private
 * file system and checks its integrity. Returns a function that selects one column from the copy.
 */
export async function inspectDatabase(page: Page) {
  await page.goto('/player-lookup');
  await expect(page.getByRole('textbox')).toBeVisible({ timeout: 60_000 });
  const base64Files = await page.evaluate(async () => {
    const contents = [];
    const handles = [await navigator.storage.getDirectory()];
    for (const handle of handles) {
      if (handle.kind === 'directory') {
        handles.push(...(await Array.fromAsync(handle.values())));
        continue;
      }
      const reader = new FileReader();
      reader.readAsDataURL(await handle.getFile());
      await new Promise((resolve) => (reader.onloadend = resolve));
      contents.push(reader.result.split(',')[1]);
    }
    return contents;
  });
  const signature = 'SQLite format 3\0';
  const files = base64Files
    .map((content) => Buffer.from(content, 'base64'))
    .filter((file) => file.includes(signature) && !file.includes('-journal\0'));
  expect(files.length).toBe(1);

  const { Database } = await initSqlJs();
  const database = new Database(files[0].subarray(files[0].indexOf(signature)));
  const selectColumn = (sql: string) => database.exec(sql)[0]?.values.map(([value]) => value) ?? [];
  expect(selectColumn('PRAGMA integrity_check')).toEqual(['ok']);
  expect(selectColumn('PRAGMA foreign_key_check')).toEqual([]);
  return selectColumn;
}
