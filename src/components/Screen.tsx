import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinClasses } from '@/utils';
import { Divider } from './Card';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

const FOCUSED_FIELD_MARGIN = 32;

interface ScreenProps {
  title?: ReactNode;
  /** A left-aligned title without a back button. It is the default inside the tab navigator. */
  largeTitle?: boolean;
  headerRight?: ReactNode;
  /** Replaces the standard header. `null` removes it. */
  header?: ReactNode;
  /** Replaces the action of the header's back button and of Android's, and disables the iOS swipe. */
  onBack?: () => void;
  /** The main action, pinned above the keyboard and the safe area. */
  footer?: ReactNode;
  /** Pass `false` when the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** Pass `false` to remove the side gutters. */
  padded?: boolean;
  /** Pass `false` when the screen explains the offline state in its own way. */
  offlineBanner?: boolean;
  /** The screen shows prices, or values computed from them, so the offline banner gives their time. */
  showsPrices?: boolean;
  /** Enables pull to refresh; the spinner stays until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Classes of the content container, such as a gap. */
  className?: string;
  testID?: string;
  children: ReactNode;
}

export function Screen({
  title,
  largeTitle,
  headerRight,
  header,
  onBack,
  footer,
  scroll = true,
  padded = true,
  offlineBanner = true,
  showsPrices,
  onRefresh,
  className,
  testID,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const hasOverflow = scroll && Math.floor(contentHeight) > Math.ceil(viewportHeight);

  const contentClassName = joinClasses(padded && 'px-gutter', className);
  const footerView = footer ? (
    <View
      className="gap-3 bg-background px-gutter py-3"
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {hasOverflow && <Divider className="absolute inset-x-0 top-0" />}
      {footer}
    </View>
  ) : null;

  return (
    <View
      testID={testID}
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: bottomInset }}
    >
      {header === undefined ? (
        <ScreenHeader
          title={title}
          large={largeTitle ?? isTab}
          right={headerRight}
          onBack={onBack}
        />
      ) : (
        header
      )}
      {offlineBanner && <OfflineBanner showsPrices={showsPrices} className="mx-gutter mb-2 mt-1" />}
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            style={styles.fill}
            contentContainerStyle={styles.grow}
            bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            refreshControl={refreshControl}
            onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
          >
            <View
              className={joinClasses(
                'grow pt-1',
                footer ? hasOverflow && 'pb-3' : 'pb-6',
                contentClassName,
              )}
            >
              {children}
            </View>
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{footerView}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View className={joinClasses('flex-1', contentClassName)}>{children}</View>
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });
