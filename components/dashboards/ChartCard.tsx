import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart, LineChart } from 'react-native-chart-kit/v2';
import { AppText } from '@/components/base/AppText';
import { Panel } from '@/components/base/Panel';
import { useChartPoints } from '@/hooks/useChartPoints';
import { useSpelling } from '@/hooks/useSpelling';
import type { WidgetFigures } from '@/services/business/dashboards';
import { colors, fonts, textStyles } from '@/theme';
import { NamedBar, shortened } from './NamedBar';
import { widgetTitle } from './widgetTitle';

const CHART_HEIGHT = 200;
const BAR_HEIGHT = 44;
const MOST_DOTS = 31;
const MOST_LETTERS = 16;

const theme = {
  background: colors.card,
  plotBackground: colors.card,
  grid: colors.line,
  axis: colors.line,
  text: colors.ink,
  mutedText: colors.mutedInk,
  series: [colors.accent],
  typography: { fontFamily: fonts.regular, axisLabelSize: textStyles.tag.fontSize },
};

export function ChartCard({ figures }: { figures: WidgetFigures }) {
  const { t } = useTranslation();
  const spelling = useSpelling();
  const [width, setWidth] = useState(0);
  const { points, isTimeline } = useChartPoints(figures);
  const title = widgetTitle(t, figures);

  const readings = points.flatMap(({ label, value }) =>
    value === null ? [] : `${label} ${spelling.figure(value)}`,
  );
  const accessibilityLabel = `${title}: ${readings.slice(-MOST_DOTS).join(', ')}`;
  const shared = {
    xKey: 'label',
    yKey: 'value',
    width,
    theme,
    legend: false,
    formatYLabel: spelling.figure,
    accessibilityLabel,
  } as const;

  function renderChart() {
    if (figures.widget.type === 'line') {
      return (
        <LineChart
          {...shared}
          data={points}
          height={CHART_HEIGHT}
          connectNulls
          showHorizontalGridLines
          showDots={readings.length <= MOST_DOTS}
          labelStrategy="skip"
          formatXLabel={(label) => shortened(String(label), MOST_LETTERS)}
        />
      );
    }
    if (isTimeline) return <BarChart {...shared} data={points} height={CHART_HEIGHT} />;
    return (
      <BarChart
        {...shared}
        data={points.map(({ value }, index) => ({ value, label: String(index) }))}
        height={BAR_HEIGHT * (points.length + 1)}
        orientation="horizontal"
        barWidthRatio={0.34}
        showXAxisLabels={false}
        showYAxisLabels={false}
        showHorizontalGridLines={false}
        formatXLabel={() => ''}
        formatYLabel={() => ''}
        renderBar={({ bar }) => (
          <NamedBar
            box={bar}
            name={points[bar.dataIndex]?.label ?? ''}
            figure={spelling.figure(bar.value)}
            chartWidth={width}
          />
        )}
      />
    );
  }

  return (
    <Panel>
      <AppText role="heading" kind="strong">
        {title}
      </AppText>
      {points.length === 0 && <AppText color="mutedInk">{t('dashboards.nothing')}</AppText>}
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && points.length > 0 && renderChart()}
      </View>
    </Panel>
  );
}
