import { en } from '@/locales/en';
import { es } from '@/locales/es';
import { fr } from '@/locales/fr';
import { localeFor } from '@/services/i18n';

function placeholdersIn(strings) {
  // A singular may spell its count out.
  return JSON.stringify(
    strings,
    (key, value) =>
      typeof value === 'string'
        ? !key.endsWith('_one') && String(value.match(/\{\{\w+/g)?.sort())
        : value,
    1,
  );
}

test.each([
  ['Spanish', es],
  ['French', fr],
])('%s fills in the same values as English', (_name, strings) => {
  expect(JSON.parse(placeholdersIn(strings))).toEqual(JSON.parse(placeholdersIn(en)));
});

test.each([
  [null, ['de-DE', 'fr-CA'], 'fr-CA'],
  [null, ['de-DE'], 'en'],
  ['es', ['en-US', 'es-MX'], 'es-MX'],
  ['fr', ['en-US'], 'fr'],
])('choosing %s on a phone with %j gives %s', (chosen, phoneLocales, locale) => {
  expect(localeFor(chosen, phoneLocales)).toBe(locale);
});
