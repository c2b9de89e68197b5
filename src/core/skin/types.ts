export const SKIN_MODELS = ['classic', 'slim'] as const;
export type SkinModel = (typeof SKIN_MODELS)[number];

export const LAYERS = ['base', 'outer'] as const;
export type Layer = (typeof LAYERS)[number];

export const BODY_PARTS = ['head', 'body', 'rightArm', 'leftArm', 'rightLeg', 'leftLeg'] as const;
export type BodyPart = (typeof BODY_PARTS)[number];

/** Right and left are the character's own. */
export const FACE_SIDES = ['top', 'bottom', 'right', 'front', 'left', 'back'] as const;
export type FaceSide = (typeof FACE_SIDES)[number];

/** An unsigned 32-bit `0xRRGGBBAA` value. */
export type Color = number;

/** 64 × 64 RGBA pixels and the model whose layout they follow. */
export interface SkinTexture {
  pixels: Uint8Array;
  model: SkinModel;
}
