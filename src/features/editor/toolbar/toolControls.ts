import Brush from 'lucide-react-native/icons/brush';
import Contrast from 'lucide-react-native/icons/contrast';
import Eraser from 'lucide-react-native/icons/eraser';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Pipette from 'lucide-react-native/icons/pipette';
import Slash from 'lucide-react-native/icons/slash';
import SprayCan from 'lucide-react-native/icons/spray-can';

import type { ToolId } from '../../../core/editor/editorSettings';
import type { IconSource } from '../../../ui/Icon';

export type ToolOptionKey = 'brushSize' | 'fillScope' | 'shadeDirection' | 'noiseVariation';

interface ToolControl {
  label: string;
  accessibilityLabel?: string;
  icon: IconSource;
  shortcutKey: string;
  /** Shown between the history buttons and the symmetry switch. */
  primaryOption?: ToolOptionKey;
  /** Shown beside the palette. */
  secondaryOption?: ToolOptionKey;
  /** Shown by a tool that has no primary option. */
  hint?: string;
}

export const TOOL_CONTROLS: Record<ToolId, ToolControl> = {
  brush: { label: 'Brush', icon: Brush, shortcutKey: 'b', primaryOption: 'brushSize' },
  eraser: { label: 'Eraser', icon: Eraser, shortcutKey: 'e', primaryOption: 'brushSize' },
  fill: { label: 'Fill', icon: PaintBucket, shortcutKey: 'g', primaryOption: 'fillScope' },
  picker: {
    label: 'Picker',
    accessibilityLabel: 'Color picker',
    icon: Pipette,
    shortcutKey: 'i',
    hint: 'Tap a color on the skin',
  },
  shade: {
    label: 'Shade',
    icon: Contrast,
    shortcutKey: 's',
    primaryOption: 'brushSize',
    secondaryOption: 'shadeDirection',
  },
  noise: {
    label: 'Noise',
    icon: SprayCan,
    shortcutKey: 'n',
    primaryOption: 'brushSize',
    secondaryOption: 'noiseVariation',
  },
  line: { label: 'Line', icon: Slash, shortcutKey: 'l', primaryOption: 'brushSize' },
};
