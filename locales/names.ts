import type { Language } from '@waypost/domain/preferences';

/** Each in its own language, so that someone can find theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
};
