import Big from 'big.js';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChartLine from 'lucide-react-native/icons/chart-line';
import History from 'lucide-react-native/icons/history';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { ActionTiles, DetailRow, Divider, HoldingRow, isTransferable, Text } from '@/components';
import { useBalanceMask } from '@/core/money';
import { useAsset } from '@/core/query/assets';
import type { Balance } from '@/core/query/balances';
import { useIsOffline } from '@/stores';
import { useFormatter } from '@/utils';
import { BALANCE_PARTS } from './BalanceSummary';
import { EarnOffer } from './EarnOffer';

interface HoldingDetailProps {
  balance: Balance;
  onNavigate: (screenName: 'Send' | 'Receive' | 'Activity' | 'AssetDetail') => void;
  onSelectEarnProduct: (productId: string) => void;
}

export function HoldingDetail({ balance, onNavigate, onSelectEarnProduct }: HoldingDetailProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const mask = useBalanceMask();
  const isOffline = useIsOffline();
  const asset = useAsset(balance.symbol);
  const canTransfer = asset !== undefined && isTransferable(asset);

  return (
    <>
      <HoldingRow balance={balance} />
      <Divider className="my-2" />
      {BALANCE_PARTS.map((part) => (
        <DetailRow
          key={part}
          testID={`holding-${part}`}
          label={t(`wallet.parts.${part}`)}
          value={mask(format.coin(balance[part], balance.symbol))}
        />
      ))}
      {Big(balance.locked).gt(0) && (
        <Text variant="label" tone="muted" className="mt-1">
          {t('wallet.lockedNote')}
        </Text>
      )}
      {!canTransfer && (
        <Text variant="label" tone="muted" className="mt-1">
          {t('wallet.tradeOnly')}
        </Text>
      )}
      <ActionTiles
        raised
        className="mt-4"
        actions={[
          {
            label: t('components.actions.send'),
            icon: ArrowUpRight,
            primary: true,
            disabled: isOffline || !canTransfer,
            onPress: () => onNavigate('Send'),
          },
          {
            label: t('components.actions.receive'),
            icon: QrCode,
            disabled: !canTransfer,
            onPress: () => onNavigate('Receive'),
          },
          { label: t('activity.title'), icon: History, onPress: () => onNavigate('Activity') },
          { label: t('wallet.chart'), icon: ChartLine, onPress: () => onNavigate('AssetDetail') },
        ]}
      />
      <EarnOffer symbol={balance.symbol} onSelect={onSelectEarnProduct} />
    </>
  );
}
