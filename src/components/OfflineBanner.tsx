import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useIsOffline, usePriceStore } from '@/stores';
import { countCalendarDaysAgo, useFormatter } from '@/utils';
import { Banner } from './Banner';

/** While offline, returns the formatted time of the cached prices. */
export function useOfflineTime(): string | undefined {
  const format = useFormatter();
  const isOffline = useIsOffline();
  const asOf = usePriceStore((state) => (isOffline ? state.asOf : null));

  if (asOf === null) return undefined;
  return countCalendarDaysAgo(asOf) === 0 ? format.time(asOf) : format.shortDateTime(asOf);
}

interface OfflineBannerProps {
  /** Adds the time of the cached prices. */
  showsPrices?: boolean;
  className?: string;
}

/** Renders nothing while online. `Screen` shows it under the header. */
export function OfflineBanner({ showsPrices, className }: OfflineBannerProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const time = useOfflineTime();
  if (!isOffline) return null;

  return (
    <Banner
      icon={WifiOff}
      message={
        showsPrices && time ? t('components.offlineAsOf', { time }) : t('components.offline')
      }
      className={className}
    />
  );
}
