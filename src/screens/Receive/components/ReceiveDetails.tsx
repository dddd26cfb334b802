import CirclePause from 'lucide-react-native/icons/circle-pause';
import Copy from 'lucide-react-native/icons/copy';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AssetNetworkSelector,
  Button,
  EmptyState,
  QueryState,
  Screen,
  useAssetNetworkSelection,
  useCopyText,
} from '@/components';
import { useDeviceServices } from '@/core/device';
import { useDepositAddress } from '@/core/query/transfers';
import { DepositAddressCard, DepositAddressSkeleton } from './DepositAddressCard';
import { IncomingDeposits } from './IncomingDeposits';

export function ReceiveDetails({ initialSymbol }: { initialSymbol: string }) {
  const { t } = useTranslation();
  const { share } = useDeviceServices();
  const copyText = useCopyText();
  const selection = useAssetNetworkSelection(initialSymbol);
  const { symbol, asset, network } = selection;
  const addressQuery = useDepositAddress(
    network?.status === 'available' ? { symbol, network: network.network } : undefined,
  );
  const depositAddress = addressQuery.data;

  const footer = depositAddress && network && (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        icon={Share}
        label={t('receive.share')}
        onPress={() =>
          share.shareText(
            t(depositAddress.memo === null ? 'receive.shareText' : 'receive.shareTextWithMemo', {
              ...depositAddress,
              symbol,
              network: network.name,
            }),
          )
        }
        className="flex-1"
      />
      <Button
        icon={Copy}
        label={t('components.copy')}
        onPress={() => copyText(depositAddress.address)}
        className="flex-1"
      />
    </View>
  );

  return (
    <Screen
      title={t('receive.title', { name: asset?.name ?? symbol })}
      footer={footer}
      className="gap-3"
    >
      <AssetNetworkSelector
        selection={selection}
        describeNetwork={(entry) => t('receive.arrival', { count: entry.requiredConfirmations })}
      />
      <IncomingDeposits symbol={symbol} />
      {!network && selection.networksQuery.data && (
        <EmptyState icon={QrCodeIcon} title={t('receive.chooseNetwork')} className="grow" />
      )}
      {network && network.status !== 'available' && (
        <EmptyState
          icon={CirclePause}
          tone="warning"
          title={t(`receive.${network.status}.title`, { network: network.name })}
          message={t(`receive.${network.status}.message`)}
          className="grow"
        />
      )}
      {network?.status === 'available' && (
        <QueryState
          query={addressQuery}
          skeleton={<DepositAddressSkeleton />}
          errorMessage={t('receive.error')}
        >
          {({ address, memo }) => (
            <DepositAddressCard symbol={symbol} network={network} address={address} memo={memo} />
          )}
        </QueryState>
      )}
    </Screen>
  );
}
