import { usePreferences } from '@/stores';

const MASK = '••••••';

/** Returns a function that replaces a formatted balance with dots while balances are hidden. */
export function useBalanceMask(): (text: string) => string {
  const isBalanceHidden = usePreferences((state) => state.isBalanceHidden);
  return (text) => (isBalanceHidden ? MASK : text);
}
