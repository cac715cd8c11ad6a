import { figureOf } from '@waypost/domain/dashboards';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Panel } from '@/components/base/Panel';
import { useSpelling } from '@/hooks/useSpelling';
import type { WidgetFigures } from '@/services/business/dashboards';
import { colors, space } from '@/theme';
import { widgetTitle } from './widgetTitle';

export function KeyFigures({ widgets }: { widgets: WidgetFigures[] }) {
  const { t } = useTranslation();
  const spelling = useSpelling();
  if (widgets.length === 0) return null;
  return (
    <Panel style={styles.card}>
      {widgets.map((figures, index) => {
        const figure = figureOf(figures.widget.agg, figures.groups[0]);
        const label = widgetTitle(t, figures);
        const value = figure === null ? '—' : spelling.figure(figure);
        return (
          <View
            key={index}
            accessible
            role="group"
            aria-label={t('common.labelled', { label, value })}
            style={styles.tile}
          >
            <AppText kind="label" color="mutedOnNight">
              {label}
            </AppText>
            <AppText kind="figure" color="onAccent" maxFontSizeMultiplier={1.4}>
              {value}
            </AppText>
          </View>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.l,
    padding: space.xl,
    backgroundColor: colors.figures,
  },
  tile: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});
