import { limits } from '@waypost/domain/limits';
import { waitingStep, type WorkflowRun } from '@waypost/domain/workflows';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/base/AppText';
import { Banner } from '@/components/base/Banner';
import { Button, ButtonRow } from '@/components/base/Button';
import { TextBox } from '@/components/ui/form/TextBox';
import { useDecision } from '@/hooks/tasks/useDecision';

export function DecisionBar({ run }: { run: WorkflowRun }) {
  const { t } = useTranslation();
  const { comment, setComment, needsComment, decide } = useDecision(run);
  return (
    <>
      <AppText kind="strong">{waitingStep(run)?.config.title ?? run.name}</AppText>
      {needsComment && <Banner tone="bad" text={t('approvals.commentNeeded')} />}
      <TextBox
        label={t('approvals.comment')}
        placeholder={t('approvals.comment')}
        maxLength={limits.noteCharacters}
        value={comment}
        onChangeText={setComment}
      />
      <ButtonRow>
        <Button
          grows
          look="danger"
          icon="close"
          label={t('approvals.reject')}
          onPress={() => decide.run('reject')}
        />
        <Button
          grows
          icon="checkmark"
          label={t('approvals.approve')}
          onPress={() => decide.run('approve')}
        />
      </ButtonRow>
    </>
  );
}
