import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '@/contexts/session';
import { reasonFor, type Reason } from '@/services/failure';
import { useAction } from './useAction';
import { useIsOffline } from './useSync';

const REFRESH_MS = 30_000;

/** Keeps figures from the server fresh while their screen is in view. */
export function useRefreshing(key: string, refresh: () => Promise<void>) {
  const { lifecycle } = useDevice();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const [failure, setFailure] = useState<Reason | null>(null);

  const attempt = () =>
    refresh().then(
      () => setFailure(null),
      (error: unknown) => setFailure(reasonFor(error)),
    );
  const onTick = useEffectEvent(() => lifecycle.isInForeground() && attempt());

  useEffect(() => {
    if (!isFocused) return;
    void onTick();
    const timer = setInterval(() => onTick(), REFRESH_MS);
    return () => clearInterval(timer);
  }, [isFocused, isOffline, key]);

  return { failure, pull: useAction(attempt) };
}
