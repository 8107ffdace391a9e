import { updatePreferences } from '../hooks/usePreferences';
import { i18n } from './i18n';
import { en } from './locales/en';
import { ko } from './locales/ko';

function flattenMessages(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(resources: object) {
  return Object.fromEntries(
    flattenMessages(resources).map(([key, message]) => [key, new Set(message.match(/{{\w+}}/g))]),
  );
}

test('Korean has every English key, with the same placeholders', () => {
  expect(getPlaceholdersByKey(ko)).toEqual(getPlaceholdersByKey(en));
});

test('no message is empty', () => {
  expect(flattenMessages({ en, ko }).filter(([, message]) => message.trim() === '')).toEqual([]);
});

test('the language preference selects the translations', () => {
  updatePreferences({ language: 'ko' });

  expect(i18n.t('tabs.markets')).toBe('마켓');
});
