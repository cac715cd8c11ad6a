import { readCode } from '@waypost/domain/codes';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { useDevice, useServices } from '@/contexts/session';
import { useGo } from './routes';
import { useShowFailure } from './useAction';

const useWaitingLink = create<{ url: string | null }>(() => ({ url: null }));

/** Opens the form that a scanned code or a link names. Resolves with why not, if it cannot. */
export function useOpenCode(): (text: string) => Promise<string | undefined> {
  const { t } = useTranslation();
  const { apps } = useServices();
  const go = useGo();
  return async (text) => {
    const code = readCode(text);
    if (!code) return t('scanner.unreadable');
    if (!(await apps.canOpen(code))) return t('scanner.notOurs');
    go.push('Form', code);
    return undefined;
  };
}

/** Listens from start-up on, so that a link which comes before sign-in waits for it. */
export function useLinkListener(): void {
  const { system } = useDevice();
  // The way back from the sign-in page is a link too, and names no form.
  useEffect(
    () => system.onLink((url) => /[?&]f=/.test(url) && useWaitingLink.setState({ url })),
    [system],
  );
}

export function useLinkOpener(): void {
  const { sync } = useServices();
  const openCode = useOpenCode();
  const showFailure = useShowFailure();
  const url = useWaitingLink((state) => state.url);

  async function open(link: string) {
    if (!(await openCode(link))) return;
    // Straight after the first sign-in, the form has yet to arrive.
    await sync.runNow();
    const problem = await openCode(link);
    if (problem) Toast.show({ type: 'error', text1: problem });
  }

  const onLink = useEffectEvent((link: string) => open(link).catch(showFailure));
  useEffect(() => {
    if (!url) return;
    useWaitingLink.setState({ url: null });
    void onLink(url);
  }, [url]);
}
