import type { EditorMode } from '../../core/editor/paintTarget';
import { BODY_PARTS, type BodyPart, type Layer, type SkinModel } from '../../core/skin/types';

export interface DisplayOptions {
  model: SkinModel;
  mode: EditorMode;
  layer: Layer;
  /** Whether Outer is drawn while Base is the active layer. */
  isOuterVisible: boolean;
  isGridVisible: boolean;
  /** Hidden parts take no hits. When one part remains, the camera frames it. */
  hiddenParts: readonly BodyPart[];
}

export function listVisibleParts(hiddenParts: readonly BodyPart[]): BodyPart[] {
  return BODY_PARTS.filter((bodyPart) => !hiddenParts.includes(bodyPart));
}

export function getIsolatedPart(hiddenParts: readonly BodyPart[]): BodyPart | null {
  const visibleParts = listVisibleParts(hiddenParts);
  return visibleParts.length === 1 ? visibleParts[0] : null;
}
