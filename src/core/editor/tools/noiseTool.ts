import { getBrushFootprint } from './brushFootprint';
import type { Tool } from './types';
import { shadeColor } from '../../color/shadeColor';
import type { NoiseVariation } from '../editorSettings';

/** A few discrete tones keep the skin's palette small enough to pick from and to recolor. */
const TONE_STEPS = [-2, -1, -1, 0, 0, 0, 1, 1, 2];

const BRIGHTNESS_STEP_PERCENT: Record<NoiseVariation, number> = { low: 2, medium: 4, high: 7 };

export const noiseTool: Tool = {
  usesColor: true,
  getFootprint: getBrushFootprint,
  onMove(stroke, hit) {
    const { color, noiseVariation } = stroke.settings;
    for (const pixelIndex of getBrushFootprint(stroke, hit)) {
      // Chosen outside the callback, so that a pixel and its mirror get the same tone.
      const toneStep = TONE_STEPS[Math.floor(Math.random() * TONE_STEPS.length)];
      stroke.paintPixels([pixelIndex], () =>
        shadeColor(color, toneStep * BRIGHTNESS_STEP_PERCENT[noiseVariation]),
      );
    }
  },
};
