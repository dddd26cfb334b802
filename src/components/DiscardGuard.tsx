import {
  type NavigationAction,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  /** Must be false during and after a successful submission, so that the screen can close. */
  hasUnsavedInput: boolean;
  title?: string;
  message?: string;
}

/** Asks for confirmation before a back button or the iOS swipe removes the enclosing screen. */
export function DiscardGuard({ hasUnsavedInput, title, message }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput && isFocused, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      visible={blockedAction !== null}
      title={title ?? t('components.discard.title')}
      message={message ?? t('components.discard.message')}
      confirmLabel={t('components.discard.confirm')}
      cancelLabel={t('components.discard.cancel')}
      destructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
