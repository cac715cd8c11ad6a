import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/base/Banner';
import { InstantInput } from '@/components/ui/form/DateInput';
import { FieldCard } from '@/components/ui/form/FieldCard';
import { useDevice } from '@/contexts/session';
import { useNow } from '@/hooks/useNow';
import { usePermission } from '@/hooks/usePermission';

interface ReminderFieldProps {
  value: string | null;
  error?: string;
  onChange(remindAt: string | null): void;
}

export function ReminderField({ value, error, onChange }: ReminderFieldProps) {
  const { t } = useTranslation();
  const label = t('tasks.fields.remindAt');
  const hasPassed = Date.parse(value ?? '') < useNow();
  return (
    <FieldCard
      label={label}
      error={error}
      hint={hasPassed && !error ? t('tasks.reminderOver') : undefined}
    >
      <InstantInput
        label={label}
        value={value ?? undefined}
        onChange={onChange}
        onClear={() => onChange(null)}
      />
      {value && <PhoneSettingsWarning />}
    </FieldCard>
  );
}

/** Asks to notify, and says so when the phone's settings would silence or delay the reminder. */
function PhoneSettingsWarning() {
  const { t } = useTranslation();
  const { notifications, system } = useDevice();
  const ask = useCallback(
    () => notifications.askPermission(t('tasks.reminders')),
    [notifications, t],
  );
  const isAllowed = usePermission(notifications.isAllowed, ask);
  const label = t('common.openSettings');

  if (isAllowed === false) {
    return (
      <Banner
        tone="caution"
        icon="notifications-off-outline"
        text={t('tasks.notificationsOff')}
        action={{ label, onPress: system.openSettings }}
      />
    );
  }
  const { openAlarmSettings } = notifications;
  return (
    openAlarmSettings && (
      <Banner
        tone="accent"
        icon="alarm-outline"
        text={t('tasks.exactAlarms')}
        action={{ label, onPress: openAlarmSettings }}
      />
    )
  );
}
