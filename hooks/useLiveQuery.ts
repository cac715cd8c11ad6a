import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/contexts/session';
import type { Topic } from '@/services/database/sql';
import type { Services } from '@/services/services';

interface LiveQuery<Data> {
  /** Loads again after each commit that touches one of these. */
  on: Topic[];
  /** Loads again when this changes. The last data stays on screen meanwhile. */
  key?: unknown;
  load(services: Services): Promise<Data>;
}

/**
 * Reads the phone's database. Undefined until the first load; a failure goes to the crash screen.
 */
export function useLiveQuery<Data>({ on, key, load }: LiveQuery<Data>): Data | undefined {
  const services = useServices();
  const [result, setResult] = useState<{ data?: Data; error?: unknown }>({});
  const loadLatest = useEffectEvent(() => load(services));
  const subscribe = useEffectEvent((listener: () => void) => services.db.onChange(on, listener));
  const keyText = JSON.stringify(key);

  useEffect(() => {
    let isCurrent = true;
    let isLoading = false;
    let isStale = false;

    // Commits that land during a load cause one more load, not one each.
    async function reload() {
      isStale = true;
      if (isLoading) return;
      isLoading = true;
      while (isStale && isCurrent) {
        isStale = false;
        const loaded = await loadLatest().then(
          (data) => ({ data }),
          (error: unknown) => ({ error }),
        );
        if (isCurrent) setResult(loaded);
      }
      isLoading = false;
    }

    void reload();
    const unsubscribe = subscribe(reload);
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [services, keyText]);

  if (result.error) throw result.error;
  return result.data;
}
