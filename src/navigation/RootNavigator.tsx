import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ActivityScreen } from '@/screens/Activity/ActivityScreen';
import { AddCardScreen } from '@/screens/AddCard/AddCardScreen';
import { AddressBookScreen } from '@/screens/AddressBook/AddressBookScreen';
import { AlertsScreen } from '@/screens/Alerts/AlertsScreen';
import { AllowlistScreen } from '@/screens/Allowlist/AllowlistScreen';
import { ApiKeysScreen } from '@/screens/ApiKeys/ApiKeysScreen';
import { AssetDetailScreen } from '@/screens/AssetDetail/AssetDetailScreen';
import { CardDetailsScreen } from '@/screens/CardDetails/CardDetailsScreen';
import { CardSpendsScreen } from '@/screens/CardSpends/CardSpendsScreen';
import { CashScreen } from '@/screens/Cash/CashScreen';
import { ChangePasswordScreen } from '@/screens/ChangePassword/ChangePasswordScreen';
import { ConfirmEmailScreen } from '@/screens/ConfirmEmail/ConfirmEmailScreen';
import { DeleteAccountScreen } from '@/screens/DeleteAccount/DeleteAccountScreen';
import { DevicesScreen } from '@/screens/Devices/DevicesScreen';
import { EarnSubscribeScreen } from '@/screens/EarnSubscribe/EarnSubscribeScreen';
import { ForgotPasswordScreen } from '@/screens/ForgotPassword/ForgotPasswordScreen';
import { LiteOrderScreen } from '@/screens/LiteOrder/LiteOrderScreen';
import { NftDetailScreen } from '@/screens/NftDetail/NftDetailScreen';
import { NftListingScreen } from '@/screens/NftListing/NftListingScreen';
import { NftsScreen } from '@/screens/Nfts/NftsScreen';
import { PaymentMethodsScreen } from '@/screens/PaymentMethods/PaymentMethodsScreen';
import { ProfileScreen } from '@/screens/Profile/ProfileScreen';
import { ProtectionFundScreen } from '@/screens/ProtectionFund/ProtectionFundScreen';
import { ReceiptScreen } from '@/screens/Receipt/ReceiptScreen';
import { ReceiveScreen } from '@/screens/Receive/ReceiveScreen';
import { RecurringScreen } from '@/screens/Recurring/RecurringScreen';
import { RecurringEditScreen } from '@/screens/RecurringEdit/RecurringEditScreen';
import { RecurringPlanScreen } from '@/screens/RecurringPlan/RecurringPlanScreen';
import { RegionBlockedScreen } from '@/screens/RegionBlocked/RegionBlockedScreen';
import { ReservesScreen } from '@/screens/Reserves/ReservesScreen';
import { SaveAddressScreen } from '@/screens/SaveAddress/SaveAddressScreen';
import { ScanAddressScreen } from '@/screens/ScanAddress/ScanAddressScreen';
import { SecurityScreen } from '@/screens/Security/SecurityScreen';
import { SendScreen } from '@/screens/Send/SendScreen';
import { SignInScreen } from '@/screens/SignIn/SignInScreen';
import { SignUpScreen } from '@/screens/SignUp/SignUpScreen';
import { SpendCardScreen } from '@/screens/SpendCard/SpendCardScreen';
import { SupportScreen } from '@/screens/Support/SupportScreen';
import { SupportHistoryScreen } from '@/screens/SupportHistory/SupportHistoryScreen';
import { SupportThreadScreen } from '@/screens/SupportThread/SupportThreadScreen';
import { TransferScreen } from '@/screens/Transfer/TransferScreen';
import { TwoFactorScreen } from '@/screens/TwoFactor/TwoFactorScreen';
import { VerifyIdentityScreen } from '@/screens/VerifyIdentity/VerifyIdentityScreen';
import { WelcomeScreen } from '@/screens/Welcome/WelcomeScreen';
import { useIsSignedIn } from '@/stores';
import { ReauthenticationSheet } from './ReauthenticationSheet';
import { SignedInEffects } from './SignedInEffects';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const isSignedIn = useIsSignedIn();

  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="AssetDetail" component={AssetDetailScreen} />
            <Stack.Screen name="LiteOrder" component={LiteOrderScreen} />
            <Stack.Screen name="Receipt" component={ReceiptScreen} />
            <Stack.Screen name="Alerts" component={AlertsScreen} />
            <Stack.Screen name="Recurring" component={RecurringScreen} />
            <Stack.Screen name="RecurringPlan" component={RecurringPlanScreen} />
            <Stack.Screen name="RecurringEdit" component={RecurringEditScreen} />
            <Stack.Screen name="EarnSubscribe" component={EarnSubscribeScreen} />
            <Stack.Screen name="Cash" component={CashScreen} />
            <Stack.Screen name="ProtectionFund" component={ProtectionFundScreen} />
            <Stack.Screen name="Reserves" component={ReservesScreen} />
            <Stack.Screen name="Activity" component={ActivityScreen} />
            <Stack.Screen name="Transfer" component={TransferScreen} />
            <Stack.Screen name="Support" component={SupportScreen} />
            <Stack.Screen name="SupportHistory" component={SupportHistoryScreen} />
            <Stack.Screen name="SupportThread" component={SupportThreadScreen} />
            <Stack.Screen name="Receive" component={ReceiveScreen} />
            <Stack.Screen name="Send" component={SendScreen} />
            <Stack.Screen name="ScanAddress" component={ScanAddressScreen} />
            <Stack.Screen name="AddressBook" component={AddressBookScreen} />
            <Stack.Screen name="SaveAddress" component={SaveAddressScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="Security" component={SecurityScreen} />
            <Stack.Screen name="TwoFactor" component={TwoFactorScreen} />
            <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
            <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
            <Stack.Screen name="Devices" component={DevicesScreen} />
            <Stack.Screen name="Allowlist" component={AllowlistScreen} />
            <Stack.Screen name="ApiKeys" component={ApiKeysScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            <Stack.Screen name="VerifyIdentity" component={VerifyIdentityScreen} />
            <Stack.Screen name="PaymentMethods" component={PaymentMethodsScreen} />
            <Stack.Screen name="AddCard" component={AddCardScreen} />
            <Stack.Screen name="NftMarket" component={NftsScreen} />
            <Stack.Screen name="NftDetail" component={NftDetailScreen} />
            <Stack.Screen name="NftListing" component={NftListingScreen} />
            <Stack.Screen name="SpendCard" component={SpendCardScreen} />
            <Stack.Screen name="CardDetails" component={CardDetailsScreen} />
            <Stack.Screen name="CardSpends" component={CardSpendsScreen} />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="SignUp" component={SignUpScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
            <Stack.Screen name="RegionBlocked" component={RegionBlockedScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
      {isSignedIn && <SignedInEffects />}
      {isSignedIn && <ReauthenticationSheet />}
    </>
  );
}
