import Network from 'lucide-react-native/icons/network';
import { CoinLogo } from './CoinLogo';
import { IconBadge } from './IconBadge';

/** The coin whose logo stands for each network that shares a coin with another one. */
const LOGO_SYMBOLS: Record<string, string | undefined> = {
  arbitrum: 'ARB',
  'avalanche-c': 'AVAX',
  bsc: 'BNB',
  cardano: 'ADA',
  ethereum: 'ETH',
  optimism: 'OP',
  polygon: 'POL',
  solana: 'SOL',
  stellar: 'XLM',
  ton: 'GRAM',
  tron: 'TRX',
  xrp: 'XRP',
};

const SIZE = 32;

export function NetworkLogo({ networkId }: { networkId: string }) {
  const symbol = LOGO_SYMBOLS[networkId];
  return symbol ? (
    <CoinLogo symbol={symbol} size={SIZE} />
  ) : (
    <IconBadge icon={Network} size={SIZE} />
  );
}
