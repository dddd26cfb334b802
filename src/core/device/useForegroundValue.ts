import { useEffect, useState } from 'react';
import { useIsForeground } from '@/core/useAppState';

/**
 * Reads a system setting on mount and at each return to the foreground, since the user may have
 * changed it meanwhile. `readValue` must be stable. The value is undefined until it is known.
 */
export function useForegroundValue<Value>(readValue: () => Promise<Value>) {
  const isForeground = useIsForeground();
  const [value, setValue] = useState<Value>();

  useEffect(() => {
    if (isForeground) {
      readValue().then(setValue, () => setValue(undefined));
    }
  }, [readValue, isForeground]);

  return [value, setValue] as const;
}
