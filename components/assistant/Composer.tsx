import { limits } from '@waypost/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '@/components/base/Banner';
import { IconButton } from '@/components/base/IconButton';
import { Grow, Row } from '@/components/base/Row';
import { TextBox } from '@/components/ui/form/TextBox';
import { useServices } from '@/contexts/session';
import { useIsOffline } from '@/hooks/useSync';
import { sizes } from '@/theme';

export function Composer({ onAsk }: { onAsk(text: string): void }) {
  const { t } = useTranslation();
  const { assistant } = useServices();
  const isOffline = useIsOffline();
  const isStreaming = useStore(assistant.live, (reply) => reply.isStreaming);
  const [text, setText] = useState('');
  const isTooLong = text.length > limits.chatCharacters;

  function send() {
    onAsk(text);
    setText('');
  }

  return (
    <>
      {isOffline && (
        <Banner tone="caution" icon="cloud-offline-outline" text={t('assistant.offline')} />
      )}
      {isTooLong && (
        <Banner tone="bad" text={t('problems.too_long', { limit: limits.chatCharacters })} />
      )}
      <Row isTight style={styles.row}>
        <Grow>
          <TextBox
            multiline
            label={t('assistant.ask')}
            placeholder={t('assistant.ask')}
            readOnly={isOffline}
            aria-disabled={isOffline}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
        </Grow>
        {isStreaming ? (
          <IconButton
            icon="stop"
            color="onAccent"
            fill="ink"
            label={t('assistant.stop')}
            onPress={assistant.stop}
          />
        ) : (
          <IconButton
            icon="arrow-up"
            color="onAccent"
            fill="accent"
            label={t('common.send')}
            disabled={isOffline || isTooLong || !text.trim()}
            onPress={send}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: { maxHeight: 3 * sizes.target },
});
