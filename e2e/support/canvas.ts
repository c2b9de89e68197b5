import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { projectPosition, SIDE_ORIENTATIONS } from '../../src/core/camera/cameraView';
import { getEditorFitRect, getEditorSubject } from '../../src/core/camera/framing';
import { OrbitCamera } from '../../src/core/camera/OrbitCamera';
import type { EditorMode } from '../../src/core/editor/paintTarget';
import {
  getFaceQuad,
  getQuadPosition,
  getTexturePlanePosition,
} from '../../src/core/geometry/modelGeometry';
import type { Point } from '../../src/core/geometry/vectors';
import { getPixelIndex } from '../../src/core/skin/pixels';
import type { BodyPart, FaceSide, SkinModel } from '../../src/core/skin/types';
import { getFaceAtPixel } from '../../src/core/skin/uvLayout';

export interface PixelLocation {
  mode: EditorMode;
  /** Texture coordinates, which also determine the layer. */
  x: number;
  y: number;
  model?: SkinModel;
  /** The part that is isolated or, in 2D, zoomed to. */
  isolatedPart?: BodyPart;
  /** The side chosen in the orbit gizmo. The default view shows the front, right and top. */
  side?: FaceSide;
}

/** Returns the page coordinates of a texture pixel's center, before any orbit, pan or pinch. */
export async function getPixelPoint(page: Page, location: PixelLocation): Promise<Point> {
  const { mode, x, y, model = 'classic', isolatedPart = null, side } = location;
  await page.getByTestId('editor-canvas').locator('canvas').waitFor();
  await page.getByTestId('double-tap-guard').waitFor({ state: 'hidden' });
  const viewport = await page
    .getByTestId('editor-viewport')
    .filter({ visible: true })
    .boundingBox();
  const face = getFaceAtPixel(getPixelIndex(x, y), model);
  const camera = new OrbitCamera(
    getEditorSubject(mode, model, face?.layer ?? 'base', isolatedPart),
  );
  camera.setFitRect(getEditorFitRect(mode, viewport));
  if (side) camera.setOrientation(SIDE_ORIENTATIONS[side]);
  const position =
    mode === '2d'
      ? getTexturePlanePosition(x + 0.5, y + 0.5)
      : getQuadPosition(
          getFaceQuad(face, model, mode),
          x + 0.5 - face.uvRect.x,
          y + 0.5 - face.uvRect.y,
        );
  return projectPosition(camera.getView(), position);
}

export async function tapPixel(page: Page, location: PixelLocation) {
  const { x, y } = await getPixelPoint(page, location);
  await page.touchscreen.tap(x, y);
}

/** Taps with several fingers. Explicit timestamps keep the tap short on a busy machine. */
export async function tapWithFingers(page: Page, points: Point[]) {
  const session = await page.context().newCDPSession(page);
  const timestamp = Date.now() / 1000;
  const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
    timestamp: timestamp + 0.05,
  });
}

/** Drags through `path` fast enough to fling, then taps. Timestamps fix the speed on any machine. */
export async function flingAndTap(page: Page, [start, ...path]: Point[], tapPoint: Point) {
  const session = await page.context().newCDPSession(page);
  let timestamp = Date.now() / 1000;
  const dispatchTouch = (type, touchPoints: Point[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: (timestamp += 0.012),
    });
  await dispatchTouch('touchStart', [start]);
  for (const point of path) await dispatchTouch('touchMove', [point]);
  await Promise.all([
    dispatchTouch('touchEnd', []),
    dispatchTouch('touchStart', [tapPoint]),
    dispatchTouch('touchEnd', []),
  ]);
}

export async function waitForAnimationFrames(page: Page, frameCount: number) {
  await page.evaluate(async (count) => {
    for (let index = 0; index < count; index++) await new Promise(requestAnimationFrame);
  }, frameCount);
}

/** Returns the `0xRRGGBBAA` colors that the page shows at `points`. */
export async function readScreenColors(page: Page, points: Point[]) {
  await waitForAnimationFrames(page, 2);
  const { data, width } = PNG.sync.read(await page.screenshot({ scale: 'css' }));
  return points.map(({ x, y }) => data.readUInt32BE((Math.floor(y) * width + Math.floor(x)) * 4));
}
