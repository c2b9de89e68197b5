import { useState } from 'react';

import { useServices } from '../../services/useServices';
import { useStoredData } from '../../services/useStoredData';
import type { SkinSortOrder } from '../../storage/skinRepository';
import type { MenuItem } from '../../ui/MenuSheet';
import { useTask } from '../../ui/useTask';

const SETTING_KEY = 'skinSortOrder';

/** The first option is the default. */
const SORT_OPTIONS: { value: SkinSortOrder; label: string }[] = [
  { value: 'modified', label: 'Last edited' },
  { value: 'created', label: 'Newest' },
  { value: 'name', label: 'Name' },
];

interface SortOrderState {
  /** Undefined until the setting has been read. */
  sortOrder: SkinSortOrder | undefined;
  sortMenuItems: MenuItem[];
}

export function useSortOrder(): SortOrderState {
  const { settingsRepository } = useServices();
  const { runTask } = useTask();
  const [chosenValue, setChosenValue] = useState<SkinSortOrder>();
  const { data: storedValue, isLoading } = useStoredData(
    [SETTING_KEY],
    [],
    async () => (await settingsRepository.getSetting(SETTING_KEY)) ?? null,
  );
  const activeOption =
    SORT_OPTIONS.find(({ value }) => value === (chosenValue ?? storedValue)) ?? SORT_OPTIONS[0];

  return {
    sortOrder: isLoading ? undefined : activeOption.value,
    sortMenuItems: SORT_OPTIONS.map(({ value, label }) => ({
      label,
      isChecked: value === activeOption.value,
      onPress: () => {
        setChosenValue(value);
        void runTask('Sorting', () => settingsRepository.saveSetting(SETTING_KEY, value));
      },
    })),
  };
}
