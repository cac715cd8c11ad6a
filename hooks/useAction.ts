import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useDevice } from '@/contexts/session';
import { reasonFor } from '@/services/failure';

export function useShowFailure(): (error: unknown) => void {
  const { t } = useTranslation();
  const { crashReports } = useDevice();
  return (error) => {
    const { code } = reasonFor(error);
    if (code === 'unexpected') crashReports.report(error);
    Toast.show({ type: 'error', text1: t(`reasons.${code}`), visibilityTime: 7000 });
  };
}

/** Runs something the user asked for: once however fast they tap, and with any failure shown. */
export function useAction<Input extends unknown[]>(
  action: (...input: Input) => Promise<unknown>,
  onFailure?: (error: unknown) => void,
) {
  const showFailure = useShowFailure();
  const [isBusy, setIsBusy] = useState(false);
  const isLocked = useRef(false);

  async function run(...input: Input): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsBusy(true);
    await action(...input).catch(onFailure ?? showFailure);
    isLocked.current = false;
    setIsBusy(false);
  }

  return { run, isBusy };
}
