import { clamp } from '../clamp';
import { type Orientation, projectPosition } from './cameraView';
import type { EditorMode } from '../editor/paintTarget';
import {
  type Box,
  getPartBox,
  getPartUvRect,
  getTexturePlanePosition,
} from '../geometry/modelGeometry';
import {
  createVector,
  getRectCenter,
  type Rect,
  type Size,
  type Vector,
} from '../geometry/vectors';
import { TEXTURE_SIZE } from '../skin/pixels';
import { BODY_PARTS, type BodyPart, type Layer, type SkinModel } from '../skin/types';

/** What a camera frames before any zoom or pan. */
export interface CameraSubject {
  center: Vector;
  /** The extent around `center`, in model units, that must fit on the screen. */
  size: Size;
  /** Panning keeps the middle of the view within the projection of this box. */
  panBounds: Box;
  orientation: Orientation;
  distance: number;
}

/** Zoom changes the focal length, so the camera never enters the model. */
const CAMERA_DISTANCE = 110;
const THREE_QUARTER_ORIENTATION: Orientation = { yaw: -0.46, pitch: 0.3 };
const FIGURE_BOX: Box = { center: [0, 16.5, 0], size: [17, 33, 9] };
const TEXTURE_RECT: Rect = { x: 0, y: 0, width: TEXTURE_SIZE, height: TEXTURE_SIZE };
const MARGIN_DP = 8;
const CONTROL_ROW_HEIGHT_DP = 52;

/** Leaves room for the limbs in every pose. */
export const PREVIEW_SUBJECT: CameraSubject = {
  center: FIGURE_BOX.center,
  size: { width: 28, height: 39 },
  panBounds: FIGURE_BOX,
  orientation: { yaw: -0.46, pitch: 0.18 },
  distance: 80,
};

function listBoxCorners({ center, size }: Box): Vector[] {
  return Array.from({ length: 8 }, (_, cornerIndex) =>
    createVector((axis) => center[axis] + (((cornerIndex >> axis) & 1) - 0.5) * size[axis]),
  );
}

function getFigureSubject(model: SkinModel, bodyPart: BodyPart | null): CameraSubject {
  const panBounds = bodyPart ? getPartBox(model, 'outer', bodyPart) : FIGURE_BOX;
  const { center, size } = panBounds;
  const orientation = THREE_QUARTER_ORIENTATION;
  const distance = CAMERA_DISTANCE;
  const unitView = { ...orientation, target: center, distance, center: { x: 0, y: 0 }, scale: 1 };
  const cornerHeights = (bodyPart ? [bodyPart] : BODY_PARTS)
    .flatMap((part) => listBoxCorners(getPartBox(model, 'outer', part)))
    .map((corner) => Math.abs(projectPosition(unitView, corner).y));
  return {
    center,
    size: { width: Math.hypot(size[0], size[2]), height: 2 * Math.max(...cornerHeights) },
    panBounds,
    orientation,
    distance,
  };
}

function getUvRectCenter(uvRect: Rect): Vector {
  const { x, y } = getRectCenter(uvRect);
  return getTexturePlanePosition(x, y);
}

/** A null `bodyPart` selects the whole figure or texture. */
export function getEditorSubject(
  mode: EditorMode,
  model: SkinModel,
  layer: Layer,
  bodyPart: BodyPart | null,
): CameraSubject {
  if (mode === '3d') return getFigureSubject(model, bodyPart);
  const uvRect = bodyPart ? getPartUvRect(model, layer, bodyPart) : TEXTURE_RECT;
  return {
    center: getUvRectCenter(uvRect),
    size: uvRect,
    panBounds: { center: getUvRectCenter(TEXTURE_RECT), size: [TEXTURE_SIZE, TEXTURE_SIZE, 0] },
    orientation: { yaw: 0, pitch: 0 },
    distance: Infinity,
  };
}

/** Returns the part of the uncovered `viewport` that the subject fills. */
export function getEditorFitRect(mode: EditorMode, viewport: Rect, sideMargin = MARGIN_DP): Rect {
  const width = viewport.width - 2 * sideMargin;
  const height = viewport.height - 2 * MARGIN_DP;
  // The texture clears the row of controls below it, unless that would halve its size.
  const reservedHeight = mode === '2d' ? clamp(height / 2, 0, CONTROL_ROW_HEIGHT_DP) : 0;
  return {
    x: viewport.x + sideMargin,
    y: viewport.y + MARGIN_DP,
    width,
    height: height - reservedHeight,
  };
}
