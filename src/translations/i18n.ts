// Hermes has no Intl.PluralRules, and without it i18next selects the wrong Polish plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import en from './en.json';
import type { Language } from './languages';
import pl from './pl.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { en: { translation: en }, pl: { translation: pl } },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
