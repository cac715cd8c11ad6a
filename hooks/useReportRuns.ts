import { useEffect } from 'react';
import { useServices } from '@/contexts/session';
import { useLiveQuery } from './useLiveQuery';

const WATCH_MS = 3000;

/** An app's past reports. While the server is still at work on one, this keeps asking after it. */
export function useReportRuns(appId: string) {
  const { sync } = useServices();
  const runs = useLiveQuery({
    on: ['report_runs', 'outbox'],
    key: appId,
    load: ({ reports }) => reports.runs(appId),
  });
  const isWaiting = runs?.some(({ status }) => status === 'queued');
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(sync.run, WATCH_MS);
    return () => clearInterval(timer);
  }, [isWaiting, sync]);
  return runs;
}
