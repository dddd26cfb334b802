export { useIsOffline } from './connectivity';
export { setPreferences, usePreferences } from './preferences';
export { type Price, usePrice, usePriceStore } from './prices';
export { endSession, onSessionEnd, useIsSignedIn } from './session';
