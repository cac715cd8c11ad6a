import type { AppDef } from '@waypost/domain/apps';
import {
  dashboardDataSchema,
  mergeGroups,
  type Dashboard,
  type Group,
  type Widget,
} from '@waypost/domain/dashboards';
import { lastDays, type DayRange } from '@waypost/domain/days';
import type { FormDef } from '@waypost/domain/forms';
import { accountOf, todayInOrg, type Core } from '../core';
import type { Repositories } from '../database/repositories';
import { currentForm } from './apps';

/** How many days back a dashboard looks. */
export type Period = 7 | 30 | 90 | 'all';

export interface WidgetFigures {
  widget: Widget;
  form: FormDef | undefined;
  groups: Group[];
}

export interface Figures {
  widgets: WidgetFigures[];
  /** How recent everyone else's share is. Null when the figures are only this user's own. */
  updatedAt: string | null;
}

/**
 * The server sums everyone else's submissions and the phone adds its user's own, queued or synced.
 * So each counts exactly once, at every moment of its sync.
 */
export function createDashboards(core: Core) {
  const { db, api, userId } = core;

  async function daysOf(period: Period): Promise<Partial<DayRange>> {
    return period === 'all' ? {} : lastDays(period, await todayInOrg(core));
  }

  /** Offline and with no sums from the server, the crew's synced work can take their place. */
  async function wholePeriodHeldAsOf(
    repositories: Repositories,
    period: Period,
  ): Promise<string | null> {
    const { org } = await accountOf(repositories, userId);
    if (!core.status.getState().failure || period === 'all' || period > org.historyDays) {
      return null;
    }
    return (await repositories.settings.get('pulledAt')) ?? null;
  }

  return {
    async refresh(dashboardId: string, period: Period): Promise<void> {
      const days = await daysOf(period);
      const others = await api.call(
        {
          method: 'GET',
          path: `/dashboards/${dashboardId}/data`,
          query: { ...days, exclude: 'mine' },
        },
        dashboardDataSchema,
      );
      await db.write(({ settings }) =>
        settings.set(`dashboard ${dashboardId} ${period}`, { ...others, from: days.from }),
      );
    },

    async figures(
      app: Pick<AppDef, 'id' | 'version'>,
      dashboard: Dashboard,
      period: Period,
    ): Promise<Figures> {
      const { from, to } = await daysOf(period);
      return db.read(async (repositories) => {
        const cached = await repositories.settings.get(`dashboard ${dashboard.id} ${period}`);
        // Another version of the app may have had other widgets in these places.
        const others = cached?.appVersion === app.version ? cached : undefined;
        const heldAsOf = others ? null : await wholePeriodHeldAsOf(repositories, period);
        const onPhone = {
          appId: app.id,
          userId: heldAsOf ? undefined : userId,
          days: { from: others?.from ?? from, to },
        };

        const widgets: WidgetFigures[] = [];
        for (const [index, widget] of dashboard.widgets.entries()) {
          const groups = mergeGroups([
            ...(others?.widgets[index]?.groups ?? []),
            ...(await repositories.submissions.totals(onPhone, widget)),
          ]);
          widgets.push({ widget, groups, form: await currentForm(repositories, widget.formId) });
        }
        return { widgets, updatedAt: others?.updatedAt ?? heldAsOf };
      });
    },
  };
}
