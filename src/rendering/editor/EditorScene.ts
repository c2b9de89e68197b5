import {
  BufferGeometry,
  Color,
  DataTexture,
  LinearSRGBColorSpace,
  Mesh,
  PlaneGeometry,
  Scene,
  ShaderMaterial,
} from 'three';

import { createEditorGeometry } from './createEditorGeometry';
import type { DisplayOptions } from './displayOptions';
import {
  FOOTPRINT_ALPHAS,
  SKIN_FRAGMENT_SHADER,
  SKIN_VERTEX_SHADER,
  STAGE_FRAGMENT_SHADER,
  STAGE_VERTEX_SHADER,
} from './editorShaders';
import {
  createBlankPixels,
  getPixelAlpha,
  setPixelAlpha,
  TEXTURE_SIZE,
} from '../../core/skin/pixels';
import { STAGE_CELL_SIZE_DP } from '../stageGrid';

export interface StageStyle {
  fillColor: string;
  lineColor: string;
  /** Physical pixels per dp. */
  pixelRatio: number;
}

/** The editor's two meshes: the stage and the skin. */
export class EditorScene {
  readonly root = new Scene();
  private readonly texturePixels = createBlankPixels();
  private readonly texture = new DataTexture(this.texturePixels, TEXTURE_SIZE, TEXTURE_SIZE);

  private readonly stageMesh = new Mesh(
    new PlaneGeometry(2, 2),
    new ShaderMaterial({
      vertexShader: STAGE_VERTEX_SHADER,
      fragmentShader: STAGE_FRAGMENT_SHADER,
      uniforms: {
        fillColor: { value: new Color() },
        lineColor: { value: new Color() },
        cellSize: { value: STAGE_CELL_SIZE_DP },
        lineWidth: { value: 1 },
      },
      depthWrite: false,
    }),
  );

  private readonly skinMesh = new Mesh(
    new BufferGeometry(),
    new ShaderMaterial({
      vertexShader: SKIN_VERTEX_SHADER,
      fragmentShader: SKIN_FRAGMENT_SHADER,
      uniforms: {
        skin: { value: this.texture },
        pixelRatio: { value: 1 },
      },
      transparent: true,
      premultipliedAlpha: true,
    }),
  );

  constructor() {
    this.stageMesh.frustumCulled = false;
    this.skinMesh.frustumCulled = false;
    this.root.add(this.stageMesh, this.skinMesh);
    this.root.matrixWorldAutoUpdate = false;
  }

  setStageStyle({ fillColor, lineColor, pixelRatio }: StageStyle): void {
    const { uniforms } = this.stageMesh.material;
    // Naming three's working color space prevents a conversion; the shaders work in sRGB.
    uniforms.fillColor.value = new Color().setStyle(fillColor, LinearSRGBColorSpace);
    uniforms.lineColor.value = new Color().setStyle(lineColor, LinearSRGBColorSpace);
    uniforms.cellSize.value = Math.round(STAGE_CELL_SIZE_DP * pixelRatio);
    uniforms.lineWidth.value = Math.round(pixelRatio);
    this.skinMesh.material.uniforms.pixelRatio.value = pixelRatio;
  }

  setDisplayOptions(options: DisplayOptions): void {
    this.skinMesh.geometry.dispose();
    this.skinMesh.geometry = createEditorGeometry(options);
  }

  /** Uploads the whole texture: expo-gl ignores the parameters that a partial upload needs. */
  updateTexture(pixels: Uint8Array, footprint: readonly number[]): void {
    this.texturePixels.set(pixels);
    for (const pixelIndex of footprint) {
      const state = getPixelAlpha(pixels, pixelIndex) === 0 ? 'empty' : 'painted';
      setPixelAlpha(this.texturePixels, pixelIndex, FOOTPRINT_ALPHAS[state]);
    }
    this.texture.needsUpdate = true;
  }

  releaseResources(): void {
    this.texture.dispose();
    for (const { geometry, material } of [this.stageMesh, this.skinMesh]) {
      geometry.dispose();
      material.dispose();
    }
  }
}
