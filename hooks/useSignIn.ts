import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/contexts/session';
import { meansOffline, reasonFor } from '@/services/failure';
import { useAction } from './useAction';
import { useIsConnected } from './useIsConnected';

export function useSignIn(lastOrg: string) {
  const { t } = useTranslation();
  const session = useSession();
  const isConnected = useIsConnected();
  const [org, setOrg] = useState(lastOrg);
  const [error, setError] = useState<string>();
  const offlineText = t(lastOrg ? 'signIn.offlineAgain' : 'signIn.offline');

  function explain(cause: unknown) {
    const reason = reasonFor(cause);
    setError(meansOffline(reason) ? offlineText : t(`reasons.${reason.code}`));
  }

  const signIn = useAction(async () => {
    setError(org.trim() ? undefined : t('signIn.orgNeeded'));
    if (org.trim()) await session.signIn(org);
  }, explain);

  return { org, setOrg, signIn, error: error ?? (isConnected ? undefined : offlineText) };
}
