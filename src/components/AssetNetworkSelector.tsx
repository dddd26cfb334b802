import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Network from 'lucide-react-native/icons/network';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Asset, useAsset } from '@/core/query/assets';
import { type TransferNetwork, useTransferNetworks } from '@/core/query/transfers';
import { AssetPicker } from './AssetPicker';
import { Card, Divider } from './Card';
import { CoinLogo } from './CoinLogo';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { ListRow } from './ListRow';
import { NetworkLogo } from './NetworkLogo';
import { OptionSheet } from './OptionSheet';
import { QueryState } from './QueryState';
import { SkeletonRows } from './Skeleton';
import { Tag } from './Tag';

export type AssetNetworkSelection = ReturnType<typeof useAssetNetworkSelection>;

export function isTransferable(asset: Asset): boolean {
  return asset.networks.length > 0;
}

/** A coin with several networks has no default one, because a wrong guess loses the funds. */
export function useAssetNetworkSelection(initialSymbol: string, initialNetworkId?: string) {
  const [symbol, setSymbol] = useState(initialSymbol);
  const [networkId, selectNetwork] = useState(initialNetworkId);
  const asset = useAsset(symbol);
  const networksQuery = useTransferNetworks(symbol);
  const networks = networksQuery.data ?? [];
  const network =
    networks.length === 1 ? networks[0] : networks.find((entry) => entry.network === networkId);

  function selectAsset(newSymbol: string, newNetworkId?: string) {
    setSymbol(newSymbol);
    selectNetwork(newNetworkId);
  }

  return { symbol, asset, network, networksQuery, selectAsset, selectNetwork };
}

interface AssetNetworkSelectorProps {
  selection: AssetNetworkSelection;
  /** Narrows the coins that have a network. */
  filterAsset?: (asset: Asset) => boolean;
  describeAsset?: (asset: Asset) => string;
  describeNetwork?: (network: TransferNetwork) => string;
}

export function AssetNetworkSelector({
  selection,
  filterAsset,
  describeAsset,
  describeNetwork,
}: AssetNetworkSelectorProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'asset' | 'network'>();
  const { symbol, asset, network, networksQuery } = selection;
  const networks = networksQuery.data ?? [];
  const hasChoice = networks.length > 1;
  const closeSheet = () => setOpenSheet(undefined);
  const chevron = <Icon icon={ChevronDown} size={18} tone="muted" />;

  return (
    <Card padding="rows">
      <ListRow
        testID="asset-selector"
        leading={<CoinLogo symbol={symbol} size={32} />}
        title={asset?.name ?? symbol}
        subtitle={asset && (describeAsset?.(asset) ?? symbol)}
        trailing={chevron}
        onPress={() => setOpenSheet('asset')}
      />
      <Divider />
      <QueryState query={networksQuery} skeleton={<SkeletonRows count={1} />}>
        {() => (
          <ListRow
            testID="network-selector"
            leading={
              network && hasChoice ? (
                <NetworkLogo networkId={network.network} />
              ) : (
                <IconBadge icon={Network} tone={network ? 'text' : 'brand'} size={32} />
              )
            }
            title={network ? t('transfer.networkName', network) : t('transfer.chooseNetwork')}
            titleTone={network ? 'text' : 'brand'}
            subtitle={network ? describeNetwork?.(network) : t('transfer.networkHint')}
            trailing={hasChoice && chevron}
            onPress={hasChoice ? () => setOpenSheet('network') : undefined}
          />
        )}
      </QueryState>
      <AssetPicker
        visible={openSheet === 'asset'}
        onClose={closeSheet}
        value={symbol}
        filter={(entry) => isTransferable(entry) && (filterAsset?.(entry) ?? true)}
        getDescription={describeAsset}
        onSelect={selection.selectAsset}
      />
      <OptionSheet
        visible={openSheet === 'network'}
        onClose={closeSheet}
        title={t('transfer.chooseNetwork')}
        subtitle={t('transfer.networkWarning')}
        options={networks.map((entry) => ({
          value: entry.network,
          label: entry.name,
          leading: <NetworkLogo networkId={entry.network} />,
          description: describeNetwork?.(entry),
          detail:
            entry.status === 'available' ? undefined : (
              <Tag tone="warning" label={t(`transfer.networkStatus.${entry.status}`)} />
            ),
        }))}
        value={network?.network}
        onSelect={selection.selectNetwork}
      />
    </Card>
  );
}
