import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/session';

const TICK_MS = 30_000;

/** The corrected time, for what changes as it passes, such as a task falling overdue. */
export function useNow(): number {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}
