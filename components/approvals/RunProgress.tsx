import type { HistoryEntry, Step, WorkflowRun } from '@waypost/domain/workflows';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Banner } from '@/components/base/Banner';
import { Icon, type IconName } from '@/components/base/Icon';
import { Panel } from '@/components/base/Panel';
import { Grow, Row } from '@/components/base/Row';
import { usePeople } from '@/hooks/queries';
import { useSpelling } from '@/hooks/useSpelling';
import { space, type ColorName } from '@/theme';
import { RunChip } from './RunChip';

type StepState = HistoryEntry['outcome'] | 'current' | 'ahead';

const LOOKS: Record<StepState, { name: IconName; color: ColorName }> = {
  approved: { name: 'checkmark-circle', color: 'good' },
  done: { name: 'checkmark-circle', color: 'good' },
  rejected: { name: 'close-circle', color: 'bad' },
  failed: { name: 'alert-circle', color: 'bad' },
  not_met: { name: 'remove-circle', color: 'mutedInk' },
  current: { name: 'hourglass-outline', color: 'caution' },
  ahead: { name: 'ellipse-outline', color: 'outline' },
};

function stepTitle(t: TFunction, { kind, config }: Step): string {
  if (kind === 'approval') return config.title ?? t('runs.steps.approval');
  if (kind === 'set_field') return t('runs.steps.set_field', { label: config.label ?? config.key });
  return t(`runs.steps.${kind}`);
}

/** A run's history and, while it is going, the steps still ahead. */
export function RunProgress({ run }: { run: WorkflowRun }) {
  const { t } = useTranslation();
  const spelling = useSpelling();
  const { nameOf } = usePeople();

  function renderStep(step: Step) {
    const entry = run.history.find(({ stepId }) => stepId === step.id);
    if (!entry && !run.currentStepId) return null;
    const state = entry?.outcome ?? (step.id === run.currentStepId ? 'current' : 'ahead');
    const isOwn = entry?.by && entry.by === run.starterId;
    const facts = [
      t(`runs.outcomes.${state}`),
      entry && nameOf(entry.by),
      isOwn && t('runs.ownWork'),
      entry && spelling.instant(entry.at),
    ];
    return (
      <Row key={step.id} style={styles.step}>
        <Icon {...LOOKS[state]} />
        <Grow>
          <AppText kind="label">{stepTitle(t, step)}</AppText>
          <AppText kind="note">{facts.filter(Boolean).join(' · ')}</AppText>
          {entry?.comment ? <AppText>{entry.comment}</AppText> : null}
          {entry && step.kind === 'notify' && <AppText>{step.config.message}</AppText>}
        </Grow>
      </Row>
    );
  }

  return (
    <Panel style={styles.panel}>
      <Row wraps>
        <AppText kind="strong">{run.name}</AppText>
        <RunChip status={run.status} />
      </Row>
      {run.steps.map(renderStep)}
      {run.failure && <Banner tone="bad" text={t(`runs.failures.${run.failure}`)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.m },
  step: { alignItems: 'flex-start' },
});
