import { getFacingSide, projectPosition } from './cameraView';
import { DragInertia } from './DragInertia';
import { EditorCameras } from './EditorCameras';
import { getEditorSubject } from './framing';
import { getFaceQuad, getQuadPosition } from '../geometry/modelGeometry';
import { BODY_PARTS } from '../skin/types';
import { listFaces } from '../skin/uvLayout';

const VIEWPORT = { x: 0, y: 60, width: 390, height: 440 };

function createCameras(mode, isMotionReduced = false) {
  const cameras = new EditorCameras(isMotionReduced);
  cameras.setMode(mode);
  cameras.setViewport(VIEWPORT);
  return cameras;
}

function isInside({ x, y }, rect) {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

test.each([
  [-0.46, 0.3, 'front'],
  [-1, 0.3, 'right'],
  [1 + 2 * Math.PI, 0, 'left'],
  [3, -1, 'bottom'],
])('yaw %d and pitch %d face the %s side', (yaw, pitch, expected) => {
  expect(getFacingSide({ yaw, pitch })).toBe(expected);
});

describe.each(['3d', '2d'])('the %s camera', (mode) => {
  test.each([null, ...BODY_PARTS])('frames the subject %s tightly', (bodyPart) => {
    const cameras = createCameras(mode);
    cameras.frameSubject(mode, getEditorSubject(mode, 'classic', 'outer', bodyPart));
    const points = listFaces('classic', 'outer')
      .filter((face) => (bodyPart ?? face.bodyPart) === face.bodyPart)
      .flatMap((face) => {
        const quad = getFaceQuad(face, 'classic', mode);
        return [quad.origin, getQuadPosition(quad, face.uvRect.width, face.uvRect.height)];
      })
      .map((position) => projectPosition(cameras.getView(), position));
    const getExtent = (axis) =>
      Math.max(...points.map((point) => point[axis])) -
      Math.min(...points.map((point) => point[axis]));
    expect(points.filter((point) => !isInside(point, VIEWPORT))).toEqual([]);
    expect(
      Math.max(getExtent('x') / VIEWPORT.width, getExtent('y') / VIEWPORT.height),
    ).toBeGreaterThan(0.85);
  });

  test('keeps the subject on the screen after any pan and zoom', () => {
    const cameras = createCameras(mode);
    const { target } = cameras.getView();
    cameras.panAndZoom({ x: 0, y: 0 }, { x: 1e5, y: -1e5 }, 1e-6);
    expect(isInside(projectPosition(cameras.getView(), target), VIEWPORT)).toBe(true);
  });

  test('keeps a positive scale when panels cover the surface', () => {
    const cameras = createCameras(mode);
    cameras.setViewport({ ...VIEWPORT, height: -50 });
    expect(cameras.getView().scale).toBeGreaterThan(0);
  });
});

test('a pinch keeps the pixel under the midpoint, also at the zoom limit', () => {
  const cameras = createCameras('2d');
  const position = [10, -50, 0];
  for (const zoomFactor of [3, 1000]) {
    cameras.panAndZoom(
      projectPosition(cameras.getView(), position),
      { x: 150, y: 300 },
      zoomFactor,
    );
    expect(projectPosition(cameras.getView(), position)).toEqual({
      x: expect.closeTo(150),
      y: expect.closeTo(300),
    });
  }
  expect(cameras.getView().scale).toBeCloseTo(80);
});

test('each mode keeps its own view', () => {
  const cameras = createCameras('3d');
  cameras.dragView({ x: 80, y: 20 });
  const expectedView = cameras.getView();
  cameras.setMode('2d');
  cameras.dragView({ x: 50, y: 50 });
  expect(cameras.getView()).toMatchObject({ yaw: 0, pitch: 0 });
  cameras.setMode('3d');
  expect(cameras.getView()).toEqual(expectedView);
});

test.each([false, true])(
  'a transition ends at the chosen side (reduced motion: %s)',
  (isReduced) => {
    const cameras = createCameras('3d', isReduced);
    cameras.advanceTransition(0);
    cameras.showSide('back');
    cameras.advanceTransition(1000);
    expect(cameras.isAnimating).toBe(!isReduced);
    cameras.advanceTransition(1300);
    expect(cameras.isAnimating).toBe(false);
    expect(cameras.getView()).toMatchObject({ yaw: Math.PI, pitch: 0 });
  },
);

describe('DragInertia', () => {
  test('continues a flick in its direction and stops', () => {
    const inertia = new DragInertia();
    inertia.recordDrag(-40, 0);
    inertia.releaseDrag(10);
    expect(inertia.advanceMotion(16)).toBeLessThan(0);
    inertia.advanceMotion(3000);
    expect(inertia.isMoving).toBe(false);
  });

  test('does not continue a drag that paused before its release', () => {
    const inertia = new DragInertia();
    inertia.recordDrag(-40, 0);
    inertia.releaseDrag(200);
    expect(inertia.isMoving).toBe(false);
  });
});
