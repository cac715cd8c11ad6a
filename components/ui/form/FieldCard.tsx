import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { Panel } from '@/components/base/Panel';
import { Row } from '@/components/base/Row';
import { colors, sizes, space } from '@/theme';

const BORDER = 2;

interface FieldCardProps {
  label: string;
  hint?: string;
  error?: string;
  isRequired?: boolean;
  children: ReactNode;
  ref?: Ref<View>;
}

export function FieldCard({ label, hint, error, isRequired, children, ref }: FieldCardProps) {
  const { t } = useTranslation();
  return (
    <Panel ref={ref} style={[styles.card, error ? styles.invalid : null]}>
      <Row>
        <AppText kind="label" color="mutedInk" style={styles.text}>
          {label}
        </AppText>
        {isRequired && <AppText kind="note">{t('common.required')}</AppText>}
      </Row>
      {children}
      {error && (
        <Row isTight accessible role="alert" aria-live="polite">
          <Icon name="alert-circle" color="bad" size={sizes.smallIcon} />
          <AppText kind="label" color="bad" style={styles.text}>
            {error}
          </AppText>
        </Row>
      )}
      {hint ? <AppText kind="note">{hint}</AppText> : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.l - BORDER, borderWidth: BORDER, borderColor: colors.card },
  invalid: { borderColor: colors.bad },
  text: { flex: 1 },
});
