import type { Dashboard } from '@waypost/domain/dashboards';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/base/Banner';
import { CardList } from '@/components/base/CardList';
import { Heading } from '@/components/base/Heading';
import { NothingHere } from '@/components/base/NothingHere';
import { ChartCard } from '@/components/dashboards/ChartCard';
import { KeyFigures } from '@/components/dashboards/KeyFigures';
import { TabFrame, type TabProps } from '@/components/home/TabFrame';
import { LastUpdated } from '@/components/sync/LastUpdated';
import { Segments } from '@/components/ui/form/Segments';
import { useDashboard } from '@/hooks/useDashboard';
import type { Period } from '@/services/business/dashboards';

const PERIODS: Period[] = [7, 30, 90, 'all'];

export function DashboardsTab({ app }: TabProps) {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState('');
  const dashboard = app.dashboards.find(({ id }) => id === chosenId) ?? app.dashboards[0];
  const options = app.dashboards.map(({ id, title = id }) => ({ value: id, label: title }));

  return (
    <TabFrame app={app}>
      {dashboard ? (
        <Board app={app} dashboard={dashboard}>
          {options.length > 1 ? (
            <Segments
              label={t('tabs.dashboards')}
              options={options}
              value={dashboard.id}
              onChange={setChosenId}
            />
          ) : (
            dashboard.title && <Heading>{dashboard.title}</Heading>
          )}
        </Board>
      ) : (
        <NothingHere
          icon="stats-chart-outline"
          title={t('dashboards.empty')}
          hint={t('common.adminCanAdd')}
        />
      )}
    </TabFrame>
  );
}

interface BoardProps extends Pick<TabProps, 'app'> {
  dashboard: Dashboard;
  children: ReactNode;
}

function Board({ app, dashboard, children }: BoardProps) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period>(30);
  const { figures, failure, pull } = useDashboard(app, dashboard, period);
  const periods = PERIODS.map((value) => ({
    value,
    label: value === 'all' ? t('dashboards.all') : t('common.days', { count: value }),
  }));

  return (
    <CardList
      data={figures?.widgets.filter(({ widget }) => widget.type !== 'kpi')}
      renderItem={({ item }) => <ChartCard figures={item} />}
      pull={pull}
      ListHeaderComponent={
        <>
          {children}
          <Segments
            label={t('reports.range')}
            options={periods}
            value={period}
            onChange={setPeriod}
          />
          <KeyFigures
            widgets={figures?.widgets.filter(({ widget }) => widget.type === 'kpi') ?? []}
          />
          {figures?.updatedAt && <LastUpdated at={figures.updatedAt} failure={failure} />}
          {figures?.updatedAt === null && (
            <Banner tone="caution" icon="cloud-offline-outline" text={t('dashboards.onlyYours')} />
          )}
        </>
      }
    />
  );
}
