import type { ReactElement } from 'react';

import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';

export function PacksScreen(): ReactElement {
  return <Screen header={<Header title="Packs" />}>{null}</Screen>;
}
