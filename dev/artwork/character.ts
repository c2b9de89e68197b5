import type { BodyPart, SkinModel } from '../../src/core/skin/types';

/** Each key lists the symbols of one color ramp: `{ ab: ['#fff', '#ccc'] }` defines `a` and `b`. */
export type Palette = Record<string, string[]>;

/**
 * The pixels of one box, one palette symbol each; `.` is transparent.
 *
 * The first paragraph has one line per row of the upright faces, each seen from outside:
 * `right front left back`, or `right front back` with the left face mirroring the right, or a
 * single pattern that tiles every face. Omitted rows are transparent.
 *
 * The optional second paragraph has `top bottom` lines, from the back edge to the front edge. They
 * repeat until the faces are full.
 */
export type BoxGrid = string;

/** An omitted left limb mirrors the right one. */
type LayerGrids = Partial<Record<BodyPart, BoxGrid>>;

export interface Character {
  model: SkinModel;
  palette: Palette;
  base: LayerGrids;
  outer: LayerGrids;
}

type Tag =
  | 'adventure'
  | 'animals'
  | 'cute'
  | 'fantasy'
  | 'food'
  | 'jobs'
  | 'sci-fi'
  | 'spooky'
  | 'sport'
  | 'streetwear';

export interface LibraryCharacter extends Character {
  id: string;
  title: string;
  tags: Tag[];
}
