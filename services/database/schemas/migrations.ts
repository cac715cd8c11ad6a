import { firstRelease } from './001-first-release';

/** A released migration is never edited: add the next one. `user_version` counts those applied. */
export const migrations = [firstRelease];
