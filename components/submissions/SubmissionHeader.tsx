import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/base/AppText';
import { Panel } from '@/components/base/Panel';
import { useSpelling } from '@/hooks/useSpelling';
import type { SubmissionSummary } from '@/services/business/submissions';
import { SubmissionChips } from './SubmissionChips';

export function SubmissionHeader({ summary }: { summary: SubmissionSummary }) {
  const { t } = useTranslation();
  const spelling = useSpelling();
  const { submission, formTitle, authorName } = summary;
  const receipt = submission.syncedAt
    ? t('submission.received', { time: spelling.instant(submission.syncedAt) })
    : t('submission.notReceived');
  return (
    <Panel>
      <AppText kind="strong">{formTitle}</AppText>
      <AppText kind="note">{`${authorName} · ${spelling.instant(submission.updatedAt)}\n${receipt}`}</AppText>
      <SubmissionChips summary={summary} />
    </Panel>
  );
}
