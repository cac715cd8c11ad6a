import type { Day } from '@waypost/domain/days';
import { isDay } from '@waypost/domain/primitives';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/base/Button';
import { useDevice } from '@/contexts/session';
import { useSpelling } from '@/hooks/useSpelling';
import { dateOfDay, dayOfDate } from '@/utils/localDays';
import { PickerButton } from './PickerButton';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

interface InputProps<Value> {
  label: string;
  value: Value | undefined;
  shortcut?: ReactNode;
  onChange(value: Value): void;
  onClear?(): void;
}

interface PickedDateProps extends InputProps<Date> {
  mode: 'date' | 'datetime';
  text: string | undefined;
}

function PickedDate({ mode, value, onChange, ...button }: PickedDateProps) {
  const { t, i18n } = useTranslation();
  const { DatePicker, system } = useDevice();
  // What the open picker shows. Null while it is closed.
  const [shown, setShown] = useState<Date | null>(null);

  function toggle() {
    const start = mode === 'date' ? system.now() : Math.ceil(system.now() / HOUR_MS) * HOUR_MS;
    setShown(shown ? null : (value ?? new Date(start)));
  }

  function pick(date: Date) {
    setShown(date);
    onChange(date);
  }

  function accept(date: Date) {
    onChange(date);
    setShown(null);
  }

  return (
    <>
      <PickerButton {...button} icon="calendar-outline" onPress={toggle} />
      {shown && (
        <>
          <DatePicker
            label={button.label}
            locale={i18n.language}
            mode={mode}
            value={shown}
            onChange={pick}
            onClose={() => setShown(null)}
          />
          <Button look="quiet" label={t('common.done')} onPress={() => accept(shown)} />
        </>
      )}
    </>
  );
}

export function DayInput({ value, onChange, ...rest }: InputProps<Day>) {
  const spelling = useSpelling();
  return (
    <PickedDate
      {...rest}
      mode="date"
      text={value && spelling.answer(value, 'date')}
      value={isDay(value) ? dateOfDay(value) : undefined}
      onChange={(date) => onChange(dayOfDate(date))}
    />
  );
}

export function InstantInput({ value, onChange, ...rest }: InputProps<string>) {
  const spelling = useSpelling();
  const toTheMinute = (date: Date) =>
    new Date(Math.floor(date.getTime() / MINUTE_MS) * MINUTE_MS).toISOString();
  return (
    <PickedDate
      {...rest}
      mode="datetime"
      text={value && spelling.instant(value)}
      value={value ? new Date(value) : undefined}
      onChange={(date) => onChange(toTheMinute(date))}
    />
  );
}
