import type { ReactElement } from 'react';

import { BackButton, Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';

export function PreviewScreen(): ReactElement {
  return (
    <Screen header={<Header title="Preview" leading={<BackButton parentHref="/library" />} />}>
      {null}
    </Screen>
  );
}
