import type { Vector } from './vectors';
import type { BodyPart } from '../skin/types';

export type PoseId = 'stand' | 'walk' | 'wave' | 'run' | 'sit' | 'cheer';

/** XYZ Euler angles in radians. An omitted body part is not rotated. */
type JointAngles = Partial<Record<BodyPart, Vector>>;

interface Pose {
  /** The duration of one cycle. A pose without it is still. */
  periodMs?: number;
  /** Keeps the figure centered in the view. */
  verticalOffset?: number;
  /** `swing` oscillates between -1 and 1 during an animation, and is 1 otherwise. */
  getJointAngles(swing: number): JointAngles;
}

export const JOINT_POSITIONS: Record<BodyPart, Vector> = {
  head: [0, 24, 0],
  body: [0, 24, 0],
  rightArm: [-5, 22, 0],
  leftArm: [5, 22, 0],
  rightLeg: [0, 12, 0],
  leftLeg: [0, 12, 0],
};

function getStrideAngles(angle: number): JointAngles {
  return {
    rightArm: [angle, 0, -0.06],
    leftArm: [-angle, 0, 0.06],
    rightLeg: [-angle * 0.9, 0, 0],
    leftLeg: [angle * 0.9, 0, 0],
  };
}

export const POSES: Record<PoseId, Pose> = {
  stand: { getJointAngles: () => getStrideAngles(0) },
  walk: { periodMs: 1200, getJointAngles: (swing) => getStrideAngles(0.55 * swing) },
  wave: {
    periodMs: 800,
    getJointAngles: (swing) => ({
      head: [0, 0, -0.06 - 0.03 * swing],
      rightArm: [-0.15, 0, -2.45 + 0.25 * swing],
      leftArm: [0, 0, 0.08],
    }),
  },
  run: { getJointAngles: () => ({ ...getStrideAngles(1.05), head: [0.1, 0, 0] }) },
  sit: {
    verticalOffset: -3,
    getJointAngles: () => ({
      rightArm: [-0.6, 0, -0.06],
      leftArm: [-0.6, 0, 0.06],
      rightLeg: [-1.5, 0, -0.15],
      leftLeg: [-1.5, 0, 0.15],
    }),
  },
  cheer: {
    getJointAngles: () => ({
      head: [-0.2, 0, 0],
      rightArm: [0, 0, -2.5],
      leftArm: [0, 0, 2.5],
      rightLeg: [0, 0, -0.14],
      leftLeg: [0, 0, 0.14],
    }),
  },
};
