import { brushTool } from './brushTool';
import { eraserTool } from './eraserTool';
import { fillTool } from './fillTool';
import { lineTool } from './lineTool';
import { noiseTool } from './noiseTool';
import { pickerTool } from './pickerTool';
import { shadeTool } from './shadeTool';
import type { Tool } from './types';
import type { ToolId } from '../editorSettings';

export const TOOLS: Record<ToolId, Tool> = {
  brush: brushTool,
  eraser: eraserTool,
  fill: fillTool,
  picker: pickerTool,
  shade: shadeTool,
  noise: noiseTool,
  line: lineTool,
};
