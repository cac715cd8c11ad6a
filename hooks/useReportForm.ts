import { dayIn, lastDays, type DayRange } from '@waypost/domain/days';
import type { ReportTemplate } from '@waypost/domain/reports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useServices } from '@/contexts/session';
import { confirm } from './confirm';
import { useGo } from './routes';
import { useAction } from './useAction';
import { useNow } from './useNow';
import { useReportLanguage } from './useSpelling';

export const REPORT_PRESETS = [1, 7, 30];

export function useReportForm(appId: string, template: ReportTemplate) {
  const { t } = useTranslation();
  const { reports } = useServices();
  const { org } = useAccount();
  const language = useReportLanguage();
  const go = useGo();
  const today = dayIn(org.timeZone, useNow());
  const [range, setRange] = useState(() => lastDays(7, today));
  const order = { appId, template, range };

  const send = useAction(async () => {
    const question = {
      title: t('reports.sendTitle'),
      lines: [template.recipients.join(', ')],
      action: t('common.send'),
    };
    if (!(await confirm(question))) return;
    await reports.send(order);
    go.goBack();
  });

  return {
    range,
    isBackwards: range.from > range.to,
    preset:
      REPORT_PRESETS.find(
        (days) => range.to === today && range.from === lastDays(days, today).from,
      ) ?? 0,
    choosePreset: (days: number) => setRange(lastDays(days, today)),
    changeRange: (changes: Partial<DayRange>) => setRange({ ...range, ...changes }),
    generate: useAction(() => reports.generate(order, language)),
    send,
  };
}
