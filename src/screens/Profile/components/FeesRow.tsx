import Percent from 'lucide-react-native/icons/percent';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, SettingsRow, Sheet } from '@/components';
import { useUser } from '@/core/query/user';
import { useFormatter } from '@/utils';

const RATE_NAMES = ['makerRate', 'takerRate', 'cardRate'] as const;
const DEFAULT_TIER = 'standard';

export function FeesRow() {
  const { t } = useTranslation();
  const format = useFormatter();
  const fees = useUser().data?.feeSchedule;
  const [isOpen, setIsOpen] = useState(false);
  if (!fees) {
    return null;
  }
  // Staff name the other tiers, so those have no translation.
  const tier = fees.tier === DEFAULT_TIER ? t('profile.fees.standard') : fees.tier.toUpperCase();

  return (
    <>
      <SettingsRow
        icon={Percent}
        title={t('profile.fees.tier')}
        value={tier}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('profile.fees.title')}
        subtitle={t('profile.fees.message', { tier })}
        onClose={() => setIsOpen(false)}
      >
        {RATE_NAMES.map((name) => (
          <ListRow
            key={name}
            title={t(`profile.fees.${name}.title`)}
            subtitle={t(`profile.fees.${name}.description`)}
            value={format.rate(fees[name])}
          />
        ))}
      </Sheet>
    </>
  );
}
