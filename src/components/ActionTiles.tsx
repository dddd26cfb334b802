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
  className?: string;
}

export function ActionTiles({ actions, className }: ActionTilesProps) {
  return (
    <View className={joinClasses('flex-row gap-2', className)}>
      {actions.map((action) => (
        <ActionTile key={action.label} {...action} />
      ))}
    </View>
  );
}

function ActionTile({ label, icon, onPress, primary, disabled }: TileAction) {
  const isHighlighted = primary && !disabled;
  const tone = isHighlighted ? 'on-brand' : 'text';

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={joinClasses(
        'min-h-[72px] flex-1 items-center justify-center gap-1.5 rounded-control border px-0.5 py-2 active:opacity-70',
        isHighlighted ? 'border-brand bg-brand' : 'border-outline bg-surface',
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
