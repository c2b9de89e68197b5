import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';

import { createTextSaver, type TextSaver } from './createTextSaver';
import { hasErrorCode } from '../../core/CodedError';
import { type Services, useServices } from '../../services/useServices';
import { useAutosaveGuards } from '../save-status';

interface TextSaverRegistry {
  getSaver(packId: string): TextSaver;
  flushChanges(): void;
  hasUnsavedChanges(): boolean;
}

function createRegistry({ packRepository }: Services): TextSaverRegistry {
  const savers = new Map<string, TextSaver>();

  function addSaver(packId: string): TextSaver {
    const saver = createTextSaver((changes) =>
      packRepository.saveText(packId, changes).catch((error: unknown) => {
        // The text of a deleted pack is discarded, which ends the retries.
        if (!hasErrorCode(error, 'RECORD_NOT_FOUND')) throw error;
      }),
    );
    savers.set(packId, saver);
    return saver;
  }

  return {
    getSaver: (packId) => savers.get(packId) ?? addSaver(packId),
    flushChanges: () => savers.forEach(({ autosaver }) => autosaver.flushChanges()),
    hasUnsavedChanges: () =>
      [...savers.values()].some((saver) => saver.getUnsavedChanges() !== null),
  };
}

const RegistryContext = createContext<TextSaverRegistry | null>(null);

/** Owns the savers outside the screens, so that an unmount cannot lose unsaved pack text. */
export function TextSaverProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [registry] = useState(() => createRegistry(services));
  useAutosaveGuards(registry.flushChanges, registry.hasUnsavedChanges);
  return <RegistryContext value={registry}>{children}</RegistryContext>;
}

/** Returns the same saver for `packId` for as long as the app runs. */
export function useTextSaver(packId: string): TextSaver {
  const registry = useContext(RegistryContext);
  if (!registry) throw new Error('useTextSaver requires a TextSaverProvider');
  return registry.getSaver(packId);
}
