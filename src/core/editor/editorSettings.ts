import { array, boolean, mixed, number, type Schema } from 'yup';

import type { EditorMode } from './paintTarget';
import type { Color } from '../skin/types';

export const TOOL_IDS = ['brush', 'eraser', 'fill', 'picker', 'shade', 'noise', 'line'] as const;
export type ToolId = (typeof TOOL_IDS)[number];

export const BRUSH_SIZES = [1, 2, 3, 4] as const;
export type BrushSize = (typeof BRUSH_SIZES)[number];

export const FILL_SCOPES = ['area', 'face', 'bodyPart', 'color'] as const;
export type FillScope = (typeof FILL_SCOPES)[number];

export const SHADE_DIRECTIONS = ['lighten', 'darken'] as const;
export type ShadeDirection = (typeof SHADE_DIRECTIONS)[number];

export const NOISE_VARIATIONS = ['low', 'medium', 'high'] as const;
export type NoiseVariation = (typeof NOISE_VARIATIONS)[number];

export const MAX_RECENT_COLOR_COUNT = 14;
/** The most recent colors that the palette row shows before its presets. */
export const PALETTE_RECENT_COLOR_COUNT = 5;

/** The settings that all skins share and that are stored between launches. */
export interface EditorSettings {
  tool: ToolId;
  /** The last selected tool that uses the color. Choosing a color returns to it. */
  paintTool: ToolId;
  color: Color;
  recentColors: Color[];
  brushSize: BrushSize;
  fillScope: FillScope;
  shadeDirection: ShadeDirection;
  noiseVariation: NoiseVariation;
  symmetry: boolean;
  mode: EditorMode;
  isGridVisible: boolean;
  /** Whether Outer is drawn while Base is the active layer. */
  isOuterVisible: boolean;
}

export const DEFAULT_SETTINGS: EditorSettings = {
  tool: 'brush',
  paintTool: 'brush',
  color: 0xe23d3dff,
  recentColors: [],
  brushSize: 1,
  fillScope: 'area',
  shadeDirection: 'darken',
  noiseVariation: 'medium',
  symmetry: false,
  mode: '3d',
  isGridVisible: false,
  isOuterVisible: false,
};

const opaqueColorSchema = number()
  .required()
  .max(0xffffffff)
  .test((color) => color % 256 === 255);

const SETTING_SCHEMAS: Record<keyof EditorSettings, Schema> = {
  tool: mixed().oneOf(TOOL_IDS),
  paintTool: mixed().oneOf(TOOL_IDS),
  color: opaqueColorSchema,
  recentColors: array(opaqueColorSchema).max(MAX_RECENT_COLOR_COUNT),
  brushSize: mixed().oneOf(BRUSH_SIZES),
  fillScope: mixed().oneOf(FILL_SCOPES),
  shadeDirection: mixed().oneOf(SHADE_DIRECTIONS),
  noiseVariation: mixed().oneOf(NOISE_VARIATIONS),
  symmetry: boolean(),
  mode: mixed().oneOf(['3d', '2d']),
  isGridVisible: boolean(),
  isOuterVisible: boolean(),
};

/** Reads stored settings. Each missing or invalid field gets its default. */
export function parseEditorSettings(storedValue: unknown): EditorSettings {
  const storedFields: Record<string, unknown> = Object(storedValue);
  const validEntries = Object.entries(SETTING_SCHEMAS)
    .filter(
      ([key, schema]) =>
        key in storedFields && schema.isValidSync(storedFields[key], { strict: true }),
    )
    .map(([key]) => [key, storedFields[key]]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(validEntries) };
}
