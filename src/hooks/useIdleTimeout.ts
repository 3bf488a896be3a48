import {useCallback, useEffect, useRef, useState} from 'react';

/** While `isEnabled`, becomes idle `timeoutMs` after the last `reportActivity`. */
export function useIdleTimeout(isEnabled: boolean, timeoutMs: number) {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  const reportActivity = useCallback(() => {
    clearTimeout(timeout.current);
    setHasTimedOut(false);
    if (isEnabled) {
      timeout.current = setTimeout(() => setHasTimedOut(true), timeoutMs);
    }
  }, [isEnabled, timeoutMs]);

  useEffect(() => {
    reportActivity();
    return () => clearTimeout(timeout.current);
  }, [reportActivity]);

  return {isIdle: isEnabled && hasTimedOut, reportActivity};
}
