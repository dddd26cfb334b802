import { View } from 'react-native';
import { WatchButton } from '@/components';
import type { Asset } from '@/core/query/assets';
import { AlertBell } from '@/screens/Alerts/components/AlertBell';

export function AssetHeaderActions({ asset }: { asset: Asset }) {
  return (
    <View className="flex-row">
      <WatchButton asset={asset} />
      <AlertBell asset={asset} />
    </View>
  );
}
