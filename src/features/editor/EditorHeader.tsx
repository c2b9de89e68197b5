import Download from 'lucide-react-native/icons/download';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Autosaver, SaveState } from './session/createAutosaver';
import { useSaveState } from './session/sessionHooks';
import { Button } from '../../ui/Button';
import { BackButton, Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';

/** Below this width the export button has no text, which leaves room for the name. */
const MIN_EXPORT_LABEL_WIDTH = 360;

const STATUS_LABELS: Record<SaveState['status'], string> = {
  saved: 'Saved',
  saving: 'Saving…',
  failed: 'Not saved',
};

function SaveStatus({ autosaver }: { autosaver: Autosaver }): ReactElement {
  const { status } = useSaveState(autosaver);
  return (
    <Text
      variant="smallLabel"
      color={status === 'failed' ? 'onMat' : 'onMatMuted'}
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {STATUS_LABELS[status]}
    </Text>
  );
}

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
      subtitle={<SaveStatus autosaver={autosaver} />}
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
