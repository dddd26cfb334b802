import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClasses } from '@/utils';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  className,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <View className={joinClasses('gap-1.5', className)}>
      {!hideLabel && (
        <Text variant="label" weight="medium" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="label" tone="down">
          {error}
        </Text>
      ) : null}
      {!error && hint ? (
        <Text variant="label" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function getFieldBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-down';
  return isFocused ? 'border-brand' : 'border-raised';
}
