import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sizes } from '@/theme';
import { useBackButton } from '@/utils/useBackButton';
import { IconButton } from './IconButton';
import { TextSlot } from './Text';

interface ScreenHeaderProps {
  title?: ReactNode;
  large?: boolean;
  right?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({ title, large = false, right, onBack }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [rightWidth, setRightWidth] = useState(0);
  const hasBackAction = onBack !== undefined;
  useBackButton(isFocused && hasBackAction, () => onBack?.());

  // The iOS swipe cannot call `onBack`, and would remove the screen with all of its steps.
  useEffect(() => {
    if (!hasBackAction) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [hasBackAction, navigation]);

  if (large) {
    return (
      <View className="min-h-14 flex-row items-center pl-gutter pr-2.5">
        <View className="flex-1">
          <TextSlot role="heading" variant="title">
            {title}
          </TextSlot>
        </View>
        {right}
      </View>
    );
  }

  return (
    <View className="min-h-14 flex-row items-center px-2">
      <View className="min-w-touch flex-1 flex-row">
        {(onBack || navigation.canGoBack()) && (
          <IconButton
            icon={ChevronLeft}
            iconSize={24}
            label={t('components.back')}
            onPress={onBack ?? navigation.goBack}
          />
        )}
      </View>
      <View className="shrink items-center">
        <TextSlot role="heading" variant="heading" className="text-center">
          {title}
        </TextSlot>
      </View>
      <View
        className="flex-1 flex-row justify-end"
        style={{ minWidth: Math.max(rightWidth, sizes.touch) }}
      >
        <View
          className="flex-row items-center"
          onLayout={({ nativeEvent }) => setRightWidth(nativeEvent.layout.width)}
        >
          {right}
        </View>
      </View>
    </View>
  );
}
