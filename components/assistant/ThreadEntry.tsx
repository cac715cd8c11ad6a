import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/base/AppText';
import { Banner } from '@/components/base/Banner';
import { useServices } from '@/contexts/session';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/hooks/useSync';
import type { ThreadItem } from '@/services/business/assistant';
import type { OpenQuestion } from '@/services/database/repositories/chat';
import { colors, radius, space } from '@/theme';
import { ActionCard } from './ActionCard';

export function ThreadEntry({ appId, item }: { appId: string; item: ThreadItem }) {
  if (item.role === 'open') return <OpenExchange question={item} />;
  if (item.role === 'action') return <ActionCard appId={appId} message={item} run={item.run} />;
  return item.role === 'user' ? <UserBubble text={item.text} /> : <AgentText text={item.text} />;
}

function UserBubble({ text }: { text: string }) {
  return (
    <View style={styles.bubble}>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

function AgentText({ text }: { text: string }) {
  return text ? <AppText selectable>{text}</AppText> : null;
}

/** A question whose reply is arriving, or broke off. Only this part redraws as tokens come. */
function OpenExchange({ question }: { question: OpenQuestion }) {
  const { t } = useTranslation();
  const { assistant } = useServices();
  const isOffline = useIsOffline();
  const retry = useAction(() => assistant.retry(question));
  const live = useStore(assistant.live, (reply) =>
    reply.questionId === question.id ? reply : null,
  );

  const hasBrokenOff = !live || live.hasFailed;
  const action = isOffline ? undefined : { label: t('common.retry'), onPress: retry.run };
  return (
    <View style={styles.exchange}>
      <UserBubble text={question.text} />
      <AgentText text={live?.text || question.partialReply} />
      {!hasBrokenOff && !live.text && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.accent}
          style={styles.thinking}
        />
      )}
      {hasBrokenOff && (
        <Banner
          tone="caution"
          text={t(`reasons.${question.reason?.code ?? 'interrupted'}`)}
          action={action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.bubble,
  },
  exchange: { gap: space.m },
  thinking: { alignSelf: 'flex-start' },
});
