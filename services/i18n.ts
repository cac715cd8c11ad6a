// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { languageSchema, type Language } from '@waypost/domain/preferences';
import { createInstance, type i18n } from 'i18next';
import { en } from '@/locales/en';
import { es } from '@/locales/es';
import { fr } from '@/locales/fr';
import type { System } from './device/system';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/**
 * Keeps the phone's region where it has one for the language, so that dates and numbers suit it.
 */
export function localeFor(chosen: Language | null, phoneLocales: string[]): string {
  const wanted: string[] = chosen ? [chosen] : languageSchema.options;
  return (
    phoneLocales.find((locale) => wanted.includes(locale.split('-')[0] ?? '')) ?? chosen ?? 'en'
  );
}

export function createI18n(system: System): i18n {
  const instance = createInstance();
  void instance.init({
    lng: localeFor(null, system.locales()),
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es }, fr: { translation: fr } },
    initAsync: false,
    // Nothing here is put into markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
