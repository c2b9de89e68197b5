import type { BodyPart, FaceSide } from '../../core/skin/types';

export type SideLabels = Record<FaceSide, string>;

const SIDE_LABELS: SideLabels = {
  front: 'Front',
  back: 'Back',
  left: 'Left',
  right: 'Right',
  top: 'Top',
  bottom: 'Bottom',
};

/** Names a limb's side faces relative to the body: a right arm's inner face is its left one. */
export function getSideLabels(isolatedPart: BodyPart | null): SideLabels {
  switch (isolatedPart) {
    case 'rightArm':
    case 'rightLeg':
      return { ...SIDE_LABELS, left: 'Inside', right: 'Outside' };
    case 'leftArm':
    case 'leftLeg':
      return { ...SIDE_LABELS, left: 'Outside', right: 'Inside' };
    default:
      return SIDE_LABELS;
  }
}
