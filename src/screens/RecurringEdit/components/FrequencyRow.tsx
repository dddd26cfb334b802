import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, OptionSheet } from '@/components';
import type { Frequency } from '@/core/query/recurring';

const FREQUENCIES: Frequency[] = ['daily', 'weekly', 'biweekly', 'monthly'];

interface FrequencyRowProps {
  value: Frequency;
  onChange: (frequency: Frequency) => void;
}

export function FrequencyRow({ value, onChange }: FrequencyRowProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        chevron
        leading={<IconBadge icon={Repeat} size={32} />}
        title={t(`recurring.frequency.${value}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('recurring.details.howOften')}
        options={FREQUENCIES.map((frequency) => ({
          value: frequency,
          label: t(`recurring.frequency.${frequency}`),
        }))}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
