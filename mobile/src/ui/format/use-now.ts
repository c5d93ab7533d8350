import { useEffect, useState } from 'react';

import { useDependencies } from '../../ports/dependencies';

/** Returns the clock's time, and renders again every `intervalMs`. */
export function useNow(intervalMs: number): Date {
  const { clock } = useDependencies();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);

  return now;
}
