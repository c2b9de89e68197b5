import {
  flingAndTap,
  getPixelPoint,
  readScreenColors,
  tapPixel,
  tapWithFingers,
} from './support/canvas';
import { getRadio, getSwitch } from './support/editor';
import { openFixtureEditor } from './support/fixtureEditor';
import { waitUntilGlIdle } from './support/glInstrumentation';
import { getButton } from './support/locators';
import { expect, test } from './support/test';
import { createTouchDriver } from '../scripts/touchDriver';
import { DEFAULT_SETTINGS } from '../src/core/editor/editorSettings';
import { getPixelColor, getPixelIndex } from '../src/core/skin/pixels';

const PAINT_COLOR = DEFAULT_SETTINGS.color;

function getModelPoints(page, coordinates: number[][], model = 'classic') {
  return Promise.all(coordinates.map(([x, y]) => getPixelPoint(page, { mode: '3d', model, x, y })));
}

for (const [model, innerArmColumn] of [
  ['classic', 47],
  ['slim', 46],
] as const) {
  test(`a tap paints the pixel under the finger on the head and a ${model} arm`, async ({
    page,
  }) => {
    const { pixels, listChangedPixels } = await openFixtureEditor(page, model);
    // The top, right and front of the head, then the right and front of the right arm.
    const coordinates = [
      [10, 5],
      [2, 11],
      [13, 14],
      [41, 23],
      [innerArmColumn, 27],
    ];
    const points = await getModelPoints(page, coordinates, model);
    expect(await readScreenColors(page, points)).toEqual(
      coordinates.map(([x, y]) => getPixelColor(pixels, getPixelIndex(x, y))),
    );

    for (const { x, y } of points) await page.touchscreen.tap(x, y);

    expect(await readScreenColors(page, points)).toEqual(points.map(() => PAINT_COLOR));
    expect(await listChangedPixels()).toEqual(coordinates);
  });
}

test('a three-sample stroke has no gap, and survives a system cancellation', async ({ page }) => {
  const { listChangedPixels } = await openFixtureEditor(page);
  const touch = await createTouchDriver(page);
  const [start, middle, end] = await getModelPoints(page, [
    [0, 12],
    [7, 12],
    [15, 12],
  ]);
  await touch.startTouch(start);
  await touch.moveTouch(middle);
  await touch.moveTouch(end);
  await touch.cancelTouch();
  expect(await listChangedPixels()).toEqual(Array.from({ length: 16 }, (_, x) => [x, 12]));
});

test('a pinch with a late second finger zooms toward the midpoint and paints nothing', async ({
  page,
}) => {
  const { listChangedPixels } = await openFixtureEditor(page);
  const touch = await createTouchDriver(page);
  const [midpoint] = await getModelPoints(page, [[11, 11]]);
  const getOffsetPoint = (offset) => ({ x: midpoint.x + offset, y: midpoint.y });
  const probePoints = [midpoint, getOffsetPoint(12)];
  const [midpointColor, adjacentColor] = await readScreenColors(page, probePoints);
  expect(adjacentColor).not.toBe(midpointColor);

  await touch.startTouch(getOffsetPoint(-15));
  expect(await readScreenColors(page, [getOffsetPoint(-15)])).toEqual([PAINT_COLOR]);
  await waitUntilGlIdle(page);
  await touch.startTouch(getOffsetPoint(-15), getOffsetPoint(15));
  await touch.moveTouch(getOffsetPoint(-60), getOffsetPoint(60));
  await touch.endTouch();

  expect(await readScreenColors(page, probePoints)).toEqual([midpointColor, midpointColor]);
  expect(await listChangedPixels()).toEqual([]);
});

test('a two-finger tap undoes and a three-finger tap redoes', async ({ page }) => {
  const { listChangedPixels } = await openFixtureEditor(page);
  const fingers = await getModelPoints(page, [
    [45, 24],
    [23, 24],
    [38, 24],
  ]);
  await tapPixel(page, { mode: '3d', x: 10, y: 10 });

  await tapWithFingers(page, fingers.slice(0, 2));
  await expect(getButton(page, 'Redo')).toBeEnabled();
  await expect(getButton(page, 'Undo')).toBeDisabled();

  await tapWithFingers(page, fingers);
  expect(await listChangedPixels()).toEqual([[10, 10]]);
});

test('the gizmo orbits and turns to a side, and one tap zooms the 2D view to a part', async ({
  page,
}) => {
  const { listChangedPixels } = await openFixtureEditor(page);
  const gizmo = getButton(page, 'Turn view');
  const points = await getModelPoints(page, [[10, 10]]);
  const initialColors = await readScreenColors(page, points);
  const { x, y } = await gizmo.boundingBox();
  const path = [30, 0, -30, -60, -90].map((offset) => ({ x: x + offset, y: y + 20 }));
  const toolBox = await getRadio(page, 'Line').boundingBox();
  await flingAndTap(page, path, { x: toolBox.x + 20, y: toolBox.y + 20 });
  await expect(getRadio(page, 'Line')).toBeChecked();
  expect(await readScreenColors(page, points)).not.toEqual(initialColors);

  await gizmo.tap();
  await getButton(page, 'Back view').tap();
  await tapPixel(page, { mode: '3d', x: 25, y: 9, side: 'back' });
  await getRadio(page, '2D').tap();
  await getRadio(page, 'Zoom to left leg').tap();
  await tapPixel(page, { mode: '2d', x: 21, y: 60, isolatedPart: 'leftLeg' });

  expect(await listChangedPixels()).toEqual([
    [25, 9],
    [21, 60],
  ]);
});

test.describe('with a mouse', () => {
  test.use({ isMobile: false });

  test('hovering outlines the footprint and its mirror, and only the left button paints', async ({
    page,
  }) => {
    const { listChangedPixels } = await openFixtureEditor(page);
    await getSwitch(page, 'Symmetry').click();
    const [point, mirrorPoint] = await getModelPoints(page, [
      [9, 10],
      [14, 10],
    ]);
    const capturePixel = ({ x, y }) =>
      page.screenshot({ clip: { x: x - 9, y: y - 9, width: 18, height: 18 } });
    const initialImages = [await capturePixel(point), await capturePixel(mirrorPoint)];

    await page.mouse.move(point.x, point.y);
    await waitUntilGlIdle(page);
    expect(await capturePixel(point)).not.toEqual(initialImages[0]);
    expect(await capturePixel(mirrorPoint)).not.toEqual(initialImages[1]);

    await page.mouse.click(point.x, point.y);
    await page.mouse.down({ button: 'right' });
    await page.mouse.move(point.x + 60, point.y);
    await page.mouse.up({ button: 'right' });
    const orbitedColors = await readScreenColors(page, [point]);
    expect(orbitedColors).not.toEqual([PAINT_COLOR]);
    await page.mouse.wheel(0, -500);
    await expect.poll(() => readScreenColors(page, [point])).not.toEqual(orbitedColors);
    expect(await listChangedPixels()).toEqual([
      [9, 10],
      [14, 10],
    ]);
  });
});
