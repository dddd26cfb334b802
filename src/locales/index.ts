import { en } from './en';
import { es } from './es';
import { ko } from './ko';
import { pt } from './pt';
import { ru } from './ru';
import { tr } from './tr';
import { vi } from './vi';
import { zh } from './zh';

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
  zh: { translation: zh },
  ru: { translation: ru },
  es: { translation: es },
  pt: { translation: pt },
  tr: { translation: tr },
  ko: { translation: ko },
  vi: { translation: vi },
};
