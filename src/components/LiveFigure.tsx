import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { usePricesWhile } from '@/core/money';

/** False inside a list's row that is mounted but scrolled out of view. */
export const IsInViewportContext = createContext(true);

interface LiveFigureProps {
  symbol: string;
  field: 'price' | 'change24h';
  formatValue: (value: string | undefined) => string;
}

/** A child of `Text`. A tick renders only its characters, and only while they are on screen. */
export function LiveFigure(props: LiveFigureProps) {
  // The focus check costs as much as the formatting, so it is outside the component that ticks.
  const isFocused = useIsFocused();
  const isInViewport = useContext(IsInViewportContext);
  return <Characters isLive={isFocused && isInViewport} {...props} />;
}

function Characters({ symbol, field, formatValue, isLive }: LiveFigureProps & { isLive: boolean }) {
  return formatValue(usePricesWhile(isLive, ({ prices }) => prices[symbol]?.[field]));
}
