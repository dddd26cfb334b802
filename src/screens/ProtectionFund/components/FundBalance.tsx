import Umbrella from 'lucide-react-native/icons/umbrella';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/core/api';
import { useDisplayFiat, useTotalUsdValue } from '@/core/money';
import { getTotalAmount } from '@/core/query/balances';
import { FigureHeadline } from '@/screens/Reserves/components/FigureHeadline';
import { useFormatter } from '@/utils';

export function FundBalance({ fund }: { fund: Schemas['ProtectionFund'] }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { formatFiat } = useDisplayFiat();
  const totalUsd = useTotalUsdValue(fund.balances, getTotalAmount);

  return (
    <FigureHeadline
      icon={Umbrella}
      label={t('reserves.fund.balance')}
      figure={formatFiat(totalUsd)}
      message={t('reserves.fund.feeShare', { share: format.rate(fund.feeShare) })}
    />
  );
}
