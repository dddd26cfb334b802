import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCountry } from 'react-native-localize';
import { OptionSheet, SelectField, TextBadge } from '@/components';
import { COUNTRY_CODES, getCountryName } from '@/core/countries';

interface CountryFieldProps {
  value: string;
  error?: string;
  onChange: (countryCode: string) => void;
}

/** Sorts by name, with the device's region first. */
function createOptions(language: string) {
  const { compare } = new Intl.Collator(language);
  const deviceRegion = getCountry();
  return COUNTRY_CODES.map((countryCode) => ({
    value: countryCode,
    label: getCountryName(countryCode, language),
    leading: <TextBadge text={countryCode} />,
  })).sort(
    (first, second) =>
      Number(second.value === deviceRegion) - Number(first.value === deviceRegion) ||
      compare(first.label, second.label),
  );
}

export function CountryField({ value, error, onChange }: CountryFieldProps) {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = useMemo(() => createOptions(i18n.language), [i18n.language]);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <SelectField
        label={t('auth.signUpForm.country')}
        placeholder={t('auth.signUpForm.countryPlaceholder')}
        value={selectedOption?.label}
        leading={selectedOption?.leading}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('auth.signUpForm.country')}
        searchPlaceholder={t('auth.signUpForm.countrySearch')}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
