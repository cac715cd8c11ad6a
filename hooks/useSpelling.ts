import { spellingFor, type Spelling } from '@waypost/domain/answerText';
import { useTranslation } from 'react-i18next';
import type { ReportLanguage } from '@/services/business/phoneReport';

// Shared, because building formatters is slow and every row of a list needs them.
const byLocale = new Map<string, Spelling>();

function spellingOf(locale: string, yes: string, no: string): Spelling {
  const spelling = byLocale.get(locale) ?? spellingFor({ locale, yes, no });
  byLocale.set(locale, spelling);
  return spelling;
}

export function useSpelling(): Spelling {
  const { t, i18n } = useTranslation();
  return spellingOf(i18n.language, t('report.yes'), t('report.no'));
}

export function useReportLanguage(): ReportLanguage {
  const { t, i18n } = useTranslation();
  return { locale: i18n.language, words: t('report', { returnObjects: true }) };
}
