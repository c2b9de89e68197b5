import type { ReactElement } from 'react';

import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';

export function MySkinsScreen(): ReactElement {
  return <Screen header={<Header title="My Skins" />}>{null}</Screen>;
}
