import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { seriesOf } from '@/services/business/chartSeries';
import type { WidgetFigures } from '@/services/business/dashboards';

const DAYS_A_YEAR = 365;

/** A chart's points, labelled in the user's language. */
export function useChartPoints({ widget, form, groups }: WidgetFigures) {
  const { t, i18n } = useTranslation();
  const locale = i18n.language;

  return useMemo(() => {
    const { points, isTimeline } = seriesOf(widget, groups);
    const field = form?.fields.find(({ key }) => key === widget.groupBy);
    const year = points.length > DAYS_A_YEAR ? 'numeric' : undefined;
    const days = new Intl.DateTimeFormat(locale, {
      year,
      month: 'short',
      day: 'numeric',
      timeZone: 'UTC',
    });

    function labelOf(key: string | null): string {
      if (key === null) return t('dashboards.other');
      if (key === '') return t('dashboards.blank');
      if (field?.type === 'checkbox' && !field.options) {
        return t(key === 'true' ? 'report.yes' : 'report.no');
      }
      return isTimeline ? days.format(new Date(key)) : key;
    }

    return { isTimeline, points: points.map(({ key, value }) => ({ label: labelOf(key), value })) };
  }, [form, groups, locale, t, widget]);
}
