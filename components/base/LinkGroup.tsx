import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { cardSurface, colors, sizes, space, type ColorName } from '@/theme';
import { AppText } from './AppText';
import { Heading } from './Heading';
import { Icon, type IconName } from './Icon';
import { Grow, Row } from './Row';
import { Tappable } from './Tappable';

export function LinkGroup({ title, children }: { title?: string; children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <>
      {title && <Heading>{title}</Heading>}
      <View style={cardSurface}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </View>
    </>
  );
}

interface LinkRowProps {
  icon?: IconName;
  title: string;
  note?: string;
  color?: ColorName;
  /** In place of the chevron. */
  end?: ReactNode;
  onPress?(): unknown;
}

export function LinkRow({ icon, title, note, color, end, onPress }: LinkRowProps) {
  const content = (
    <Row style={styles.row}>
      {icon && <Icon name={icon} color={color} />}
      <Grow>
        <AppText kind="strong" color={color}>
          {title}
        </AppText>
        {note ? <AppText kind="note">{note}</AppText> : null}
      </Grow>
      {end ?? (onPress && <Icon name="chevron-forward" color="outline" />)}
    </Row>
  );
  return onPress ? <Tappable onPress={onPress}>{content}</Tappable> : content;
}

interface SwitchRowProps extends Pick<LinkRowProps, 'icon' | 'title' | 'note'> {
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, disabled, onChange, ...row }: SwitchRowProps) {
  const trackColor = { true: colors.accent, false: colors.outline };
  return (
    <LinkRow
      {...row}
      end={
        <Switch
          aria-label={row.title}
          value={isOn}
          disabled={disabled}
          onValueChange={onChange}
          hitSlop={space.m}
          trackColor={trackColor}
          thumbColor={colors.card}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target + space.m, paddingHorizontal: space.l, paddingVertical: space.s },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.line },
});
