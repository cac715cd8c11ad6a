import { parseTypedNumber } from '@waypost/domain/typedNumbers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Grow, Row } from '@/components/base/Row';
import { Tappable } from '@/components/base/Tappable';
import { TextBox } from '@/components/ui/form/TextBox';
import { useSpelling } from '@/hooks/useSpelling';
import { colors, radius } from '@/theme';
import type { AnswerInputProps } from './types';

export function NumberAnswer({ field, answer, onChange, onLeave }: AnswerInputProps) {
  const { t } = useTranslation();
  const decimalMark = useSpelling().number(1.1).charAt(1);
  const [lastTyped, setLastTyped] = useState('');
  const stored =
    typeof answer === 'number' ? String(answer).replace('.', decimalMark) : String(answer ?? '');
  // "1." and "1.50" stay as they are for as long as they mean the stored number.
  const typed = parseTypedNumber(lastTyped, decimalMark) === answer ? lastTyped : stored;

  function type(text: string) {
    setLastTyped(text);
    // Text that is not a number yet is kept as typed, and validation names it.
    onChange(parseTypedNumber(text, decimalMark) ?? text);
  }

  return (
    <Row isTight>
      <Grow>
        <TextBox
          label={field.label}
          value={typed}
          onChangeText={type}
          onBlur={onLeave}
          keyboardType="numeric"
        />
      </Grow>
      {/* The number pad on iOS has no minus key. */}
      {(field.min ?? -1) < 0 && (
        <Tappable
          aria-label={t('fill.changeSign')}
          onPress={() => type(typed.startsWith('-') ? typed.slice(1) : `-${typed}`)}
          style={styles.sign}
        >
          <AppText kind="title" color="accent">
            ±
          </AppText>
        </Tappable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
  },
});
