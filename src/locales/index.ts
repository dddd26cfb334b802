import { en } from './en';

export const LANGUAGES = ['en', 'zh', 'ru', 'es', 'pt', 'tr', 'ko', 'vi'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language, as a language picker shows it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  zh: '中文',
  ru: 'Русский',
  es: 'Español',
  pt: 'Português',
  tr: 'Türkçe',
  ko: '한국어',
  vi: 'Tiếng Việt',
};

export const resources = {
  en: { translation: en },
};
