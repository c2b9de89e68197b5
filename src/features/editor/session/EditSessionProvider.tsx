import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { useStore } from 'react-redux';

import {
  createSessionManager,
  type OpenSession,
  type SessionManager,
} from './createSessionManager';
import type { EditorRootState } from '../../../core/editor/editSessionSlice';
import { useServices } from '../../../services/useServices';
import { useSnackbar } from '../../../ui/Snackbar';
import { describeBackgroundSaveError, useAutosaveGuards } from '../../save-status';

const SessionManagerContext = createContext<SessionManager | null>(null);

/** Must be above the router's error boundary, so that sessions outlive a render error. */
export function EditSessionProvider({ children }: { children: ReactNode }): ReactElement {
  const store = useStore<EditorRootState>();
  const services = useServices();
  const showSnackbar = useSnackbar();
  const [manager] = useState(() =>
    createSessionManager(store, services, (error) =>
      showSnackbar(describeBackgroundSaveError(error)),
    ),
  );
  useAutosaveGuards(manager.flushSessions, manager.hasUnsavedEdits);

  return <SessionManagerContext value={manager}>{children}</SessionManagerContext>;
}

type OpenResult = { session: OpenSession } | { error: unknown };

/** Keeps a session open while mounted. Returns null while it loads. `skinId` must not change. */
export function useOpenSession(skinId: string): OpenResult | null {
  const manager = useContext(SessionManagerContext);
  if (!manager) throw new Error('useOpenSession requires an EditSessionProvider');
  const [result, setResult] = useState<OpenResult | null>(null);

  useEffect(() => {
    manager.openSession(skinId).then(
      (session) => setResult({ session }),
      (error: unknown) => setResult({ error }),
    );
    return () => manager.closeSession(skinId);
  }, [manager, skinId]);

  return result;
}
