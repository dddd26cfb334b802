import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { joinClasses } from '@/utils';

const THUMB_TRAVEL = 18;

interface SwitchProps {
  /** The name that a screen reader announces. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onValueChange, disabled = false }: SwitchProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      className={joinClasses('h-touch justify-center active:opacity-70', disabled && 'opacity-40')}
    >
      <View
        className={joinClasses(
          'h-7 w-[46px] rounded-full p-[3px]',
          value ? 'bg-brand' : 'bg-muted/40',
        )}
      >
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: 'white' },
});
