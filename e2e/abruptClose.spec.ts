import type { Page } from '@playwright/test';
import fc from 'fast-check';

import { chooseBackup } from './support/backup';
import { tapPixel, waitForAnimationFrames } from './support/canvas';
import { openEditor, tapRadios, waitUntilSaved } from './support/editor';
import { chooseFiles, createPngFile } from './support/files';
import { getButton, getSheetButton } from './support/locators';
import { createPack } from './support/packs';
import { inspectDatabase, test } from './support/persistentProfile';
import { importSkins } from './support/skins';
import { expect } from './support/test';
import { getPixelIndex } from '../src/core/skin/pixels';
import { buildBackupBytes, createLocalSkin, createSkinPack } from '../test/backupFixtures';
import { listChangedPixelIndices } from '../test/skinFixtures';

const POINT_COUNT = Number(process.env.ABRUPT_CLOSE_POINT_COUNT ?? 4);
const SUSPENSION_MESSAGE = 'database worker suspended';

/** More than SQLite's page cache holds, so uncommitted pages reach the database file. */
const skins = Array.from({ length: 150 }, (_, index) => createLocalSkin(index));
const createFiles = (count: number) =>
  skins.slice(0, count).map(({ name, pixels }) => createPngFile(`${name}.png`, pixels));
const countRows = (selectColumn, ...tables: string[]) =>
  tables.flatMap((table) => selectColumn(`SELECT count(*) FROM ${table}`));

/**
 * `runStep` resolves once the app shows the step as saved. `operationCount` is roughly the number
 * of file operations in all steps. `getExpectedState` takes a number of completed steps.
 */
const SCENARIOS = [
  {
    name: 'painting',
    stepCount: 4,
    operationCount: 200,
    async setUp(page) {
      await openEditor(page, skins[0].pixels);
      await tapRadios(page, '2D');
    },
    async runStep(page, stepIndex) {
      await tapPixel(page, { mode: '2d', x: 8 + stepIndex, y: 8 });
      await waitForAnimationFrames(page, 2);
      await waitUntilSaved(page);
    },
    readState: (selectColumn) => [
      listChangedPixelIndices(skins[0].pixels, selectColumn('SELECT pixels FROM skins')[0]),
      ...countRows(selectColumn, 'edit_patches'),
    ],
    getExpectedState: (length) => [
      Array.from({ length }, (_, index) => getPixelIndex(8 + index, 8)),
      length,
    ],
  },
  {
    name: 'pack editing',
    stepCount: 3,
    operationCount: 300,
    async setUp(page) {
      await page.goto('/packs');
      await createPack(page, createFiles(1));
    },
    async runStep(page, stepIndex) {
      await getButton(page, 'Add skins').tap();
      await chooseFiles(getSheetButton(page, 'From PNG files'), createFiles(10));
      await page.getByRole('heading', { name: `${11 + 10 * stepIndex} skins` }).waitFor();
    },
    readState: (selectColumn) => countRows(selectColumn, 'pack_entries', 'pack_entry_pixels'),
    getExpectedState: (count) => [1 + 10 * count, 1 + 10 * count],
  },
  {
    name: 'import',
    stepCount: 1,
    operationCount: 750,
    async setUp(page) {
      await page.goto('/skins');
      await getButton(page, 'Add skin').waitFor();
    },
    async runStep(page) {
      await importSkins(page, createFiles(skins.length));
      await page.getByText(`Imported ${skins.length} skins`).waitFor();
    },
    readState: (selectColumn) => countRows(selectColumn, 'skins'),
    getExpectedState: (count) => [count * skins.length],
  },
  {
    name: 'restore',
    stepCount: 1,
    operationCount: 900,
    async setUp(page) {
      await page.goto('/packs');
      await getButton(page, 'About').tap();
    },
    async runStep(page) {
      const packs = [createSkinPack(skins.slice(0, 30))];
      await chooseBackup(page, await buildBackupBytes({ skins, packs }));
      await page.getByText(`Restored ${skins.length} skins and 1 pack`).waitFor();
    },
    readState: (selectColumn) => countRows(selectColumn, 'skins', 'packs', 'pack_entry_pixels'),
    getExpectedState: (count) => [count * skins.length, count, count * 30],
  },
];

/** Blocks the database worker forever before its file operation number `operationIndex`. */
function scheduleWorkerSuspension(page: Page, operationIndex: number) {
  return page.workers()[0].evaluate(
    ([remainingCount, message]) => {
      const { prototype } = FileSystemSyncAccessHandle;
      for (const methodName of ['write', 'truncate', 'flush']) {
        const method = prototype[methodName];
        prototype[methodName] = function (...methodArguments) {
          if (remainingCount-- > 0) return method.apply(this, methodArguments);
          console.log(message);
          for (;;);
        };
      }
    },
    [operationIndex, SUSPENSION_MESSAGE],
  );
}

async function killRendererProcess(page: Page) {
  const session = await page.context().newCDPSession(page);
  const crash = page.waitForEvent('crash');
  session.send('Page.crash').catch(() => undefined);
  await crash;
}

const positions = fc.sample(fc.noBias(fc.nat(999)), { seed: 1, numRuns: POINT_COUNT });

for (const [pointIndex, position] of positions.entries()) {
  const scenario = SCENARIOS[pointIndex % SCENARIOS.length];
  const operationIndex = Math.floor((scenario.operationCount * position) / 1000);
  const roundIndex = Math.floor(pointIndex / SCENARIOS.length);
  const fault = (pointIndex + roundIndex) % 2 === 0 ? 'crash' : 'close';

  test(`point ${pointIndex}: ${scenario.name} survives a ${fault} at file operation ${operationIndex}`, async ({
    page,
    context,
  }) => {
    await scenario.setUp(page);
    const suspension = new Promise((resolve) => {
      page.on('console', (message) => message.text() === SUSPENSION_MESSAGE && resolve());
    });
    await scheduleWorkerSuspension(page, operationIndex);

    let savedCount = 0;
    async function runSteps() {
      for (; savedCount < scenario.stepCount; savedCount++)
        await scenario.runStep(page, savedCount);
    }
    await Promise.race([runSteps(), suspension]);
    // Lets a premature "Saved" appear and be counted.
    await waitForAnimationFrames(page, 10);
    if (fault === 'crash') await killRendererProcess(page);
    await page.close();

    const actualState = scenario.readState(await inspectDatabase(await context.newPage()));
    // The step in progress may have committed without being shown.
    expect([savedCount, savedCount + 1].map(scenario.getExpectedState)).toContainEqual(actualState);
  });
}
