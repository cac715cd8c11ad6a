import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import app from '../app.config';

// This project only serves JavaScript. Native settings come from the root's development build.
const config: ExpoConfig = {
  ...app,
  platforms: ['android', 'ios', 'web'],
  icon: undefined,
  android: { package: app.android?.package },
  plugins: [],
};

export default config;
