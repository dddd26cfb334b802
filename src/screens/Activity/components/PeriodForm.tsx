import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, type ButtonProps, Chips, Text } from '@/components';
import { getServerNow } from '@/core/serverClock';
import { useFormatter } from '@/utils';
import {
  findPreset,
  formatPeriod,
  getDayStart,
  getMonthStart,
  getPresetPeriod,
  PERIOD_PRESETS,
  type Period,
  type PeriodPreset,
  selectDay,
} from '../period';
import { RangeCalendar } from './RangeCalendar';

interface PeriodFormProps {
  /** Undefined means all time. */
  initialPeriod: Period | undefined;
  submitButton: Omit<ButtonProps, 'onPress'>;
  error?: string;
  onSubmit: (period: Period | undefined) => void;
}

export function PeriodForm({ initialPeriod, submitButton, error, onSubmit }: PeriodFormProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const today = getDayStart(getServerNow());
  const [period, setPeriod] = useState(initialPeriod);
  const [preset, setPreset] = useState(findPreset(initialPeriod, today));
  const [monthStart, setMonthStart] = useState(getMonthStart(initialPeriod?.lastDay ?? today));

  function applyPreset(name: PeriodPreset) {
    const presetPeriod = getPresetPeriod(name, today);
    setPreset(name);
    setPeriod(presetPeriod);
    setMonthStart(getMonthStart(presetPeriod?.lastDay ?? today));
  }

  return (
    <View className="gap-2">
      <Chips
        options={PERIOD_PRESETS.map((value) => ({ value, label: t(`activity.period.${value}`) }))}
        value={preset}
        onChange={applyPreset}
      />
      <RangeCalendar
        monthStart={monthStart}
        today={today}
        period={period}
        onChangeMonth={setMonthStart}
        onSelectDay={(day) => {
          setPreset(undefined);
          setPeriod(selectDay(period, day));
        }}
      />
      <Text aria-live="polite" variant="label" tone="muted" className="mb-1 text-center">
        {period ? formatPeriod(period, format) : t('activity.period.hint')}
      </Text>
      {error ? <Banner tone="down" message={error} /> : null}
      <Button {...submitButton} onPress={() => onSubmit(period)} />
    </View>
  );
}
