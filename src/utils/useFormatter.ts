import { useTranslation } from 'react-i18next';
import { getCountry } from 'react-native-localize';
import { type Formatter, getFormatter } from './formatter';

const deviceRegion = getCountry();

/** Returns the formatter for the app's language in the device's region. */
export function useFormatter(): Formatter {
  const { i18n } = useTranslation();
  return getFormatter(`${i18n.language}-${deviceRegion}`);
}
