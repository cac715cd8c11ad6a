import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/base/CardList';
import { Heading } from '@/components/base/Heading';
import { NothingHere } from '@/components/base/NothingHere';
import { TabFrame, type TabProps } from '@/components/home/TabFrame';
import { Tiles } from '@/components/home/Tiles';
import { ExportGroup } from '@/components/reports/ExportGroup';
import { ReportRunRow } from '@/components/reports/ReportRunRow';
import { SyncBar } from '@/components/sync/SyncBar';
import { useGo } from '@/hooks/routes';
import { useReportRuns } from '@/hooks/useReportRuns';
import { useSyncNow } from '@/hooks/useSync';

export function ReportsTab({ app, layout }: TabProps) {
  const { t } = useTranslation();
  const go = useGo();
  const syncNow = useSyncNow();
  const runs = useReportRuns(app.id);
  return (
    <TabFrame app={app}>
      <CardList
        data={runs}
        renderItem={({ item }) => <ReportRunRow run={item} />}
        pull={syncNow}
        ListHeaderComponent={
          <>
            <SyncBar onlyTrouble />
            <Tiles
              items={app.reports}
              layout={layout}
              icon="newspaper-outline"
              verb={t('reports.generate')}
              titleOf={({ title }) => title}
              onPress={(template) => go.navigate('Report', { appId: app.id, template })}
            />
            <ExportGroup forms={app.forms} />
            <Heading>{t('reports.pastRuns')}</Heading>
          </>
        }
        ListEmptyComponent={
          <NothingHere
            icon="mail-outline"
            title={t('reports.empty')}
            hint={t(app.reports.length > 0 ? 'reports.emptyHint' : 'common.adminCanAdd')}
          />
        }
      />
    </TabFrame>
  );
}
