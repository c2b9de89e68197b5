import { type ReactElement, useEffect } from 'react';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';

import { getViewAxes, type Orientation, projectPosition } from '../../core/camera/cameraView';
import type { EditorCameras } from '../../core/camera/EditorCameras';
import { getFaceQuad, getPartBox, getQuadPosition } from '../../core/geometry/modelGeometry';
import { getDotProduct, type Rect } from '../../core/geometry/vectors';
import { FACE_SIDES, type FaceSide } from '../../core/skin/types';
import { getFace } from '../../core/skin/uvLayout';
import { useTheme } from '../../ui/theme';

/** Rectangles, in pixels of a head's face, for each side. */
type CubeShape = Partial<Record<FaceSide, Rect[]>>;

const CUBE_SIZE_DP = 48;
const CUBE_VIEW = {
  target: getPartBox('classic', 'base', 'head').center,
  distance: Infinity,
  center: { x: CUBE_SIZE_DP / 2, y: CUBE_SIZE_DP / 2 },
  scale: 3.3,
};
const WHOLE_FACE = [{ x: 0, y: 0, width: 8, height: 8 }];
const HEAD_SHAPE: CubeShape = Object.fromEntries(FACE_SIDES.map((side) => [side, WHOLE_FACE]));
/** Lies toward the back, so that a side or bottom view also shows where the front is. */
const HAIR_SHAPE: CubeShape = {
  top: [{ x: 0, y: 0, width: 8, height: 6 }],
  bottom: [{ x: 0, y: 0, width: 8, height: 3.5 }],
  right: [
    { x: 0, y: 0, width: 3.5, height: 8 },
    { x: 3.5, y: 0, width: 2.5, height: 3 },
  ],
  left: [
    { x: 4.5, y: 0, width: 3.5, height: 8 },
    { x: 2, y: 0, width: 2.5, height: 3 },
  ],
  back: WHOLE_FACE,
};
const EYES_AND_MOUTH_SHAPE: CubeShape = {
  front: [
    { x: 1.8, y: 2.2, width: 1.2, height: 1.8 },
    { x: 5, y: 2.2, width: 1.2, height: 1.8 },
    { x: 2.6, y: 5.4, width: 2.8, height: 0.8 },
  ],
};

const AnimatedPath = Animated.createAnimatedComponent(Path);

function getPathData(shape: CubeShape, { yaw, pitch }: Orientation): string {
  const view = { ...CUBE_VIEW, yaw, pitch };
  const { backward } = getViewAxes(view);
  const polygons = FACE_SIDES.map((side) => ({
    quad: getFaceQuad(getFace('classic', 'base', 'head', side), 'classic', '3d'),
    rects: shape[side] ?? [],
  }))
    .filter(({ quad }) => getDotProduct(quad.normal, backward) > 0.01)
    .flatMap(({ quad, rects }) =>
      rects.map(({ x, y, width, height }) =>
        [
          getQuadPosition(quad, x, y),
          getQuadPosition(quad, x + width, y),
          getQuadPosition(quad, x + width, y + height),
          getQuadPosition(quad, x, y + height),
        ]
          .map((corner) => projectPosition(view, corner))
          .map((point) => `${point.x.toFixed(1)} ${point.y.toFixed(1)}`),
      ),
    );
  return polygons.map((points) => `M${points.join('L')}Z`).join('') || 'M0 0';
}

function CubePath({
  cameras,
  shape,
  ...pathProps
}: PathProps & { cameras: EditorCameras; shape: CubeShape }): ReactElement {
  const pathData = useSharedValue(getPathData(shape, cameras.getView()));
  useEffect(
    () => cameras.subscribe((view) => pathData.set(getPathData(shape, view))),
    [cameras, shape, pathData],
  );
  const animatedProps = useAnimatedProps(() => ({ d: pathData.get() }));
  return <AnimatedPath {...pathProps} animatedProps={animatedProps} />;
}

/** A small head that turns with the camera, and so shows where the front of a blank skin is. */
export function GizmoCube({ cameras }: { cameras: EditorCameras }): ReactElement {
  const { colors } = useTheme();
  const outline = { stroke: colors.text, strokeWidth: 1.5, strokeLinejoin: 'round' } as const;
  return (
    <Svg width={CUBE_SIZE_DP} height={CUBE_SIZE_DP}>
      <CubePath cameras={cameras} shape={HAIR_SHAPE} fill={colors.borderStrong} />
      <CubePath cameras={cameras} shape={HEAD_SHAPE} fill="none" {...outline} />
      <CubePath cameras={cameras} shape={EYES_AND_MOUTH_SHAPE} fill={colors.text} />
    </Svg>
  );
}
