import { getPixelPoint, readScreenColors, tapPixel } from './support/canvas';
import { getRadio, getSwitch, waitUntilSaved } from './support/editor';
import { openFixtureEditor } from './support/fixtureEditor';
import { countRenderedFrames, getGlStatistics, waitUntilGlIdle } from './support/glInstrumentation';
import { getButton, getSheetButton } from './support/locators';
import { installReactCommitCounter } from './support/reactCommits';
import { createBlankSkin, exportEditorPixels } from './support/skins';
import { expect, test } from './support/test';
import { createTouchDriver } from '../scripts/touchDriver';
import { DEFAULT_SETTINGS } from '../src/core/editor/editorSettings';
import { TEXTURE_BYTE_LENGTH } from '../src/core/skin/pixels';

const FACE_PIXEL = { mode: '3d', x: 10, y: 10 } as const;

async function openPreview(page) {
  await openFixtureEditor(page);
  await getButton(page, 'More').tap();
  await getSheetButton(page, 'Preview').tap();
  await page.getByTestId('preview-canvas').locator('canvas').waitFor();
}

test('the editor renders on demand, without React or a blocking call in a stroke', async ({
  page,
}) => {
  const getCommitCount = await installReactCommitCounter(page);
  await openFixtureEditor(page);
  const initial = await getGlStatistics(page);
  const touch = await createTouchDriver(page);
  await getRadio(page, 'Outer').tap();
  await getSwitch(page, 'Pixel grid').tap();

  for (const [mode, y] of [
    ['3d', 10],
    ['2d', 12],
  ] as const) {
    await getRadio(page, mode.toUpperCase()).tap();
    const [start, ...points] = await Promise.all(
      [40, 42, 44, 46].map((x) => getPixelPoint(page, { mode, x, y })),
    );
    await waitUntilSaved(page);
    await waitUntilGlIdle(page);
    const commitCount = await getCommitCount();
    const { textureUploadCount } = await getGlStatistics(page);

    await touch.dragFinger([
      { x: 4, y: 300 },
      { x: 34, y: 300 },
      { x: 4, y: 300 },
    ]);
    await waitUntilGlIdle(page);
    expect(await getGlStatistics(page)).toMatchObject({ textureUploadCount });
    await touch.startTouch(start);
    for (const point of points) await touch.moveTouch(point);
    await waitUntilGlIdle(page);
    expect((await getGlStatistics(page)).textureUploadCount).toBeGreaterThan(textureUploadCount);
    expect(await getCommitCount()).toBe(commitCount);
    await touch.endTouch();
    await expect.poll(getCommitCount).toBeGreaterThan(commitCount);
  }

  const final = await getGlStatistics(page);
  expect(final.maxDrawCallsPerFrame).toBeLessThanOrEqual(3);
  expect(final.blockingCallCount).toBe(initial.blockingCallCount);
  expect(final.liveContextCount).toBe(1);
  await getButton(page, 'Back').tap();
  await expect.poll(() => getGlStatistics(page)).toMatchObject({ liveContextCount: 0 });
});

test('a restored GL context and a resize lose no edit', async ({ page }) => {
  const { listChangedPixels } = await openFixtureEditor(page);
  const readFaceColor = async () => readScreenColors(page, [await getPixelPoint(page, FACE_PIXEL)]);
  await tapPixel(page, FACE_PIXEL);

  const extension = await page.locator('canvas').evaluateHandle(async (canvas) => {
    const loseContextExtension = canvas.getContext('webgl2').getExtension('WEBGL_lose_context');
    loseContextExtension.loseContext();
    await new Promise((resolve) => canvas.addEventListener('webglcontextlost', resolve));
    return loseContextExtension;
  });
  await tapPixel(page, { ...FACE_PIXEL, x: 12 });
  await extension.evaluate((loseContextExtension) => loseContextExtension.restoreContext());
  await expect.poll(readFaceColor).toEqual([DEFAULT_SETTINGS.color]);

  await page.setViewportSize({ width: 360, height: 700 });
  await expect(page.locator('canvas')).toHaveAttribute('width', '360');
  await expect.poll(readFaceColor).toEqual([DEFAULT_SETTINGS.color]);
  await tapPixel(page, { ...FACE_PIXEL, x: 14 });

  expect(await getGlStatistics(page)).toMatchObject({ liveContextCount: 1 });
  expect(await listChangedPixels()).toEqual([10, 12, 14].map((x) => [x, 10]));
});

test('the preview renders only while it animates or moves', async ({ page }) => {
  await openPreview(page);
  await getRadio(page, 'Stand').tap();
  await waitUntilGlIdle(page);
  const { blockingCallCount } = await getGlStatistics(page);

  await getRadio(page, 'Walk').tap();
  await expect.poll(() => countRenderedFrames(page)).toBeGreaterThan(5);
  await getRadio(page, 'Sit').tap();
  await waitUntilGlIdle(page);

  const { frameCount } = await getGlStatistics(page);
  const touch = await createTouchDriver(page);
  await touch.dragFinger([100, 120, 140].map((x) => ({ x, y: 350 })));
  await waitUntilGlIdle(page);
  const final = await getGlStatistics(page);
  expect(final.frameCount).toBeGreaterThan(frameCount);
  expect(final.blockingCallCount).toBe(blockingCallCount);
});

test('reduced motion turns an animation into a still pose', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPreview(page);
  await getRadio(page, 'Wave').tap();
  await expect(getRadio(page, 'Wave')).toBeChecked();
  await waitUntilGlIdle(page);
});

test.describe('without WebGL 2', () => {
  test.use({ allowedConsoleErrors: /WebGL/ });

  for (const availableType of ['webgl', 'none']) {
    test(`the editor explains and still exports (available context: ${availableType})`, async ({
      page,
    }) => {
      await page.addInitScript((allowedType) => {
        const { getContext } = HTMLCanvasElement.prototype;
        window.restoreWebGl = () => void (HTMLCanvasElement.prototype.getContext = getContext);
        HTMLCanvasElement.prototype.getContext = function (type, options) {
          return [allowedType, '2d'].includes(type) ? getContext.call(this, type, options) : null;
        };
      }, availableType);
      await page.goto('/skins');
      await createBlankSkin(page);
      await expect(page.getByText("Can't draw the skin")).toBeVisible();
      expect(await exportEditorPixels(page)).toHaveLength(TEXTURE_BYTE_LENGTH);

      await page.evaluate(() => window.restoreWebGl());
      await getButton(page, 'Try again').tap();
      await tapPixel(page, FACE_PIXEL);
      const point = await getPixelPoint(page, FACE_PIXEL);
      await expect.poll(() => readScreenColors(page, [point])).toEqual([DEFAULT_SETTINGS.color]);
    });
  }
});
