import { View, type ViewProps } from 'react-native';
import { joinClasses } from '@/utils';

const paddingClasses = { all: 'p-4', rows: 'px-4', details: 'px-4 py-2', none: '' };

interface CardProps extends ViewProps {
  /** `rows` suits `ListRow` children, and `details` suits `DetailRow` children. */
  padding?: keyof typeof paddingClasses;
  className?: string;
}

export function Card({ padding = 'all', className, ...props }: CardProps) {
  return (
    <View
      className={joinClasses(
        'rounded-card border border-outline bg-surface',
        paddingClasses[padding],
        className,
      )}
      {...props}
    />
  );
}

export function Divider({ className }: { className?: string }) {
  return <View className={joinClasses('h-px self-stretch bg-border', className)} />;
}
