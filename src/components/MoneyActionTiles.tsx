import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '@/stores';
import { ActionTiles, type TileAction } from './ActionTiles';

/** The tiles under the balance on Home and Wallet. A locked action explains itself on its screen. */
export function MoneyActionTiles({ className }: { className?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  const actions: TileAction[] = [
    {
      label: t('components.actions.buy'),
      icon: Plus,
      primary: true,
      disabled: isOffline,
      onPress: () => navigation.navigate('LiteOrder', { side: 'buy' }),
    },
    {
      label: t('components.actions.sell'),
      icon: Minus,
      disabled: isOffline,
      onPress: () => navigation.navigate('LiteOrder', { side: 'sell' }),
    },
    {
      label: t('components.actions.send'),
      icon: ArrowUpRight,
      disabled: isOffline,
      onPress: () => navigation.navigate('Send'),
    },
    {
      label: t('components.actions.receive'),
      icon: QrCode,
      onPress: () => navigation.navigate('Receive'),
    },
  ];

  return <ActionTiles actions={actions} className={className} />;
}
