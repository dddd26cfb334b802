import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { joinClasses } from '@/utils';

const TITLE_WIDTHS = ['w-24', 'w-32', 'w-20', 'w-28'];

/** One grey shape. `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }) {
  return <View className={joinClasses('bg-raised', className)} />;
}

/** Pulses the `Skeleton` shapes inside it, and announces them as loading. */
export function SkeletonGroup({
  children,
  className,
}: {
  children: ReactNode;
  className?: string;
}) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, { duration: 800 }), -1, true);
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View
        accessible
        role="progressbar"
        aria-label={t('components.loading')}
        className={className}
      >
        {children}
      </View>
    </Animated.View>
  );
}

/** Placeholders in the shape of `ListRow`. */
export function SkeletonRows({ count = 6, className }: { count?: number; className?: string }) {
  const rowNumbers = Array.from({ length: count }, (_, index) => index);

  return (
    <SkeletonGroup className={className}>
      {rowNumbers.map((rowNumber) => (
        <View key={rowNumber} className="h-row flex-row items-center gap-3">
          <Skeleton className="h-10 w-10 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton
              className={joinClasses(
                'h-3 rounded-full',
                TITLE_WIDTHS[rowNumber % TITLE_WIDTHS.length],
              )}
            />
            <Skeleton className="h-3 w-11 rounded-full" />
          </View>
          <Skeleton className="h-3 w-[76px] rounded-full" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
