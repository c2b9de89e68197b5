import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { IconButton } from '../../ui/IconButton';

/** The last control of each tab's header. */
export function AboutButton(): ReactElement {
  return <IconButton icon={Info} label="About" color="onMat" />;
}
