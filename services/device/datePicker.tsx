import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ComponentType } from 'react';
import { Platform } from 'react-native';

export interface DatePickerProps {
  label: string;
  locale: string;
  mode: 'date' | 'datetime';
  value: Date;
  onChange(value: Date): void;
  onClose(): void;
}

/** Mounted for as long as the user is picking. */
export type DatePicker = ComponentType<DatePickerProps>;

// Android has a dialog for the day and another for the time, and none for both.
function AndroidDialogs({ mode, value, onChange, onClose }: DatePickerProps) {
  const open = useEffectEvent(() => {
    function finish(picked: Date) {
      onChange(picked);
      onClose();
    }
    function ask(part: 'date' | 'time', start: Date, next: (picked: Date) => void) {
      DateTimePickerAndroid.open({
        mode: part,
        value: start,
        onValueChange: (_event, picked) => next(picked),
        onDismiss: onClose,
      });
    }
    ask('date', value, mode === 'date' ? finish : (day) => ask('time', day, finish));
  });
  useEffect(() => open(), []);
  return null;
}

function InlineCalendar({ label, locale, mode, value, onChange, onClose }: DatePickerProps) {
  function pick(picked: Date) {
    onChange(picked);
    if (mode === 'date' && picked.getDate() !== value.getDate()) onClose();
  }
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="inline"
      locale={locale}
      mode={mode}
      value={value}
      onValueChange={(_event, picked) => pick(picked)}
    />
  );
}

export function SystemDatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? <AndroidDialogs {...props} /> : <InlineCalendar {...props} />;
}
