import { formIdsInScope, type Agent } from '@waypost/domain/assistant';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@/components/base/Button';
import { NothingHere } from '@/components/base/NothingHere';
import { pageContent } from '@/components/base/ScreenFrame';
import { useIsOffline } from '@/hooks/useSync';

interface SuggestionsProps {
  agent: Agent;
  onAsk(text: string): void;
}

/**
 * What an empty thread shows: the admin's own questions, or ones that fit what the agent can see.
 */
export function Suggestions({ agent, onAsk }: SuggestionsProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const questions = agent.suggestions ?? [
    ...(formIdsInScope(agent).length > 0
      ? [t('assistant.suggestCount'), t('assistant.suggestLatest')]
      : []),
    ...(agent.dataScopes.includes('tasks') ? [t('assistant.suggestTasks')] : []),
  ];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={pageContent}>
      <NothingHere
        icon="sparkles-outline"
        title={t('assistant.emptyTitle')}
        hint={t('assistant.emptyHint')}
      />
      {questions.map((question) => (
        <Button
          key={question}
          look="quiet"
          label={question}
          disabled={isOffline}
          onPress={() => onAsk(question)}
        />
      ))}
    </ScrollView>
  );
}
