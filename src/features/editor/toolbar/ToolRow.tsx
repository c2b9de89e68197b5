import type { ReactElement } from 'react';

import { TOOL_CONTROLS } from './toolControls';
import { TOOL_IDS } from '../../../core/editor/editorSettings';
import { IconRadioGroup } from '../../../ui/IconRadioGroup';
import { useEditorActions, useSetting } from '../session/sessionHooks';

const TOOL_OPTIONS = TOOL_IDS.map((value) => ({ value, ...TOOL_CONTROLS[value] }));

export function ToolRow(): ReactElement {
  const toolId = useSetting('tool');
  const { setTool } = useEditorActions();
  return <IconRadioGroup label="Tool" options={TOOL_OPTIONS} value={toolId} onChange={setTool} />;
}
