import { dirname, join } from 'node:path';

export const ROOT_DIR = dirname(__dirname);

/** What dev runs keep between starts. It is not in git. */
export const DATA_DIR = join(__dirname, '.data');

export const EXPO_CLI = join(ROOT_DIR, 'node_modules/expo/bin/cli');
