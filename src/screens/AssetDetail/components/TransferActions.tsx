import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import History from 'lucide-react-native/icons/history';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, isTransferable } from '@/components';
import type { Asset } from '@/core/query/assets';
import { useAvailableAmount } from '@/core/query/balances';
import { useIsOffline } from '@/stores';

export function TransferActions({ asset }: { asset: Asset }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { symbol } = asset;
  const hasFunds = useAvailableAmount(symbol).gt(0);

  return (
    <ChipRow className="mt-2">
      {isTransferable(asset) && (
        <>
          <Chip
            icon={ArrowUpRight}
            label={t('components.actions.send')}
            disabled={isOffline || !hasFunds}
            onPress={() => navigation.navigate('Send', { symbol })}
            className="grow"
          />
          <Chip
            icon={QrCode}
            label={t('components.actions.receive')}
            onPress={() => navigation.navigate('Receive', { symbol })}
            className="grow"
          />
        </>
      )}
      <Chip
        icon={History}
        label={t('activity.title')}
        onPress={() => navigation.navigate('Activity', { symbol })}
        className={isTransferable(asset) ? 'grow' : undefined}
      />
    </ChipRow>
  );
}
