import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/base/AppText';
import { IconButton } from '@/components/base/IconButton';
import { Panel } from '@/components/base/Panel';
import { Grow, Row } from '@/components/base/Row';
import { StatusChip, type StatusLook } from '@/components/base/StatusChip';
import { useServices } from '@/contexts/session';
import { useAction } from '@/hooks/useAction';
import { useSpelling } from '@/hooks/useSpelling';
import type { ListedRun } from '@/services/business/reports';

const LOOKS: Record<ListedRun['status'], StatusLook> = {
  unsent: { icon: 'time-outline', tone: 'caution' },
  queued: { icon: 'sync-outline', tone: 'accent' },
  ready: { icon: 'document-outline', tone: 'good' },
  sent: { icon: 'mail-outline', tone: 'good' },
  failed: { icon: 'alert-circle-outline', tone: 'bad' },
};

export function ReportRunRow({ run }: { run: ListedRun }) {
  const { t } = useTranslation();
  const spelling = useSpelling();
  const { reports } = useServices();
  const share = useAction(() => reports.shareRun(run));
  const facts = [
    `${spelling.day(run.rangeFrom)} – ${spelling.day(run.rangeTo)}`,
    run.delivery === 'schedule' && t('reports.scheduled'),
  ];

  return (
    <Panel>
      <Row>
        <Grow>
          <AppText kind="strong">{run.title}</AppText>
          <AppText kind="note">{facts.filter(Boolean).join(' · ')}</AppText>
        </Grow>
        {run.fileKey && (
          <IconButton
            icon="share-outline"
            label={t('submission.share')}
            disabled={share.isBusy}
            onPress={share.run}
          />
        )}
      </Row>
      <Row>
        <StatusChip
          {...LOOKS[run.status]}
          label={
            run.failure ? t(`reports.failures.${run.failure}`) : t(`reports.status.${run.status}`)
          }
        />
      </Row>
    </Panel>
  );
}
