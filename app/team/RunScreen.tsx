import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { DecisionBar } from '@/components/approvals/DecisionBar';
import { RunProgress } from '@/components/approvals/RunProgress';
import { AbsentRecord } from '@/components/base/AbsentRecord';
import { Banner } from '@/components/base/Banner';
import { Fact } from '@/components/base/Fact';
import { LinkGroup } from '@/components/base/LinkGroup';
import { pageContent, ScreenFrame } from '@/components/base/ScreenFrame';
import { AnswerList } from '@/components/submissions/AnswerList';
import { SubmissionRow } from '@/components/submissions/SubmissionRow';
import { SyncBar } from '@/components/sync/SyncBar';
import { usePeople, useSubmission } from '@/hooks/queries';
import type { ScreenProps } from '@/hooks/routes';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useSpelling } from '@/hooks/useSpelling';

export function RunScreen({ route }: ScreenProps<'Run'>) {
  const { t } = useTranslation();
  const spelling = useSpelling();
  const { nameOf } = usePeople();
  const { id } = route.params;
  const approval = useLiveQuery({
    on: ['workflow_runs', 'outbox'],
    key: id,
    load: ({ approvals }) => approvals.find(id),
  });
  const detail = useSubmission(approval?.run.submissionId ?? null);
  if (!approval) return <AbsentRecord title={t('runs.one')} isLoading={approval === undefined} />;

  const { run, canDecide, unsentDecision } = approval;
  const started = [nameOf(run.starterId), spelling.instant(run.createdAt)];
  const footer = unsentDecision ? (
    <Banner
      tone="accent"
      icon="time-outline"
      text={t(`approvals.queued.${unsentDecision.decision}`)}
      detail={t('approvals.queuedHint')}
    />
  ) : (
    canDecide && <DecisionBar key={run.currentStepId} run={run} />
  );
  return (
    <ScreenFrame isFixed title={run.name} footer={footer}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={pageContent}>
        <SyncBar onlyTrouble />
        {detail ? (
          <SubmissionRow summary={detail} />
        ) : (
          <LinkGroup>
            <Fact label={t('runs.started')}>{started.filter(Boolean).join(' · ')}</Fact>
            {run.note ? <Fact label={t('tasks.fields.notes')}>{run.note}</Fact> : null}
          </LinkGroup>
        )}
        {/* Someone deciding needs the answers first. Anyone else has come for the outcome. */}
        {!canDecide && <RunProgress run={run} />}
        {detail && <AnswerList detail={detail} />}
        {canDecide && <RunProgress run={run} />}
      </ScrollView>
    </ScreenFrame>
  );
}
