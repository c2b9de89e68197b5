import type { BufferGeometry } from 'three';

import type { DisplayOptions } from './displayOptions';
import { SURFACE_KINDS } from './editorShaders';
import { getFaceQuad } from '../../core/geometry/modelGeometry';
import { type BodyPart, type FaceSide, type Layer, LAYERS } from '../../core/skin/types';
import { type Face, listFaces } from '../../core/skin/uvLayout';
import { createQuadGeometry, type TexturedQuad } from '../gl/createQuadGeometry';

type SurfaceKind = keyof typeof SURFACE_KINDS;

/** Tints and shades tell the parts and faces of a blank figure apart. Paint gets neither. */
const EMPTY_TINTS: Record<BodyPart, number[]> = {
  head: [0.97, 0.95, 0.89],
  body: [0.86, 0.92, 0.97],
  rightArm: [0.97, 0.95, 0.89],
  leftArm: [0.97, 0.95, 0.89],
  rightLeg: [0.91, 0.89, 0.94],
  leftLeg: [0.91, 0.89, 0.94],
};
const EMPTY_SHADES: Record<FaceSide, number> = {
  top: 1.03,
  bottom: 0.74,
  right: 0.82,
  front: 0.98,
  left: 0.82,
  back: 0.91,
};

/** Left, top, right and bottom. In 2D, the edges on the outline of a body part are strongest. */
const UNFOLDED_EDGE_OPACITIES: Record<FaceSide, number[]> = {
  top: [0.9, 0.9, 0.35, 0.35],
  bottom: [0.35, 0.9, 0.9, 0.35],
  right: [0.9, 0.9, 0.35, 0.9],
  front: [0.35, 0.35, 0.35, 0.9],
  left: [0.35, 0.35, 0.35, 0.9],
  back: [0.35, 0.9, 0.9, 0.9],
};
const BOX_EDGE_OPACITIES = [0.25, 0.25, 0.25, 0.25];
const GRID_OPACITY = 0.32;
const EMPTY_OUTER_GRID_OPACITY = 0.2;

/** Merges both layers for one draw call. Translucent quads come last, to blend over the rest. */
export function createEditorGeometry(options: DisplayOptions): BufferGeometry {
  const { model, mode, layer, isOuterVisible, isGridVisible, hiddenParts } = options;
  const isVisible = (face: Face): boolean => !hiddenParts.includes(face.bodyPart);

  function getGridOpacity(face: Face, kind: SurfaceKind): number {
    if (isGridVisible && face.layer === layer) return GRID_OPACITY;
    return kind === 'emptyGrid' ? EMPTY_OUTER_GRID_OPACITY : 0;
  }

  function createQuad(face: Face, kind: SurfaceKind): TexturedQuad {
    return {
      quad: getFaceQuad(face, model, mode),
      uvRect: face.uvRect,
      attributes: {
        surfaceKind: [SURFACE_KINDS[kind]],
        gridOpacity: [getGridOpacity(face, kind)],
        emptyColor: EMPTY_TINTS[face.bodyPart].map((value) => value * EMPTY_SHADES[face.side]),
        edgeOpacities: mode === '2d' ? UNFOLDED_EDGE_OPACITIES[face.side] : BOX_EDGE_OPACITIES,
      },
    };
  }

  function listLayerQuads(quadLayer: Layer, kind: SurfaceKind): TexturedQuad[] {
    return listFaces(model, quadLayer)
      .filter(isVisible)
      .map((face) => createQuad(face, kind));
  }

  if (mode === '2d') {
    return createQuadGeometry(
      LAYERS.flatMap((quadLayer) => listFaces(model, quadLayer)).map((face) =>
        createQuad(face, face.layer === layer && isVisible(face) ? 'checkered' : 'dimmed'),
      ),
    );
  }
  const outerQuads = layer === 'outer' || isOuterVisible ? listLayerQuads('outer', 'cutout') : [];
  return createQuadGeometry([
    ...listLayerQuads('base', 'checkered'),
    ...outerQuads,
    ...outerQuads.map((quad) => ({ ...quad, isInterior: true })),
    ...(layer === 'outer' ? listLayerQuads('outer', 'emptyGrid') : []),
  ]);
}
