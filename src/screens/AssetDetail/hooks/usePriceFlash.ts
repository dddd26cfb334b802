import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { TextHighlight } from '@/components';

const FLASH_DURATION_MS = 500;

/** For a moment after `price` changes, returns the digits that changed and the move's colour. */
export function usePriceFlash(
  price: string | undefined,
  formatPrice: (price: string) => string,
): TextHighlight | undefined {
  const isMotionReduced = useReducedMotion();
  const lastPrice = useRef(price);
  const [flash, setFlash] = useState<TextHighlight>();

  useEffect(() => {
    const previousPrice = lastPrice.current;
    lastPrice.current = price;
    if (isMotionReduced || !price || !previousPrice) return;

    const previousText = formatPrice(previousPrice);
    const startIndex = [...formatPrice(price)].findIndex(
      (character, index) => character !== previousText[index],
    );
    const tone = Number(price) > Number(previousPrice) ? 'up' : 'down';
    setFlash(startIndex < 0 ? undefined : { startIndex, tone });
    const timer = setTimeout(() => setFlash(undefined), FLASH_DURATION_MS);
    return () => clearTimeout(timer);
  }, [price, formatPrice, isMotionReduced]);

  return flash;
}
