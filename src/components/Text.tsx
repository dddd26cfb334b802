import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import type { fontFamilies, typeScale } from '@/theme';
import { joinClasses } from '@/utils';

export type TextVariant = keyof typeof typeScale;
export type TextWeight = keyof typeof fontFamilies;
export type Tone = keyof typeof toneClasses;

const toneClasses = {
  text: 'text-text',
  muted: 'text-muted',
  brand: 'text-brand',
  'on-brand': 'text-on-brand',
  background: 'text-background',
  up: 'text-up',
  down: 'text-down',
  warning: 'text-warning',
};

const weightClasses: Record<TextWeight, string> = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
};

const variants: Record<TextVariant, { className: string; weight: TextWeight; maxScale: number }> = {
  hero: { className: 'text-hero', weight: 'semibold', maxScale: 1 },
  display: { className: 'text-display', weight: 'semibold', maxScale: 1.15 },
  title: { className: 'text-title', weight: 'semibold', maxScale: 1.5 },
  heading: { className: 'text-heading', weight: 'semibold', maxScale: 2 },
  body: { className: 'text-body', weight: 'regular', maxScale: 2 },
  label: { className: 'text-label', weight: 'regular', maxScale: 2 },
  caption: { className: 'text-caption', weight: 'regular', maxScale: 2 },
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: TextWeight;
  /** Layout and alignment only. Size, colour and weight have their own props. */
  className?: string;
}

export function Text({
  variant = 'body',
  tone = 'text',
  weight = variants[variant].weight,
  className,
  style,
  ...props
}: TextProps) {
  // Inter's tabular feature also widens the hyphen. Figures use a minus sign instead.
  const hasHyphen = typeof props.children === 'string' && props.children.includes('-');

  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={variants[variant].maxScale}
      className={joinClasses(
        variants[variant].className,
        weightClasses[weight],
        toneClasses[tone],
        className,
      )}
      style={[!hasHyphen && styles.tabular, style]}
      {...props}
    />
  );
}

/** Wraps a string in `Text`, and renders any other node as it is. */
export function TextSlot({ children, ...props }: TextProps) {
  return typeof children === 'string' ? <Text {...props}>{children}</Text> : children;
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
