import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Schemas } from '@/core/api';
import type { CashDirection } from '@/core/query/cash';
import type { MarketListName } from '@/screens/Markets/marketLists';

export type TabParamList = {
  Home: undefined;
  Markets: { list?: MarketListName } | undefined;
  Nfts: undefined;
  Trade: undefined;
  Earn: undefined;
  Wallet: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ForgotPassword: { email: string };
  RegionBlocked: { cause: 'signUp' | 'location' };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AssetDetail: { symbol: string };
  LiteOrder: { side: Schemas['Side']; symbol?: string; initialUsd?: string };
  Receipt: { orderId: string };
  Alerts: undefined;
  Recurring: undefined;
  RecurringPlan: { planId: string };
  RecurringEdit: { planId?: string; symbol?: string; fiatAmount?: string; buyNow?: boolean };
  EarnSubscribe: { productId: string };
  Cash: { direction: CashDirection };
  Activity: { category?: Schemas['ActivityCategory']; symbol?: string } | undefined;
  Transfer: { id: string };
  Support: undefined;
  SupportHistory: undefined;
  SupportThread: { threadId: string };
  Receive: { symbol?: string } | undefined;
  Send: { symbol?: string; scannedText?: string } | undefined;
  ScanAddress: { returnTo: 'Send' | 'SaveAddress' };
  AddressBook: undefined;
  SaveAddress:
    | {
        symbol?: string;
        network?: string;
        address?: string;
        memo?: string | null;
        scannedText?: string;
      }
    | undefined;
  Profile: undefined;
  Security: undefined;
  TwoFactor: undefined;
  ChangePassword: undefined;
  ConfirmEmail: undefined;
  Devices: undefined;
  Allowlist: undefined;
  ApiKeys: undefined;
  DeleteAccount: undefined;
  VerifyIdentity: undefined;
  PaymentMethods: undefined;
  AddCard: undefined;
  NftMarket: undefined;
  NftDetail: { id: string };
  NftListing: { id: string };
  SpendCard: undefined;
  CardDetails: undefined;
  CardSpends: undefined;
  ProtectionFund: undefined;
  Reserves: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
