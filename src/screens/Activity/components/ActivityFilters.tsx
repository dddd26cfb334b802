import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Coins from 'lucide-react-native/icons/coins';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssetPicker, Button, ChipRow, Chips, Sheet } from '@/components';
import type { ActivityCategory } from '@/core/query/activity';
import { getServerNow } from '@/core/serverClock';
import { useFormatter } from '@/utils';
import { findPreset, formatPeriod, type Period } from '../period';
import { PeriodForm } from './PeriodForm';

const CATEGORIES = ['all', 'order', 'transfer', 'earn', 'card', 'cash', 'nft', 'alert'] as const;

export interface Filters {
  category?: ActivityCategory;
  symbol?: string;
  period?: Period;
}

interface ActivityFiltersProps {
  filters: Filters;
  onChange: (changes: Filters) => void;
}

export function ActivityFilters({ filters, onChange }: ActivityFiltersProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const [openSheet, setOpenSheet] = useState<'asset' | 'period'>();
  const { category, symbol, period } = filters;
  const preset = findPreset(period, getServerNow());
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <View className="px-gutter">
      <Chips
        options={CATEGORIES.map((value) => ({ value, label: t(`activity.categories.${value}`) }))}
        value={category ?? 'all'}
        onChange={(value) => onChange({ category: value === 'all' ? undefined : value })}
      />
      <ChipRow>
        <Button
          size="small"
          variant={symbol ? 'primary' : 'secondary'}
          icon={Coins}
          label={symbol ?? t('activity.allCoins')}
          onPress={() => setOpenSheet('asset')}
        />
        <Button
          size="small"
          variant={period ? 'primary' : 'secondary'}
          icon={CalendarDays}
          label={
            period && !preset
              ? formatPeriod(period, format)
              : t(`activity.period.${preset ?? 'all'}`)
          }
          onPress={() => setOpenSheet('period')}
        />
        {(symbol || period) && (
          <Button
            size="small"
            variant="ghost"
            icon={X}
            label={t('activity.clear')}
            onPress={() => onChange({ symbol: undefined, period: undefined })}
          />
        )}
      </ChipRow>
      <AssetPicker
        visible={openSheet === 'asset'}
        onClose={closeSheet}
        value={symbol}
        onSelect={(value) => onChange({ symbol: value })}
      />
      <Sheet
        visible={openSheet === 'period'}
        onClose={closeSheet}
        title={t('activity.period.title')}
      >
        <PeriodForm
          initialPeriod={period}
          submitButton={{ label: t('activity.period.apply') }}
          onSubmit={(value) => {
            onChange({ period: value });
            closeSheet();
          }}
        />
      </Sheet>
    </View>
  );
}
