import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import type { ImageOrigin } from '../../../platform/types';
import { MenuSheet } from '../../../ui/MenuSheet';

interface ReferenceOriginSheetProps {
  onChoose: (origin: ImageOrigin) => void;
  onDismiss: () => void;
}

export function ReferenceOriginSheet({
  onChoose,
  onDismiss,
}: ReferenceOriginSheetProps): ReactElement {
  return (
    <MenuSheet
      title="Pick colors from a picture"
      items={[
        { label: 'From Photos', icon: Images, onPress: () => onChoose('photos') },
        { label: 'From files', icon: FolderOpen, onPress: () => onChoose('files') },
      ]}
      onDismiss={onDismiss}
    />
  );
}
