import { Avatar, Flex } from '@radix-ui/themes';
import { useAssets } from '../utils/useAssets';
import styles from './components.module.css';
import { TwoLines } from './Table';

/** A coin's logo, symbol and name. It also shows `USD`. */
export function CoinLabel({ symbol }: { symbol: string }) {
  const asset = useAssets().data?.find((candidate) => candidate.symbol === symbol);
  return (
    <Flex align="center" gap="3">
      <Avatar
        src={asset?.logoUrl ?? undefined}
        alt=""
        fallback={symbol === 'USD' ? '$' : symbol.slice(0, 2)}
        size="2"
        radius="full"
        color="gray"
        className={styles.coinLogo}
      />
      <TwoLines title={symbol} subtitle={symbol === 'USD' ? 'US dollar' : asset?.name} />
    </Flex>
  );
}
