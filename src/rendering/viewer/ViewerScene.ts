import { BufferGeometry, DataTexture, Mesh, Scene, ShaderMaterial } from 'three';

import { getFaceQuad } from '../../core/geometry/modelGeometry';
import { JOINT_POSITIONS, type PoseId, POSES } from '../../core/geometry/poses';
import type { Vector } from '../../core/geometry/vectors';
import { createBlankPixels, TEXTURE_SIZE } from '../../core/skin/pixels';
import {
  BODY_PARTS,
  type BodyPart,
  FACE_SIDES,
  type Layer,
  type SkinModel,
  type SkinTexture,
} from '../../core/skin/types';
import { getFace } from '../../core/skin/uvLayout';
import { createQuadGeometry, type TexturedQuad } from '../gl/createQuadGeometry';

/** The light is fixed to the camera, so the side that is being looked at is never dark. */
const VERTEX_SHADER = /* glsl */ `
  in vec2 texel;
  in vec4 texelBounds;
  out vec2 vTexel;
  out vec4 vTexelBounds;
  out float vBrightness;

  const vec3 LIGHT_DIRECTION = vec3(0.36, 0.56, 0.75);

  void main() {
    vTexel = texel;
    vTexelBounds = texelBounds;
    vBrightness = min(1.0, 0.74 + 0.36 * dot(normalize(normalMatrix * normal), LIGHT_DIRECTION));
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  uniform sampler2D skin;
  in vec2 vTexel;
  in vec4 vTexelBounds;
  in float vBrightness;

  void main() {
    vec2 texel = clamp(vTexel, vTexelBounds.xy + 0.5, vTexelBounds.zw - 0.5);
    vec4 paint = texelFetch(skin, ivec2(texel), 0);
    if (paint.a < 0.5) discard;
    gl_FragColor = vec4(paint.rgb * vBrightness, 1.0);
  }
`;

/** A rotated part intersects the body. These scales keep their faces out of the same plane. */
const PART_SCALES: Record<BodyPart, Vector> = {
  head: [1.005, 1, 1],
  body: [1, 1, 1],
  rightArm: [1, 1, 0.99],
  leftArm: [1, 1, 0.99],
  rightLeg: [0.995, 1, 0.98],
  leftLeg: [0.995, 1, 0.98],
};
const NO_ROTATION: Vector = [0, 0, 0];

/** The origin of the geometry is the joint of the body part. */
function createPartGeometry(
  model: SkinModel,
  bodyPart: BodyPart,
  isOuterVisible: boolean,
): BufferGeometry {
  const listQuads = (layer: Layer, isInterior: boolean): TexturedQuad[] =>
    FACE_SIDES.map((side) => {
      const face = getFace(model, layer, bodyPart, side);
      return { quad: getFaceQuad(face, model, '3d'), uvRect: face.uvRect, isInterior };
    });
  const [x, y, z] = JOINT_POSITIONS[bodyPart];
  return createQuadGeometry([
    ...listQuads('base', false),
    ...(isOuterVisible ? [...listQuads('outer', false), ...listQuads('outer', true)] : []),
  ]).translate(-x, -y, -z);
}

/** A lit figure with one mesh per body part, on a transparent background. */
export class ViewerScene {
  readonly root = new Scene();
  private readonly texturePixels = createBlankPixels();
  private readonly texture = new DataTexture(this.texturePixels, TEXTURE_SIZE, TEXTURE_SIZE);
  private readonly material = new ShaderMaterial({
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: { skin: { value: this.texture } },
  });
  private readonly parts = BODY_PARTS.map((bodyPart) => ({
    bodyPart,
    mesh: new Mesh(new BufferGeometry(), this.material),
  }));

  constructor() {
    for (const { bodyPart, mesh } of this.parts) {
      mesh.position.set(...JOINT_POSITIONS[bodyPart]);
      mesh.scale.set(...PART_SCALES[bodyPart]);
      this.root.add(mesh);
    }
  }

  setSkin({ pixels, model }: SkinTexture, isOuterVisible: boolean): void {
    this.texturePixels.set(pixels);
    this.texture.needsUpdate = true;
    for (const { bodyPart, mesh } of this.parts) {
      mesh.geometry.dispose();
      mesh.geometry = createPartGeometry(model, bodyPart, isOuterVisible);
    }
  }

  setPose(poseId: PoseId, swing: number): void {
    const pose = POSES[poseId];
    const jointAngles = pose.getJointAngles(swing);
    this.root.position.y = pose.verticalOffset ?? 0;
    for (const { bodyPart, mesh } of this.parts) {
      mesh.rotation.set(...(jointAngles[bodyPart] ?? NO_ROTATION));
    }
  }

  releaseResources(): void {
    this.texture.dispose();
    this.material.dispose();
    for (const { mesh } of this.parts) mesh.geometry.dispose();
  }
}
