import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, View } from 'react-native';
import { joinClasses } from '@/utils';
import { Icon, type IconComponent } from './Icon';
import { type TintTone, tintClasses } from './IconBadge';
import { Text } from './Text';

export const toneIcons: Record<TintTone, IconComponent> = {
  text: Info,
  muted: Info,
  brand: Info,
  up: CircleCheck,
  down: CircleAlert,
  warning: TriangleAlert,
};

interface BannerProps {
  message: string;
  title?: string;
  /** `down` for an error, `up` for a success, `brand` or `muted` for information. */
  tone?: TintTone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Banner({ message, title, tone = 'warning', icon, action, className }: BannerProps) {
  return (
    <View
      role={tone === 'down' ? 'alert' : undefined}
      aria-live="polite"
      className={joinClasses(
        'flex-row items-center gap-3 rounded-control px-3.5 py-3',
        // A filled grey box would look like a text field.
        tone === 'muted' ? 'border border-border' : tintClasses[tone],
        className,
      )}
    >
      <Icon icon={icon ?? toneIcons[tone]} tone={tone} size={18} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="label" weight="semibold" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="label" tone={tone}>
          {message}
        </Text>
      </View>
      {action && (
        <Pressable
          role="button"
          hitSlop={13}
          onPress={() => action.onPress()}
          className="max-w-[40%] active:opacity-60"
        >
          <Text variant="label" weight="semibold" tone={tone} className="text-right underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
