import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Markets: undefined;
  Nfts: undefined;
  Trade: undefined;
  Earn: undefined;
  Wallet: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  RegionBlocked: { cause: 'signUp' | 'location' };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Profile: undefined;
  VerifyIdentity: undefined;
  PaymentMethods: undefined;
  AddCard: undefined;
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
