import Download from 'lucide-react-native/icons/download';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AutosaveStatus } from './autosaveIndicators';
import type { Autosaver } from '../../core/createAutosaver';
import { Button } from '../../ui/Button';
import { BackButton, Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';

/** Below this width the export button has no text, which leaves room for the name. */
const MIN_EXPORT_LABEL_WIDTH = 360;

interface EditorHeaderProps {
  name: string;
  autosaver: Autosaver;
  onExport: () => void;
  onOpenMenu: () => void;
}

export function EditorHeader({
  name,
  autosaver,
  onExport,
  onOpenMenu,
}: EditorHeaderProps): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <Header
      title={name}
      subtitle={<AutosaveStatus autosaver={autosaver} />}
      leading={<BackButton parentHref="/skins" />}
    >
      {width >= MIN_EXPORT_LABEL_WIDTH ? (
        <Button variant="primary" isCompact label="Export PNG" onPress={onExport} />
      ) : (
        <IconButton
          icon={Download}
          label="Export PNG"
          color="onAccent"
          fill="accent"
          onPress={onExport}
        />
      )}
      <IconButton icon={EllipsisVertical} label="More" color="onMat" onPress={onOpenMenu} />
    </Header>
  );
}
