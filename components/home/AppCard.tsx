import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/base/AppText';
import { Emblem } from '@/components/base/Emblem';
import { Icon, iconNamed } from '@/components/base/Icon';
import { TappablePanel } from '@/components/base/Panel';
import { Grow, Row } from '@/components/base/Row';
import { StatusChip } from '@/components/base/StatusChip';
import { useGo } from '@/hooks/routes';
import type { AppSummary } from '@/services/business/apps';

export function AppCard({ summary: { app, unsynced, drafts } }: { summary: AppSummary }) {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <TappablePanel onPress={() => go.navigate('AppHome', { appId: app.id })}>
      <Row>
        <Emblem icon={iconNamed(app.icon)} />
        <Grow>
          <AppText kind="strong">{app.name}</AppText>
          {app.withdrawn && <AppText kind="note">{t('apps.withdrawn')}</AppText>}
          <Row wraps>
            {unsynced + drafts === 0 && <AppText kind="note">{t('apps.nothingWaiting')}</AppText>}
            {unsynced > 0 && (
              <StatusChip
                icon="time-outline"
                tone="caution"
                label={t('apps.unsynced', { count: unsynced })}
              />
            )}
            {drafts > 0 && (
              <StatusChip
                icon="create-outline"
                tone="plain"
                label={t('apps.drafts', { count: drafts })}
              />
            )}
          </Row>
        </Grow>
        <Icon name="chevron-forward" color="outline" />
      </Row>
    </TappablePanel>
  );
}
