import type { Tab } from '@waypost/domain/apps';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Heading } from '@/components/base/Heading';
import { IconButton } from '@/components/base/IconButton';
import { LinkGroup, LinkRow } from '@/components/base/LinkGroup';
import { Row } from '@/components/base/Row';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { Segments } from '@/components/ui/form/Segments';
import { useServices } from '@/contexts/session';
import type { ScreenProps } from '@/hooks/routes';
import { useAction } from '@/hooks/useAction';
import { useArrangement } from '@/hooks/useArrangement';
import { TAB_ICONS } from './tabIcons';

const LAYOUTS = ['list', 'grid'] as const;

export function ArrangeScreen({ route }: ScreenProps<'Arrange'>) {
  const { t } = useTranslation();
  const { appId } = route.params;
  const { tabs = [], layout = 'list' } = useArrangement(appId) ?? {};
  const change = useAction(useServices().preferences.change);
  const layouts = LAYOUTS.map((value) => ({ value, label: t(`arrange.${value}`) }));

  // Buttons, not dragging, so that it works in gloves and with a screen reader.
  async function move(tab: Tab, to: number) {
    await change.run(appId, {
      tabOrder: tabs.filter((other) => other !== tab).toSpliced(to, 0, tab),
    });
    AccessibilityInfo.announceForAccessibility(
      t('arrange.moved', { name: t(`tabs.${tab}`), place: to + 1 }),
    );
  }

  function renderTab(tab: Tab, index: number) {
    const name = t(`tabs.${tab}`);
    const arrows = (
      <Row isTight>
        <IconButton
          icon="arrow-up"
          fill="page"
          label={t('arrange.up', { name })}
          disabled={index === 0}
          onPress={() => move(tab, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          fill="page"
          label={t('arrange.down', { name })}
          disabled={index === tabs.length - 1}
          onPress={() => move(tab, index + 1)}
        />
      </Row>
    );
    return <LinkRow key={tab} icon={`${TAB_ICONS[tab]}-outline`} title={name} end={arrows} />;
  }

  return (
    <ScreenFrame title={t('arrange.title')}>
      <Heading>{t('arrange.layout')}</Heading>
      <Segments
        label={t('arrange.layout')}
        options={layouts}
        value={layout}
        onChange={(chosen) => change.run(appId, { layout: chosen })}
      />
      <LinkGroup title={t('arrange.sections')}>{tabs.map(renderTab)}</LinkGroup>
    </ScreenFrame>
  );
}
