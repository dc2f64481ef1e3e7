// Hermes has no Intl.PluralRules, and without it i18next selects the wrong Polish plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import enCore from './en.json';
import enChat from './en/chat.json';
import enReviews from './en/reviews.json';
import enTools from './en/tools.json';
import type { Language } from './languages';
import plCore from './pl.json';
import plChat from './pl/chat.json';
import plReviews from './pl/reviews.json';
import plTools from './pl/tools.json';

const en = { ...enCore, ...enChat, ...enReviews, ...enTools };
const pl = { ...plCore, ...plChat, ...plReviews, ...plTools };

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
