import type { ReactElement } from 'react';

import { BackButton, Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';

export function PackEditorScreen(): ReactElement {
  return (
    <Screen header={<Header title="Pack" leading={<BackButton parentHref="/packs" />} />}>
      {null}
    </Screen>
  );
}
