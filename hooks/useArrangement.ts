import { useAccount } from '@/contexts/session';
import { tabsFor } from '@/services/business/preferences';
import { useApp, useChoices } from './queries';

/** An app as this user has laid it out. */
export function useArrangement(appId: string) {
  const { user } = useAccount();
  const app = useApp(appId);
  const choices = useChoices(appId);
  return (
    app && choices && { app, layout: choices.layout, tabs: tabsFor(app, user, choices.tabOrder) }
  );
}
