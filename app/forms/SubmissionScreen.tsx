import { useTranslation } from 'react-i18next';
import { RunProgress } from '@/components/approvals/RunProgress';
import { AbsentRecord } from '@/components/base/AbsentRecord';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { IconButton } from '@/components/base/IconButton';
import { LinkGroup, LinkRow } from '@/components/base/LinkGroup';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { AnswerList } from '@/components/submissions/AnswerList';
import { SentBack } from '@/components/submissions/SentBack';
import { SubmissionHeader } from '@/components/submissions/SubmissionHeader';
import { useSubmissionActions } from '@/hooks/forms/useSubmissionActions';
import { useSubmission } from '@/hooks/queries';
import { useGo, type ScreenProps } from '@/hooks/routes';
import type { SubmissionDetail } from '@/services/business/submissions';

export function SubmissionScreen({ route }: ScreenProps<'Submission'>) {
  const { t } = useTranslation();
  const detail = useSubmission(route.params.id);
  if (!detail) {
    return <AbsentRecord title={t('queue.kinds.submission')} isLoading={detail === undefined} />;
  }
  return <Submission detail={detail} />;
}

function Submission({ detail }: { detail: SubmissionDetail }) {
  const { t } = useTranslation();
  const go = useGo();
  const { canReopen, canDelete, reopen, share, remove } = useSubmissionActions(detail);
  const { id, error, replacesId, replacedById } = detail.submission;

  const actions = (
    <>
      <IconButton
        icon="share-outline"
        label={t('submission.share')}
        disabled={share.isBusy}
        onPress={share.run}
      />
      {canDelete && (
        <IconButton
          icon="trash-outline"
          color="bad"
          label={t('common.delete')}
          onPress={remove.run}
        />
      )}
    </>
  );
  const footer = canReopen && (
    <Button
      icon="create-outline"
      label={t(error ? 'submission.reopen' : 'submission.correct')}
      isBusy={reopen.isBusy}
      onPress={reopen.run}
    />
  );
  return (
    <ScreenFrame title={detail.title} actions={actions} footer={footer}>
      {error && (
        <Banner
          tone="bad"
          text={t(`reasons.${error.code}`)}
          detail={error.code === 'invalid_answers' ? error.message : undefined}
        />
      )}
      <SentBack submissionId={id} />
      <SubmissionHeader summary={detail} />
      <LinkGroup>
        {replacedById && (
          <LinkRow
            icon="arrow-redo-outline"
            title={t('submission.seeNewer')}
            onPress={() => go.push('Submission', { id: replacedById })}
          />
        )}
        {replacesId && (
          <LinkRow
            icon="arrow-undo-outline"
            title={t('submission.seeFirst')}
            onPress={() => go.push('Submission', { id: replacesId })}
          />
        )}
      </LinkGroup>
      {detail.runs.map((run) => (
        <RunProgress key={run.id} run={run} />
      ))}
      <AnswerList detail={detail} />
    </ScreenFrame>
  );
}
