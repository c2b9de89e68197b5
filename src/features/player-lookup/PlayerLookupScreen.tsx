import type { ReactElement } from 'react';

import { BackButton, Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';

export function PlayerLookupScreen(): ReactElement {
  return (
    <Screen header={<Header title="Player Lookup" leading={<BackButton parentHref="/skins" />} />}>
      {null}
    </Screen>
  );
}
