import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  StackActions,
} from '@react-navigation/native';
import { getAccessToken } from '@/stores/session';
import { navigationRef } from './navigationRef';
import type { RootStackParamList } from './types';

type Linking = LinkingOptions<RootStackParamList>;

/** Any app or web page can open these links, so none of them may perform an action by itself. */
const config: Linking['config'] = {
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
    AssetDetail: {
      path: 'asset/:symbol([A-Za-z0-9]+)',
      parse: { symbol: (text) => text.toUpperCase() },
    },
    Alerts: 'alerts',
    Recurring: 'recurring',
    Activity: 'activity',
    Support: 'support',
    NftMarket: 'nfts',
    NftDetail: 'nft/:id([0-9]+)',
    SpendCard: 'card',
    Profile: 'profile',
    Security: 'security',
    VerifyIdentity: 'verify',
    PaymentMethods: 'payment-methods',
  },
};

/** Drops the query string, whose values would otherwise become unchecked screen parameters. */
function parsePath(path: string) {
  return getStateFromPath(path.replace(/[?#].*$/, ''), config);
}

type LinkState = NonNullable<ReturnType<typeof parsePath>>;

/**
 * The latest valid link that arrived while signed out. React Navigation's `lastUnhandled` option
 * would restore its screen without the tabs beneath it, and ignores a pushed screen.
 */
let deferredLink: LinkState | undefined;

function parseOrDeferPath(path: string): LinkState | undefined {
  const state = parsePath(path);
  if (getAccessToken() !== undefined) return state;
  deferredLink = state ?? deferredLink;
  return undefined;
}

/** Pushes a screen that has parameters. Navigating would swap the coin or NFT under an open form. */
function createAction(state: LinkState) {
  const route = state.routes.at(-1);
  return route?.params
    ? StackActions.push(route.name, route.params)
    : getActionFromState(state, config);
}

export const linking: Linking = {
  prefixes: ['sterna://'],
  config,
  getStateFromPath: parseOrDeferPath,
  // The container dispatches any action, but the option's type lists only the common ones.
  getActionFromState: createAction as typeof getActionFromState,
};

function openLink(state: LinkState | undefined): void {
  const action = state && createAction(state);
  if (action) navigationRef.dispatch(action);
}

/** Opens the screen of `sterna://<path>`, if there is one. */
export function openLinkPath(path: string): void {
  openLink(parsePath(path));
}

/** Opens the link that arrived while signed out, if any, and discards it. */
export function openDeferredLink(): void {
  openLink(deferredLink);
  deferredLink = undefined;
}
