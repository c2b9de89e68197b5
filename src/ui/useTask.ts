import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { describeError } from './describeError';
import { useSnackbar } from './Snackbar';
import { CodedError } from '../core/CodedError';
import type { Progress, ProgressListener } from '../core/progress';

const PROGRESS_INTERVAL_MS = 100;

export interface TaskStatus {
  label: string;
  progress?: Progress;
}

export interface TaskRunner {
  /** Null while idle. Pass it to `ProgressOverlay`. */
  status: TaskStatus | null;
  /**
   * Runs `operation` unless another is running, so a double tap acts once. A failure is shown in a
   * snackbar; the promise never rejects.
   */
  runTask: (
    label: string,
    operation: (onProgress: ProgressListener) => Promise<void>,
  ) => Promise<void>;
}

export function useTask(): TaskRunner {
  const showSnackbar = useSnackbar();
  const [status, setStatus] = useState<TaskStatus | null>(null);
  const isRunningRef = useRef(false);

  const runTask = useCallback<TaskRunner['runTask']>(
    async (label, operation) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      setStatus({ label });
      let lastReportMs: number | undefined;
      try {
        await operation(async (progress) => {
          lastReportMs ??= Date.now();
          // Android stops timers in the background, where the operation must still finish.
          if (
            Date.now() - lastReportMs < PROGRESS_INTERVAL_MS ||
            AppState.currentState !== 'active'
          )
            return;
          setStatus({ label, progress });
          await new Promise((resolve) => setTimeout(resolve));
          lastReportMs = Date.now();
        });
      } catch (error) {
        if (!(error instanceof CodedError)) console.error(error);
        showSnackbar(describeError(error));
      } finally {
        isRunningRef.current = false;
        setStatus(null);
      }
    },
    [showSnackbar],
  );

  return { status, runTask };
}
