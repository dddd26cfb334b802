import { useTranslation } from 'react-i18next';
import { OptionSheet, type SheetControlProps } from '@/components';
import type { Frequency } from '@/core/query/recurring';

const FREQUENCIES: Frequency[] = ['daily', 'weekly', 'biweekly', 'monthly'];

interface FrequencySheetProps extends SheetControlProps {
  value: Frequency;
  onSelect: (frequency: Frequency) => void;
}

export function FrequencySheet(props: FrequencySheetProps) {
  const { t } = useTranslation();

  return (
    <OptionSheet
      title={t('recurring.details.howOften')}
      options={FREQUENCIES.map((frequency) => ({
        value: frequency,
        label: t(`recurring.frequency.${frequency}`),
      }))}
      {...props}
    />
  );
}
