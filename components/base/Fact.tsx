import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { AppText } from './AppText';

/** A read-only row of a `LinkGroup`: a small label above its value. */
export function Fact({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.fact}>
      <AppText kind="note">{label}</AppText>
      {typeof children === 'string' ? <AppText selectable>{children}</AppText> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { gap: space.xs, paddingHorizontal: space.l, paddingVertical: space.m },
});
