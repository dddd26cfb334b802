import Big from 'big.js';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Card, Divider, FittedText, IconBadge, Text } from '@/components';
import { useBalanceMask, useDisplayFiat, useTotalUsdValue } from '@/core/money';
import type { EarnInterestTotal, EarnPosition, EarnProduct } from '@/core/query/earn';
import { useIsOffline } from '@/stores';
import { useTheme } from '@/theme';
import { useFormatter } from '@/utils';

interface EarnSummaryProps {
  products: EarnProduct[];
  positions: EarnPosition[];
  totals: EarnInterestTotal[];
}

/** The user's figures, or the best rate for a user who has never subscribed. */
export function EarnSummary({ products, positions, totals }: EarnSummaryProps) {
  if (totals.length > 0) return <Figures positions={positions} totals={totals} />;
  return products.length > 0 && <Intro products={products} />;
}

function Figures({ positions, totals }: Omit<EarnSummaryProps, 'products'>) {
  const { t } = useTranslation();
  const { formatBalance, formatFiat } = useDisplayFiat();
  const mask = useBalanceMask();
  const isOffline = useIsOffline();
  const earningPositions = positions.filter((position) => position.nextInterestAt !== null);
  const principal = useTotalUsdValue(earningPositions, ({ amount }) => amount);
  const lastDayInterest = useTotalUsdValue(totals, ({ lastDay }) => lastDay);
  const totalInterest = useTotalUsdValue(totals, ({ total }) => total);
  const interestFigures = [
    { label: t('earn.summary.lastDay'), usd: lastDayInterest },
    { label: t('earn.summary.totalInterest'), usd: totalInterest },
  ];

  return (
    <GradientCard>
      <Text variant="label" tone="muted">
        {t('earn.summary.earningNow')}
      </Text>
      <FittedText tone={isOffline ? 'muted' : 'text'} className="mt-1">
        {mask(formatBalance(principal))}
      </FittedText>
      <Divider className="my-3" />
      <View className="flex-row gap-3">
        {interestFigures.map(({ label, usd }) => (
          <View key={label} accessible className="flex-1 gap-0.5">
            <Text variant="label" tone="muted">
              {label}
            </Text>
            <Text weight="semibold" tone={isOffline || usd === '0' ? 'muted' : 'up'}>
              {mask(formatFiat(usd, { signed: true }))}
            </Text>
          </View>
        ))}
      </View>
    </GradientCard>
  );
}

function Intro({ products }: Pick<EarnSummaryProps, 'products'>) {
  const { t } = useTranslation();
  const format = useFormatter();
  const bestApr = products.reduce((best, { apr }) => (best.gt(apr) ? best : Big(apr)), Big(0));

  return (
    <GradientCard>
      <IconBadge icon={Sprout} tone="brand" />
      <Text role="heading" variant="title" className="mt-3">
        {t('earn.intro.title', { rate: format.rate(bestApr) })}
      </Text>
      <Text tone="muted" className="mt-1">
        {t('earn.intro.message')}
      </Text>
    </GradientCard>
  );
}

function GradientCard({ children }: { children: ReactNode }) {
  const { colors, scheme } = useTheme();

  return (
    <Card padding="none" className="overflow-hidden">
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="earnSummary" x1="0" y1="0" x2="0.8" y2="1">
            <Stop
              offset="0"
              stopColor={colors.brand}
              stopOpacity={scheme === 'dark' ? 0.2 : 0.12}
            />
            <Stop offset="1" stopColor={colors.brand} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#earnSummary)" />
      </Svg>
      <View className="p-5">{children}</View>
    </Card>
  );
}
