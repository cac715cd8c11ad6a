import type { AppDef } from '@waypost/domain/apps';
import type { Dashboard } from '@waypost/domain/dashboards';
import { useServices } from '@/contexts/session';
import type { Period } from '@/services/business/dashboards';
import { useLiveQuery } from './useLiveQuery';
import { useRefreshing } from './useRefreshing';

export function useDashboard(app: AppDef, dashboard: Dashboard, period: Period) {
  const { dashboards, sync } = useServices();
  const key = [dashboard.id, app.version, period].join(' ');
  const { failure, pull } = useRefreshing(key, () => {
    // Brings a changed dashboard, and the user's own work from their other phone.
    void sync.run();
    return dashboards.refresh(dashboard.id, period);
  });
  const figures = useLiveQuery({
    on: ['settings', 'submissions', 'queued'],
    key,
    load: () => dashboards.figures(app, dashboard, period),
  });
  // The user's own share is shown alone only once the rest has failed to come.
  return { figures: figures?.updatedAt || failure ? figures : undefined, failure, pull };
}
