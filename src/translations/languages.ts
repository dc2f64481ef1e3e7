export const LANGUAGES = ['pl', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each name is in its own language, so that it can be found from the other one. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  pl: 'Polski',
  en: 'English',
};

export function getSupportedLanguage(languageCode: string): Language {
  return languageCode === 'pl' ? 'pl' : 'en';
}
