import { useEffect, useState } from 'react';

const SLOW_MS = 1000;

/** Whether a wait has gone on long enough to mention, so that quick ones cause no flicker. */
export function useIsSlow(isWaiting: boolean) {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isWaiting]);
  return isSlow;
}
