import { waitingStep } from '@waypost/domain/workflows';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/base/AppText';
import { TappablePanel } from '@/components/base/Panel';
import { Row } from '@/components/base/Row';
import { StatusChip } from '@/components/base/StatusChip';
import { useGo } from '@/hooks/routes';
import { useSpelling } from '@/hooks/useSpelling';
import type { Approval } from '@/services/business/approvals';

interface ApprovalRowProps {
  approval: Approval;
  starterName: string;
}

export function ApprovalRow({ approval: { run, unsentDecision }, starterName }: ApprovalRowProps) {
  const { t } = useTranslation();
  const spelling = useSpelling();
  const go = useGo();
  const facts = [starterName, spelling.instant(run.createdAt)];
  return (
    <TappablePanel onPress={() => go.navigate('Run', { id: run.id })}>
      <AppText kind="strong" numberOfLines={2}>
        {[run.note, run.name].filter(Boolean).join(' · ')}
      </AppText>
      <AppText kind="note">{facts.filter(Boolean).join(' · ')}</AppText>
      <Row>
        {unsentDecision ? (
          <StatusChip
            icon="time-outline"
            tone="plain"
            label={t(`approvals.queued.${unsentDecision.decision}`)}
          />
        ) : (
          <StatusChip
            icon="hourglass-outline"
            tone="caution"
            label={waitingStep(run)?.config.title ?? t('runs.steps.approval')}
          />
        )}
      </Row>
    </TappablePanel>
  );
}
