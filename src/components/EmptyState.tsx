import { View } from 'react-native';
import { joinClasses } from '@/utils';
import { Button, type ButtonProps } from './Button';
import type { IconComponent } from './Icon';
import { IconBadge, type TintTone } from './IconBadge';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: TintTone;
  action?: ButtonProps;
  className?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'brand',
  action,
  className,
}: EmptyStateProps) {
  return (
    <View className={joinClasses('items-center justify-center px-5 py-7', className)}>
      <IconBadge icon={icon} tone={tone} size={64} />
      <Text role="heading" variant="heading" className="mt-3 text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="mt-2 max-w-[300px] text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button size="medium" className="mt-4" {...action} />}
    </View>
  );
}
