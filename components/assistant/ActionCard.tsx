import type { ChatMessage } from '@waypost/domain/assistant';
import type { WorkflowRun } from '@waypost/domain/workflows';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RunChip } from '@/components/approvals/RunChip';
import { AppText } from '@/components/base/AppText';
import { Button, ButtonRow } from '@/components/base/Button';
import { Panel } from '@/components/base/Panel';
import { Row } from '@/components/base/Row';
import { useServices } from '@/contexts/session';
import { useApp } from '@/hooks/queries';
import { useGo } from '@/hooks/routes';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/hooks/useSync';
import { colors } from '@/theme';

interface ActionCardProps {
  appId: string;
  message: ChatMessage;
  run: WorkflowRun | undefined;
}

export function ActionCard({ appId, message, run }: ActionCardProps) {
  const { t } = useTranslation();
  const { assistant } = useServices();
  const go = useGo();
  const isOffline = useIsOffline();
  const confirm = useAction(() => assistant.confirm(message));
  const dismiss = useAction(() => assistant.dismiss(appId, message));

  const app = useApp(appId);
  const action = app?.agents
    .find(({ id }) => id === message.agentId)
    ?.actions.find(({ name }) => name === message.actionName);
  const workflow =
    run?.name ??
    app?.workflows.find(({ id }) => id === action?.workflowId)?.name ??
    message.actionName;
  const state = message.actionState ?? 'proposed';

  return (
    <Panel style={[styles.card, state === 'proposed' && styles.asking]}>
      <Row wraps>
        <AppText kind="strong">{workflow}</AppText>
        {run && <RunChip status={run.status} />}
      </Row>
      <AppText>{message.text}</AppText>
      <AppText kind="note">{t(`assistant.action.${state}`)}</AppText>
      {state === 'proposed' && (
        <ButtonRow>
          <Button
            grows
            look="quiet"
            label={t('assistant.dismiss')}
            disabled={confirm.isBusy}
            onPress={dismiss.run}
          />
          <Button
            grows
            label={t('assistant.confirm')}
            disabled={isOffline}
            isBusy={confirm.isBusy}
            onPress={confirm.run}
          />
        </ButtonRow>
      )}
      {run && (
        <Button
          look="quiet"
          label={t('assistant.seeRun')}
          onPress={() => go.navigate('Run', { id: run.id })}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, borderColor: colors.line },
  asking: { borderColor: colors.accent },
});
