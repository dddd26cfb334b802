import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import type { RootScreenProps, RootStackParamList } from '@/navigation/types';

type HostProps = RootScreenProps<RootStackParamList['ScanAddress']['returnTo']>;

/** Returns a function that opens the scanner. `onScan` receives each result once. */
export function useAddressScanner(onScan: (text: string) => void): () => void {
  const navigation = useNavigation<RootScreenProps<'Send'>['navigation']>();
  const route = useRoute<HostProps['route']>();
  const scannedText = route.params?.scannedText;

  useEffect(() => {
    if (scannedText === undefined) return;
    onScan(scannedText);
    navigation.setParams({ scannedText: undefined });
  }, [scannedText, onScan, navigation]);

  return () => navigation.navigate('ScanAddress', { returnTo: route.name });
}
