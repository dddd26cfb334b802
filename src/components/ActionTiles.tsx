import { Pressable, View } from 'react-native';
import { joinClasses } from '@/utils';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export interface TileAction {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  primary?: boolean;
  disabled?: boolean;
}

interface ActionTilesProps {
  actions: readonly TileAction[];
  /** For a sheet, whose background equals a tile's. */
  raised?: boolean;
  className?: string;
}

export function ActionTiles({ actions, raised = false, className }: ActionTilesProps) {
  return (
    <View className={joinClasses('flex-row gap-2', className)}>
      {actions.map((action) => (
        <ActionTile key={action.label} {...action} raised={raised} />
      ))}
    </View>
  );
}

function ActionTile({
  label,
  icon,
  onPress,
  primary,
  disabled,
  raised,
}: TileAction & { raised: boolean }) {
  const isHighlighted = primary && !disabled;
  const surfaceClasses = raised ? 'border-raised bg-raised' : 'border-outline bg-surface';
  const tone = isHighlighted ? 'on-brand' : 'text';

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={joinClasses(
        'min-h-[72px] flex-1 items-center justify-center gap-1.5 rounded-control border px-0.5 py-2 active:opacity-70',
        isHighlighted ? 'border-brand bg-brand' : surfaceClasses,
        disabled && 'opacity-50',
      )}
    >
      <Icon icon={icon} tone={tone} size={22} />
      <Text
        variant="label"
        weight="medium"
        tone={tone}
        maxFontSizeMultiplier={1.15}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
