import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Icon, type IconName } from '@/components/base/Icon';
import { IconButton } from '@/components/base/IconButton';
import { Row } from '@/components/base/Row';
import { Tappable } from '@/components/base/Tappable';
import { space } from '@/theme';
import { inputOutline } from './TextBox';

interface PickerButtonProps {
  label: string;
  icon: IconName;
  /** What has been picked, in words. */
  text: string | undefined;
  /** Offered beside the button while nothing is picked. */
  shortcut?: ReactNode;
  onPress(): void;
  onClear?(): void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({ label, icon, text, shortcut, onPress, onClear }: PickerButtonProps) {
  const { t } = useTranslation();
  const value = text || t('common.choose');
  function open() {
    Keyboard.dismiss();
    onPress();
  }
  return (
    <Row wraps>
      <Tappable
        aria-label={t('common.labelled', { label, value })}
        onPress={open}
        style={[inputOutline, styles.button]}
      >
        <Icon name={icon} />
        <AppText color={text ? 'ink' : 'mutedInk'} style={styles.text}>
          {value}
        </AppText>
      </Tappable>
      {text
        ? onClear && (
            <IconButton
              icon="close"
              color="mutedInk"
              fill="page"
              label={t('common.clear', { label })}
              onPress={onClear}
            />
          )
        : shortcut}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minWidth: '48%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.s,
  },
  text: { flex: 1 },
});
