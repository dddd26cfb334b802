import { LANGUAGE_NAMES, LANGUAGES } from '@/locales';
import { TextBadge } from './TextBadge';

/** Every language under its own name, for an `OptionSheet`. */
export const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({
  value: language,
  label: LANGUAGE_NAMES[language],
  leading: <TextBadge text={language.toUpperCase()} />,
}));
