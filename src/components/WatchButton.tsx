import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/core/api';
import type { Asset } from '@/core/query/assets';
import { useIsWatched, useSetWatched } from '@/core/query/watchlist';
import type { ColorName } from '@/theme';
import { IconButton } from './IconButton';
import { useToast } from './Toast';

interface WatchButtonProps {
  asset: Asset;
  iconSize?: number;
  /** The star's colour while the coin is not on the watchlist. */
  tone?: ColorName;
  className?: string;
}

export function WatchButton({ asset: { symbol, name }, tone, ...props }: WatchButtonProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const isWatched = useIsWatched(symbol);
  const setWatched = useSetWatched();

  return (
    <IconButton
      icon={Star}
      filled={isWatched}
      tone={isWatched ? 'warning-fill' : tone}
      label={t(isWatched ? 'components.unwatch' : 'components.watch', { name })}
      onPress={() =>
        setWatched
          .mutateAsync({ symbol, isWatched: !isWatched })
          .catch((error) => toast.showError(getErrorMessage(error)))
      }
      {...props}
    />
  );
}
