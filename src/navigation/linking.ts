import type { LinkingOptions } from '@react-navigation/native';
import type { RootStackParamList } from './types';

/** Any app or web page can open these links, so none of them may perform an action by itself. */
export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['sterna://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Markets: 'markets',
          Trade: 'trade',
          Earn: 'earn',
          Wallet: 'wallet',
        },
      },
      AssetDetail: 'asset/:symbol',
      Alerts: 'alerts',
      Recurring: 'recurring',
      Activity: 'activity',
      Support: 'support',
      NftMarket: 'nfts',
      NftDetail: 'nft/:id',
      SpendCard: 'card',
      Profile: 'profile',
      Security: 'security',
      VerifyIdentity: 'verify',
      PaymentMethods: 'payment-methods',
    },
  },
};
