import type { TFunction } from 'i18next';
import type { WidgetFigures } from '@/services/business/dashboards';

export function widgetTitle(t: TFunction, { widget, form }: WidgetFigures): string {
  const subject =
    form?.fields.find(({ key }) => key === widget.fieldKey)?.label ?? form?.title ?? widget.formId;
  return (
    widget.title ?? t('common.labelled', { label: t(`dashboards.${widget.agg}`), value: subject })
  );
}
