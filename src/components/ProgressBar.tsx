import { View } from 'react-native';
import { joinClasses } from '@/utils';

const fillClasses = { brand: 'bg-brand', up: 'bg-up', down: 'bg-down', warning: 'bg-warning-fill' };

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The name that a screen reader announces. */
  label: string;
  tone?: keyof typeof fillClasses;
  className?: string;
}

export function ProgressBar({ progress, label, tone = 'brand', className }: ProgressBarProps) {
  const percent = Math.min(Math.max(progress, 0), 1) * 100;

  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={joinClasses('h-1 overflow-hidden rounded-full bg-raised', className)}
    >
      <View
        className={joinClasses('h-full rounded-full', fillClasses[tone])}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
