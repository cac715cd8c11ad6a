import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/base/Banner';
import { usePeople, useSubmission } from '@/hooks/queries';

/** What each reviewer who rejected a submission said. */
export function SentBack({ submissionId }: { submissionId: string }) {
  const { t } = useTranslation();
  const { nameOf } = usePeople();
  const history = useSubmission(submissionId)?.runs.flatMap((run) => run.history) ?? [];
  return history
    .filter(({ outcome }) => outcome === 'rejected')
    .map(({ decisionId, by, comment }) => (
      <Banner
        key={decisionId}
        tone="bad"
        icon="arrow-undo-outline"
        text={t('notices.rejected', { name: nameOf(by) })}
        detail={comment}
      />
    ));
}
