import { convertArms } from './convertArms';
import { getPixelColor, setPixelColor, TRANSPARENT } from '../skin/pixels';
import { getMirrorPixelIndex, MIRROR_BODY_PARTS } from '../skin/symmetry';
import { type BodyPart, type Color, type Layer, LAYERS, type SkinTexture } from '../skin/types';
import { listBodyPartPixelIndices } from '../skin/uvLayout';

function replaceBodyParts(
  { pixels, model }: SkinTexture,
  bodyParts: readonly BodyPart[],
  layers: readonly Layer[],
  getColor: (pixelIndex: number) => Color,
): SkinTexture {
  const result = { pixels: pixels.slice(), model };
  for (const layer of layers) {
    for (const pixelIndex of bodyParts.flatMap((bodyPart) =>
      listBodyPartPixelIndices(model, layer, bodyPart),
    )) {
      setPixelColor(result.pixels, pixelIndex, getColor(pixelIndex));
    }
  }
  return result;
}

/** Returns a copy in which the limb opposite `sourceLimb` is its mirror image, on both layers. */
export function copyLimbMirrored(texture: SkinTexture, sourceLimb: BodyPart): SkinTexture {
  return replaceBodyParts(texture, [MIRROR_BODY_PARTS[sourceLimb]], LAYERS, (pixelIndex) =>
    getPixelColor(texture.pixels, getMirrorPixelIndex(pixelIndex, texture.model)),
  );
}

/** Returns a copy with both layers of `bodyParts` from `source`, whose arms are converted to fit. */
export function takeBodyParts(
  texture: SkinTexture,
  source: SkinTexture,
  bodyParts: readonly BodyPart[],
): SkinTexture {
  const { pixels } = convertArms(source, texture.model);
  return replaceBodyParts(texture, bodyParts, LAYERS, (pixelIndex) =>
    getPixelColor(pixels, pixelIndex),
  );
}

/** Returns a copy in which `layer` of `bodyParts` is transparent. */
export function clearBodyParts(
  texture: SkinTexture,
  bodyParts: readonly BodyPart[],
  layer: Layer,
): SkinTexture {
  return replaceBodyParts(texture, bodyParts, [layer], () => TRANSPARENT);
}
