import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ConfirmDialog } from '@/components/base/ConfirmDialog';
import { CrashBoundary } from '@/components/base/CrashBoundary';
import { Toasts } from '@/components/base/Toasts';
import { ServicesContext, SessionContext, useSession } from '@/contexts/session';
import { useLinkListener } from '@/hooks/useLinks';
import type { Session } from '@/services/session';
import { fontFiles } from '@/theme/fontFiles';
import { CrashScreen } from './CrashScreen';
import { MainNavigator } from './MainNavigator';
import { SignInScreen } from './SignInScreen';

export function App({ session }: { session: Session }) {
  return (
    <SessionContext value={session}>
      <I18nextProvider i18n={session.i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar style="dark" />
              <CrashBoundary
                onCrash={session.device.crashReports.report}
                fallback={(error, retry) => <CrashScreen error={error} onRetry={retry} />}
              >
                <CurrentPhase />
              </CrashBoundary>
              <ConfirmDialog />
              <Toasts />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </SessionContext>
  );
}

function CurrentPhase() {
  const session = useSession();
  const state = useStore(session.store);
  const [hasFonts, fontError] = useFonts(fontFiles);
  const isReady = state.phase !== 'starting' && (hasFonts || fontError !== null);

  useLinkListener();
  useEffect(() => void session.restore(), [session]);
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  if (state.phase === 'broken') {
    return <CrashScreen error={state.error} onRetry={session.restore} />;
  }
  if (state.phase === 'signedOut') {
    return <SignInScreen lastOrg={state.lastOrg} wasEnded={state.wasEnded} />;
  }
  return (
    <ServicesContext value={state.services}>
      <MainNavigator />
    </ServicesContext>
  );
}
