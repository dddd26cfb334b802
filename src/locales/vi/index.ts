import activity from './activity.json';
import addressBook from './addressBook.json';
import alerts from './alerts.json';
import apiKeys from './apiKeys.json';
import appLock from './appLock.json';
import asset from './asset.json';
import auth from './auth.json';
import cash from './cash.json';
import common from './common.json';
import components from './components.json';
import deletion from './deletion.json';
import earn from './earn.json';
import home from './home.json';
import liteOrder from './liteOrder.json';
import markets from './markets.json';
import nft from './nft.json';
import paymentMethods from './paymentMethods.json';
import profile from './profile.json';
import receipt from './receipt.json';
import receive from './receive.json';
import recurring from './recurring.json';
import reserves from './reserves.json';
import security from './security.json';
import send from './send.json';
import spendCard from './spendCard.json';
import support from './support.json';
import trade from './trade.json';
import transfer from './transfer.json';
import twoFactor from './twoFactor.json';
import verification from './verification.json';
import wallet from './wallet.json';

export const vi = {
  activity,
  addressBook,
  apiKeys,
  appLock,
  alerts,
  asset,
  auth,
  cash,
  common,
  components,
  earn,
  deletion,
  home,
  liteOrder,
  markets,
  nft,
  paymentMethods,
  profile,
  receipt,
  receive,
  recurring,
  reserves,
  security,
  send,
  transfer,
  twoFactor,
  spendCard,
  support,
  trade,
  verification,
  wallet,
};
