import {
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { memo, type ReactNode, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@/utils/useBackButton';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetChrome';
import { Text } from './Text';

const TOP_MARGIN = 16;
const FULL_HEIGHT = ['100%'];

export interface SheetControlProps {
  visible: boolean;
  /** Called when the user dismisses the sheet. The owner must then set `visible` to false. */
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  title?: string;
  subtitle?: string;
  /** Pass `false` while a request is in flight. */
  dismissible?: boolean;
  /** A full-height sheet without padding, whose child is a `BottomSheetFlatList`. */
  list?: boolean;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. Its children are mounted only while it is on screen. */
export function Sheet({ visible, onClose, ...props }: SheetProps) {
  const [isMounted, setIsMounted] = useState(visible);
  if (visible && !isMounted) setIsMounted(true);
  if (!isMounted) return null;

  return (
    <MemoizedSheet
      visible={visible}
      onClose={onClose}
      onDismissed={() => setIsMounted(false)}
      {...props}
    />
  );
}

// A closing sheet is not rendered again. The library would put a render that coincides with the end
// of the animation back into its portal, where the sheet would stay as an invisible modal dialog.
const MemoizedSheet = memo(MountedSheet, (previous, next) => !previous.visible && !next.visible);

function MountedSheet({
  visible,
  onClose,
  onDismissed,
  title,
  subtitle,
  dismissible = true,
  list = false,
  children,
}: SheetProps & { onDismissed: () => void }) {
  // Undefined for a sheet inside another sheet.
  const navigation = useContext(NavigationContext);
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const modal = useRef<BottomSheetModal>(null);
  const isOpen = useRef(false);
  const requestClose = useRef(onClose);
  requestClose.current = () => dismissible && onClose();

  useEffect(() => {
    isOpen.current = visible;
    Keyboard.dismiss();
    if (visible) modal.current?.present();
    else modal.current?.dismiss();
  }, [visible]);

  useBackButton(visible, () => requestClose.current());

  // A sheet is drawn above the navigator, so it would cover a screen that a link opens.
  useEffect(
    () => navigation?.addListener('blur', () => isOpen.current && requestClose.current()),
    [navigation],
  );

  // A new `backdropComponent` remounts the backdrop, so this callback must stay the same.
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} onPress={() => requestClose.current()} />
    ),
    [],
  );

  const heading = title ? (
    <View className="gap-1 px-gutter pb-4">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
    </View>
  ) : null;

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + TOP_MARGIN}
      snapPoints={list ? FULL_HEIGHT : undefined}
      enableDynamicSizing={!list}
      maxDynamicContentSize={windowSize.height - insets.top - TOP_MARGIN}
      enablePanDownToClose={dismissible}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={() => {
        if (isOpen.current) onClose();
        onDismissed();
      }}
    >
      {list ? (
        <SheetDialog title={title} bottomInset={insets.bottom} className="flex-1">
          {heading}
          {children}
        </SheetDialog>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <SheetDialog title={title} bottomInset={insets.bottom}>
            {heading}
            <View className="px-gutter pb-3">{children}</View>
          </SheetDialog>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

interface SheetDialogProps {
  title?: string;
  bottomInset: number;
  className?: string;
  children: ReactNode;
}

/** Reads the keyboard inside the portal, because it hides while `MountedSheet` must not render. */
function SheetDialog({ title, bottomInset, className, children }: SheetDialogProps) {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const style = { paddingBottom: Math.max(keyboardHeight, bottomInset) };

  return (
    <View role="dialog" aria-modal aria-label={title} className={className} style={style}>
      {children}
    </View>
  );
}
