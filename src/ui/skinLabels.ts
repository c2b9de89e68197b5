import type { SegmentOption } from './SegmentedControl';
import { type BodyPart, type Layer, LAYERS, SKIN_MODELS, type SkinModel } from '../core/skin/types';

export const MODEL_LABELS: Record<SkinModel, string> = { classic: 'Classic', slim: 'Slim' };

const LAYER_LABELS: Record<Layer, string> = { base: 'Base', outer: 'Outer' };

export const BODY_PART_LABELS: Record<BodyPart, string> = {
  head: 'Head',
  body: 'Body',
  rightArm: 'Right arm',
  leftArm: 'Left arm',
  rightLeg: 'Right leg',
  leftLeg: 'Left leg',
};

export const MODEL_OPTIONS: SegmentOption<SkinModel>[] = SKIN_MODELS.map((value) => ({
  value,
  label: MODEL_LABELS[value],
}));

export const LAYER_OPTIONS: SegmentOption<Layer>[] = LAYERS.map((value) => ({
  value,
  label: LAYER_LABELS[value],
}));
