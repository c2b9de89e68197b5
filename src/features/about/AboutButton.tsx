import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';

import { AboutSheet } from './AboutSheet';
import { IconButton } from '../../ui/IconButton';

/** The last control of each tab's header. */
export function AboutButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Info} label="About" color="onMat" onPress={() => setIsOpen(true)} />
      {isOpen && <AboutSheet onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
