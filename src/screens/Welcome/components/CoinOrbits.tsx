import { Image, View } from 'react-native';
import bitcoin from '@/assets/coins/BTC.png';
import dogecoin from '@/assets/coins/DOGE.png';
import ethereum from '@/assets/coins/ETH.png';
import chainlink from '@/assets/coins/LINK.png';
import solana from '@/assets/coins/SOL.png';
import tether from '@/assets/coins/USDT.png';
import { Logo, Orbits, type Satellite } from '@/components';

const COINS = [
  { logo: bitcoin, orbit: 'middle', degrees: -48, diameter: 0.145 },
  { logo: ethereum, orbit: 'middle', degrees: -161, diameter: 0.13 },
  { logo: solana, orbit: 'middle', degrees: 56, diameter: 0.12 },
  { logo: tether, orbit: 'outer', degrees: 133, diameter: 0.1 },
  { logo: dogecoin, orbit: 'outer', degrees: -113, diameter: 0.085 },
  { logo: chainlink, orbit: 'outer', degrees: 7, diameter: 0.08 },
] as const;

const SATELLITES: Satellite[] = COINS.map(({ logo, ...position }) => ({
  ...position,
  render: (diameter) => (
    <View className="overflow-hidden rounded-full border border-border">
      <Image source={logo} style={{ width: diameter, height: diameter }} />
    </View>
  ),
}));

export function CoinOrbits() {
  return (
    <Orbits
      tone="brand"
      satellites={SATELLITES}
      renderCenter={(size) => <Logo size={size * 0.2} />}
      className="min-h-36"
    />
  );
}
