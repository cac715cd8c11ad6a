import { useState } from 'react';
import { Composer } from '@/components/assistant/Composer';
import { Suggestions } from '@/components/assistant/Suggestions';
import { ThreadEntry } from '@/components/assistant/ThreadEntry';
import { CardList } from '@/components/base/CardList';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { useServices } from '@/contexts/session';
import type { ScreenProps } from '@/hooks/routes';
import { useAction } from '@/hooks/useAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';

const PAGE_MESSAGES = 50;

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { appId, agent } = route.params;
  const { assistant } = useServices();
  const [limit, setLimit] = useState(PAGE_MESSAGES);
  const ask = useAction((text: string) => assistant.ask(agent.id, text));
  const thread = useLiveQuery({
    on: ['chat_messages', 'open_questions', 'workflow_runs', 'queued'],
    key: [agent.id, limit],
    load: () => assistant.thread(agent.id, limit),
  });

  return (
    <ScreenFrame isFixed title={agent.name} footer={<Composer onAsk={ask.run} />}>
      {thread?.length === 0 ? (
        <Suggestions agent={agent} onAsk={ask.run} />
      ) : (
        <CardList
          inverted
          data={thread}
          renderItem={({ item }) => <ThreadEntry appId={appId} item={item} />}
          onEndReached={() => thread && thread.length >= limit && setLimit(limit + PAGE_MESSAGES)}
        />
      )}
    </ScreenFrame>
  );
}
