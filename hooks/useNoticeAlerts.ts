import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useServices } from '@/contexts/session';
import { takeNewNotices, targetOf, type Target } from '@/services/business/notices';
import { useGo } from './routes';

export function useOpenTarget(): (target: Target | undefined) => void {
  const go = useGo();
  return (target) =>
    target && go.push(target.entity === 'task' ? 'Task' : 'Run', { id: target.entityId });
}

/** Shows each new notice once, and opens the record behind a tapped notice or reminder. */
export function useNoticeAlerts(): void {
  const { t } = useTranslation();
  const services = useServices();
  const { db, device } = services;
  const go = useGo();
  const openTarget = useOpenTarget();

  const onTap = useEffectEvent((id: string) => openTarget(targetOf(id)));
  const announce = useEffectEvent(async () => {
    const notices = device.lifecycle.isInForeground()
      ? await takeNewNotices(services, t).catch(() => [])
      : [];
    const [notice] = notices;
    if (!notice) return;
    const toast =
      notices.length === 1
        ? { text1: notice.subject, text2: notice.text, onPress: () => openTarget(notice) }
        : {
            text1: t('notices.several', { count: notices.length }),
            onPress: () => go.push('Notices'),
          };
    Toast.show({ type: 'info', visibilityTime: 6000, ...toast });
  });

  useEffect(() => {
    void announce();
    const subscriptions = [
      db.onChange(['notices'], () => announce()),
      device.lifecycle.onChange(() => announce()),
      device.notifications.onTap((id) => onTap(id)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [db, device]);
}
