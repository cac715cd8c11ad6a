import type { SubmissionStatus } from '@waypost/domain/submissions';
import type { Review } from '@waypost/domain/workflows';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/base/Row';
import { StatusChip, type StatusLook } from '@/components/base/StatusChip';
import type { SubmissionSummary } from '@/services/business/submissions';

const DELIVERY: Record<SubmissionStatus, StatusLook> = {
  draft: { icon: 'create-outline', tone: 'plain' },
  queued: { icon: 'time-outline', tone: 'caution' },
  syncing: { icon: 'sync-outline', tone: 'accent' },
  synced: { icon: 'cloud-done-outline', tone: 'good' },
  rejected: { icon: 'alert-circle-outline', tone: 'bad' },
};

const REVIEW: Record<Review, StatusLook> = {
  waiting: { icon: 'hourglass-outline', tone: 'caution' },
  approved: { icon: 'checkmark-circle-outline', tone: 'good' },
  rejected: { icon: 'arrow-undo-outline', tone: 'bad' },
};

/** Delivery and review are separate matters, so each has its own chip. */
export function SubmissionChips({
  summary: { submission, review },
}: {
  summary: SubmissionSummary;
}) {
  const { t } = useTranslation();
  return (
    <Row wraps>
      <StatusChip
        {...DELIVERY[submission.status]}
        label={t(`submission.status.${submission.status}`)}
      />
      {review && <StatusChip {...REVIEW[review]} label={t(`report.${review}`)} />}
      {submission.replacedById && (
        <StatusChip icon="swap-horizontal-outline" tone="plain" label={t('submission.replaced')} />
      )}
    </Row>
  );
}
