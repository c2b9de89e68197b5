import { useEffect, useState } from 'react';

const SLOW_REQUEST_THRESHOLD_MS = 8000;

/**
 * Returns whether a request has been in flight for long enough to offer Retry. A change of
 * `retriedAtMs` restarts the timer. SWR's `onLoadingSlow` does not fire once there is data.
 */
export function useIsRequestSlow(isInFlight: boolean, retriedAtMs: number): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isInFlight) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_THRESHOLD_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isInFlight, retriedAtMs]);
  return isSlow;
}
