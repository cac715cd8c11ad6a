import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Icon, type IconName } from '@/components/base/Icon';
import { Row } from '@/components/base/Row';
import { Tappable } from '@/components/base/Tappable';
import type { Mark, Tool } from '@/services/business/marks';
import { colors, markColors, radius, sizes, space } from '@/theme';

const TOOLS: [Tool, IconName][] = [
  ['pen', 'brush-outline'],
  ['arrow', 'arrow-forward-outline'],
  ['rectangle', 'square-outline'],
  ['text', 'text-outline'],
];
const COLOR_NAMES = ['red', 'yellow', 'blue', 'white'] as const;

export type Brush = Pick<Mark, 'tool' | 'color'>;

interface MarkupToolsProps {
  brush: Brush;
  onChange(brush: Brush): void;
}

export function MarkupTools({ brush, onChange }: MarkupToolsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Row isTight role="radiogroup" aria-label={t('annotate.color')}>
        {COLOR_NAMES.map((name) => {
          const color = markColors[name];
          return (
            <Tappable
              key={name}
              role="radio"
              aria-label={t(`annotate.colors.${name}`)}
              aria-checked={color === brush.color}
              onPress={() => onChange({ ...brush, color })}
              style={styles.option}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {color === brush.color && <Icon name="checkmark" color="night" />}
              </View>
            </Tappable>
          );
        })}
      </Row>
      <Row isTight role="radiogroup" aria-label={t('annotate.tool')}>
        {TOOLS.map(([tool, icon]) => (
          <Tappable
            key={tool}
            role="radio"
            aria-checked={tool === brush.tool}
            onPress={() => onChange({ ...brush, tool })}
            style={[styles.option, styles.tool, tool === brush.tool && styles.chosen]}
          >
            <Icon name={icon} color="onAccent" />
            <AppText kind="tag" color="onAccent" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`annotate.tools.${tool}`)}
            </AppText>
          </Tappable>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: sizes.largeIcon,
    height: sizes.largeIcon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  tool: {
    paddingVertical: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.nightCard,
  },
  chosen: { backgroundColor: colors.accent },
});
