import { useTranslation } from 'react-i18next';
import { Button } from '@/components/base/Button';
import { DayInput } from '@/components/ui/form/DateInput';
import { useServices } from '@/contexts/session';
import { dayOfDate } from '@/utils/localDays';
import type { AnswerInputProps } from './types';

export function DateAnswer({ field, answer, onChange }: AnswerInputProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const day = typeof answer === 'string' ? answer : undefined;
  const today = (
    <Button
      look="quiet"
      label={t('fill.today')}
      onPress={() => onChange(dayOfDate(new Date(clock.now())))}
    />
  );
  return (
    <DayInput
      label={field.label}
      value={day}
      onChange={onChange}
      onClear={() => onChange(undefined)}
      shortcut={today}
    />
  );
}
