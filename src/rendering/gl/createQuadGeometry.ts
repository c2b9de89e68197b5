import { BufferGeometry, Float32BufferAttribute, Vector3 } from 'three';

import { type FaceQuad, getQuadPosition } from '../../core/geometry/modelGeometry';
import type { UvRect } from '../../core/skin/uvLayout';

export interface TexturedQuad {
  quad: FaceQuad;
  uvRect: UvRect;
  /** Makes the quad visible from the inside of its box instead of the outside. */
  isInterior?: boolean;
  /** Further vertex attributes, constant across the quad. Every quad must have the same names. */
  attributes?: Record<string, readonly number[]>;
}

const CORNERS = [
  [0, 0],
  [0, 1],
  [1, 1],
  [1, 0],
];
const CORNER_INDICES = [0, 1, 2, 0, 2, 3];
const REVERSED_CORNER_INDICES = [0, 2, 1, 0, 3, 2];

function isCounterclockwise({ row, column, normal }: FaceQuad): boolean {
  return new Vector3(...row).cross(new Vector3(...column)).dot(new Vector3(...normal)) > 0;
}

/**
 * Merges quads into one geometry, which draws them in order. Besides `position` and `normal`, a
 * vertex has `texel` and its face's `texelBounds` (left, top, right, bottom), in texture pixels.
 */
export function createQuadGeometry(quads: readonly TexturedQuad[]): BufferGeometry {
  const attributeValues: Record<string, number[]> = {};
  const indices: number[] = [];
  quads.forEach(({ quad, uvRect, isInterior = false, attributes }, quadIndex) => {
    const { x, y, width, height } = uvRect;
    for (const [u, v] of CORNERS) {
      const vertex = {
        position: getQuadPosition(quad, u * width, v * height),
        normal: quad.normal,
        texel: [x + u * width, y + v * height],
        texelBounds: [x, y, x + width, y + height],
        ...attributes,
      };
      for (const [name, values] of Object.entries(vertex)) {
        (attributeValues[name] ??= []).push(...values);
      }
    }
    const cornerIndices =
      isCounterclockwise(quad) === isInterior ? REVERSED_CORNER_INDICES : CORNER_INDICES;
    indices.push(...cornerIndices.map((index) => quadIndex * CORNERS.length + index));
  });

  const geometry = new BufferGeometry().setIndex(indices);
  const vertexCount = quads.length * CORNERS.length;
  for (const [name, values] of Object.entries(attributeValues)) {
    geometry.setAttribute(name, new Float32BufferAttribute(values, values.length / vertexCount));
  }
  return geometry;
}
