import type { Choices } from '@waypost/domain/preferences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApprovalsButton } from '@/components/approvals/ApprovalsButton';
import { Button, ButtonRow, type ButtonProps } from '@/components/base/Button';
import { IconButton } from '@/components/base/IconButton';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { useGo } from '@/hooks/routes';
import type { LocalApp } from '@/services/database/repositories/apps';

export interface TabProps {
  app: LocalApp;
  layout: Choices['layout'];
}

interface TabFrameProps {
  app: LocalApp;
  /** The tab's own button, beside Scan. */
  action?: ButtonProps;
  children: ReactNode;
}

/** What every tab of App Home has: the app's title, and the scan button. */
export function TabFrame({ app, action, children }: TabFrameProps) {
  const { t } = useTranslation();
  const go = useGo();
  const actions = (
    <>
      <ApprovalsButton />
      <IconButton
        icon="options-outline"
        label={t('arrange.title')}
        onPress={() => go.navigate('Arrange', { appId: app.id })}
      />
    </>
  );
  const footer = (
    <ButtonRow>
      {action && <Button grows look="quiet" {...action} />}
      <Button
        grows
        icon="scan-outline"
        label={t('scanner.scan')}
        onPress={() => go.navigate('Scanner')}
      />
    </ButtonRow>
  );
  return (
    <ScreenFrame
      isFixed
      isAboveTabs
      title={app.name}
      actions={actions}
      footer={footer}
      onBack={() => go.popTo('AppList')}
    >
      {children}
    </ScreenFrame>
  );
}
