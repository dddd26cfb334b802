import { Pressable, View } from 'react-native';
import { joinClasses, useIsNarrowWindow } from '@/utils';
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
  const isNarrow = useIsNarrowWindow();

  return (
    <View className={joinClasses('flex-row', isNarrow ? 'gap-1.5' : 'gap-2', className)}>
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
  const isNarrow = useIsNarrowWindow();
  const isHighlighted = primary && !disabled;
  const surfaceClasses = raised ? 'border-raised bg-raised' : 'border-outline bg-surface';
  const tone = isHighlighted ? 'on-brand' : 'text';

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={joinClasses(
        'min-h-[72px] items-center justify-center gap-1.5 rounded-control border py-2 active:opacity-70',
        // In a narrow window, a tile with a long label takes width from the others.
        isNarrow ? 'shrink grow' : 'flex-1',
        isHighlighted ? 'border-brand bg-brand' : surfaceClasses,
        disabled && 'opacity-50',
      )}
    >
      <Icon icon={icon} tone={tone} size={22} />
      <Text
        variant={isNarrow ? 'caption' : 'label'}
        weight="medium"
        tone={tone}
        maxFontSizeMultiplier={1.15}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="min-w-12 text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
