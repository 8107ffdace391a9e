import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { usePreferences } from '../hooks/usePreferences';
import { en } from './locales/en';
import { ko } from './locales/ko';
import type { Language } from './types';

/** Returns the preferred language; `system` resolves to the device's, or English if unsupported. */
export function getLanguage(): Language {
  const { language } = usePreferences.getState();
  if (language !== 'system') return language;
  return getLocales()[0]?.languageCode === 'ko' ? 'ko' : 'en';
}

/** Returns the displayed language and re-renders the caller when it changes. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === 'ko' ? 'ko' : 'en';
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules, so i18next selects `_one` for a count of 1 in every language.
// Korean therefore defines both `_one` and `_other`.
void i18n.use(initReactI18next).init({
  resources: { en, ko },
  lng: getLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Switches the displayed language if the preference or the device's language has changed. */
export function syncLanguage(): void {
  const language = getLanguage();
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

usePreferences.subscribe(syncLanguage);
