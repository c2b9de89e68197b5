/** A position or offset on the screen in dp, with y pointing down. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

/** Model space, in texture pixels: x points to the character's left, y up and z to its front. */
export type Vector = readonly [x: number, y: number, z: number];

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getMidpoint(from: Point, to: Point): Point {
  return { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
}

export function getRectCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function createVector(getComponent: (axis: number) => number): Vector {
  return [getComponent(0), getComponent(1), getComponent(2)];
}

export function addScaledVector(origin: Vector, direction: Vector, factor: number): Vector {
  return createVector((axis) => origin[axis] + direction[axis] * factor);
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}
