import type { SWRResponse } from 'swr';

import type { PackSummary } from '../../core/pack/types';
import { useServices } from '../../services/useServices';
import { useStoredData } from '../../services/useStoredData';
import type { ParsedRows } from '../../storage/rowFields';

export function usePackList(): SWRResponse<ParsedRows<PackSummary>, unknown> {
  const { packRepository } = useServices();
  return useStoredData(['packList'], ['packs'], () => packRepository.listPacks());
}
