import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import House from 'lucide-react-native/icons/house';
import ImageIcon from 'lucide-react-native/icons/image';
import Sprout from 'lucide-react-native/icons/sprout';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ComponentType } from 'react';
import type { IconComponent } from '@/components';
import type { Schemas } from '@/core/api';
import { EarnScreen } from '@/screens/Earn/EarnScreen';
import { HomeScreen } from '@/screens/Home/HomeScreen';
import { MarketsScreen } from '@/screens/Markets/MarketsScreen';
import { NftsScreen } from '@/screens/Nfts/NftsScreen';
import { TradeScreen } from '@/screens/Trade/TradeScreen';
import { WalletScreen } from '@/screens/Wallet/WalletScreen';
import type { TabParamList } from './types';

interface Tab {
  name: keyof TabParamList;
  component: ComponentType;
  icon: IconComponent;
  /** Restricts the tab to one interface mode. */
  uiMode?: Schemas['User']['uiMode'];
}

export const TABS: Tab[] = [
  { name: 'Home', component: HomeScreen, icon: House },
  { name: 'Markets', component: MarketsScreen, icon: ChartNoAxesColumn },
  { name: 'Nfts', component: NftsScreen, icon: ImageIcon, uiMode: 'lite' },
  { name: 'Trade', component: TradeScreen, icon: ChartCandlestick, uiMode: 'pro' },
  { name: 'Earn', component: EarnScreen, icon: Sprout },
  { name: 'Wallet', component: WalletScreen, icon: Wallet },
];
