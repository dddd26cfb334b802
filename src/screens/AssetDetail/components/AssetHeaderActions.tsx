import { View } from 'react-native';
import { WatchButton } from '@/components';
import type { Asset } from '@/core/query/assets';

export function AssetHeaderActions({ asset }: { asset: Asset }) {
  return (
    <View className="flex-row">
      <WatchButton asset={asset} />
    </View>
  );
}
