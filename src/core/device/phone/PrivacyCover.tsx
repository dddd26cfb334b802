import { BlurView } from '@react-native-community/blur';
import { Platform, StyleSheet } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useIsAppActive } from '@/core/useAppState';

/** Android takes its snapshot before JavaScript is notified, so `MainActivity` disables it. */
export function PrivacyCover() {
  const isActive = useIsAppActive();
  if (isActive || Platform.OS !== 'ios') {
    return null;
  }

  return (
    <FullWindowOverlay>
      <BlurView testID="privacy-cover" blurType="thickMaterial" style={StyleSheet.absoluteFill} />
    </FullWindowOverlay>
  );
}
