import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Banner } from '@/components/base/Banner';
import { NothingHere } from '@/components/base/NothingHere';
import { pageContent } from '@/components/base/ScreenFrame';
import { TabFrame, type TabProps } from '@/components/home/TabFrame';
import { Tiles } from '@/components/home/Tiles';
import { useGo } from '@/hooks/routes';
import { useIsOffline } from '@/hooks/useSync';

export function AssistantTab({ app, layout }: TabProps) {
  const { t } = useTranslation();
  const go = useGo();
  const isOffline = useIsOffline();
  return (
    <TabFrame app={app}>
      <ScrollView contentContainerStyle={pageContent}>
        {isOffline && (
          <Banner
            tone="caution"
            icon="cloud-offline-outline"
            text={t('assistant.offline')}
            detail={t('assistant.offlineHint')}
          />
        )}
        <Tiles
          items={app.agents}
          layout={layout}
          icon="sparkles-outline"
          verb={t('common.open')}
          titleOf={({ name }) => name}
          onPress={(agent) => go.navigate('Chat', { appId: app.id, agent })}
        />
        {app.agents.length === 0 && (
          <NothingHere
            icon="sparkles-outline"
            title={t('assistant.none')}
            hint={t('common.adminCanAdd')}
          />
        )}
      </ScrollView>
    </TabFrame>
  );
}
