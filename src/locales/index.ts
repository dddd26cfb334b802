import en from './en/messages.json';
import es from './es/messages.json';
import ko from './ko/messages.json';
import pt from './pt/messages.json';
import ru from './ru/messages.json';
import tr from './tr/messages.json';
import vi from './vi/messages.json';
import zh from './zh/messages.json';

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
