import type { ReactElement } from 'react';

import { BackButton, Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';

export function EditorScreen(): ReactElement {
  return (
    <Screen header={<Header title="Editor" leading={<BackButton parentHref="/skins" />} />}>
      {null}
    </Screen>
  );
}
