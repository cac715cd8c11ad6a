import { useStore } from 'zustand';
import { useServices } from '@/contexts/session';
import { meansOffline } from '@/services/failure';
import { syncStateOf, totalOf } from '@/services/sync/status';
import { useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';

export function useSyncStatus() {
  const { status } = useServices();
  const failure = useStore(status, (state) => state.failure);
  const hasFinished = useStore(status, (state) => state.hasFinished);
  const counts = useLiveQuery({
    on: ['outbox'],
    load: ({ db }) => db.read(({ outbox }) => outbox.counts()),
  });
  const queue = totalOf(counts ?? []);
  return {
    ...queue,
    failure,
    state: syncStateOf({ failure, hasFinished: hasFinished && counts !== undefined }, queue),
  };
}

export function useIsOffline(): boolean {
  return useStore(useServices().status, ({ failure }) => meansOffline(failure));
}

export function useSyncNow() {
  return useAction(useServices().sync.runNow);
}
