import { readdirSync, readFileSync } from 'node:fs';

import { selectLanguage } from '../src/locales';
import en from '../src/locales/en.json';
import es from '../src/locales/es.json';

function listEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(tree) {
  return listEntries(tree).map(([key]) => key);
}

it('has the same keys in both languages', () => {
  expect(listKeys(es)).toEqual(listKeys(en));
});

it('has the same placeholders in both languages', () => {
  const listPlaceholders = (tree) =>
    listEntries(tree).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]);

  expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
});

it('defines every literal key that the source uses', () => {
  const definedKeys = new Set(listKeys(en).map((key) => key.replace(/_(zero|one|other)$/, '')));
  const keyPattern = new RegExp(`(?<=')(${Object.keys(en).join('|')})\\.[\\w.]+(?=')`, 'g');

  const usedKeys = readdirSync('src', { recursive: true })
    .filter((path) => path.endsWith('.js'))
    .flatMap((path) => readFileSync(`src/${path}`, 'utf8').match(keyPattern) ?? []);

  expect(usedKeys).toContain('auth.signIn');
  expect(usedKeys.filter((key) => !definedKeys.has(key))).toEqual([]);
});

it.each([
  [['ca', 'en'], 'es'],
  [['ro', 'es'], 'es'],
  [['fr'], 'en'],
])('maps the phone languages %j to %s', (languageCodes, expectedLanguage) => {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));

  expect(selectLanguage(locales)).toBe(expectedLanguage);
});
