import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '@/theme';

// These replace the library's parts, whose accessibility labels are in English only.

const BACKDROP_OPACITIES = { dark: 0.65, light: 0.4 };

interface SheetBackdropProps extends BottomSheetBackdropProps {
  onPress: () => void;
}

export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps) {
  const { t } = useTranslation();
  const openOpacity = BACKDROP_OPACITIES[useTheme().scheme];
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, openOpacity], 'clamp'),
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t('components.close')}
        onPress={onPress}
        className="flex-1 bg-black"
      />
    </Animated.View>
  );
}

export function SheetBackground({ pointerEvents }: BottomSheetBackgroundProps) {
  return <View className="absolute inset-0 rounded-t-sheet bg-surface" style={{ pointerEvents }} />;
}

export function SheetHandle() {
  return <View className="mb-3.5 mt-2 h-1 w-9 self-center rounded-full bg-muted/50" />;
}
