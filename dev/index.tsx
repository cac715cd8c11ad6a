import Constants from 'expo-constants';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { launch } from '@/app/launch';
import { createPhone } from '@/services/device/phone';
import { browserStandIns } from './browser/standIns';

// The dev server runs beside Metro, so it is on whichever host served this bundle.
const port = process.env.EXPO_PUBLIC_DEV_SERVER_PORT;

if (Platform.OS !== 'web') {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  launch(createPhone({ apiUrl: `http://${hostname}:${port}` }));
} else if (window.opener && location.search.includes('state=')) {
  // This is the sign-in popup coming back. It must leave the database to the first tab.
  maybeCompleteAuthSession();
} else {
  const apiUrl = port ? `http://${location.hostname}:${port}` : location.origin;
  launch({ ...createPhone({ apiUrl }), ...browserStandIns(apiUrl) });
}
