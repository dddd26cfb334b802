import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, IconBadge, ListRow, Screen, Text, VerificationLock } from '@/components';
import { getErrorMessage } from '@/core/api';
import { useMoneyActions } from '@/core/money';
import { useApplyForCard } from '@/core/query/spendCard';
import { CardFace } from './CardFace';
import { FundingCoinRow } from './FundingCoinRow';

const DEFAULT_FUNDING_SYMBOL = 'USDT';

const BENEFITS = [
  { name: 'conversion', icon: Zap },
  { name: 'fees', icon: BadgePercent },
  { name: 'control', icon: Snowflake },
] as const;

export function CardApplication({ wasDeclined }: { wasDeclined: boolean }) {
  const { t } = useTranslation();
  const { isEnabled, isLocked } = useMoneyActions();
  const application = useApplyForCard();
  const [symbol, setSymbol] = useState(DEFAULT_FUNDING_SYMBOL);

  return (
    <Screen
      showsPrices
      title={t('spendCard.title')}
      className="gap-4"
      footer={
        <>
          {application.error && <Banner tone="down" message={getErrorMessage(application.error)} />}
          <Button
            label={t('spendCard.application.submit')}
            loading={application.isPending}
            disabled={!isEnabled}
            onPress={() => application.mutate(symbol)}
          />
        </>
      }
    >
      {wasDeclined && <Banner message={t('spendCard.application.declined')} />}
      <VerificationLock compact />
      <CardFace />
      <View>
        <Text role="heading" variant="title" className="py-1.5">
          {t('spendCard.application.title')}
        </Text>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconBadge icon={icon} tone="brand" />}
            title={t(`spendCard.application.${name}.title`)}
            subtitle={t(`spendCard.application.${name}.message`)}
          />
        ))}
      </View>
      {!isLocked && (
        <FundingCoinRow symbol={symbol} disabled={application.isPending} onSelect={setSymbol} />
      )}
    </Screen>
  );
}
