import type { DatePickerProps } from '@/services/device/datePicker';
import { dateOfDay, dayOfDate } from '@/utils/localDays';

export function DateField({ label, mode, value, onChange }: DatePickerProps) {
  const isDay = mode === 'date';
  const day = dayOfDate(value);
  return (
    <input
      aria-label={label}
      type={isDay ? 'date' : 'datetime-local'}
      defaultValue={isDay ? day : `${day}T${value.toTimeString().slice(0, 5)}`}
      onChange={({ target }) =>
        target.value && onChange(isDay ? dateOfDay(target.value) : new Date(target.value))
      }
      style={{ padding: 12, font: '17px system-ui' }}
    />
  );
}
