import type { ReactElement } from 'react';

import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';

export function LibraryScreen(): ReactElement {
  return <Screen header={<Header title="Library" />}>{null}</Screen>;
}
