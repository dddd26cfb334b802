import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet, type SheetControlProps } from './Sheet';

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  destructive?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Why the last attempt failed. */
  error?: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive = false,
  loading = false,
  disabled = false,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet subtitle={message} dismissible={!loading} {...sheetProps}>
      <View className="gap-3 pt-1">
        {children}
        {error ? <Banner tone="down" message={error} /> : null}
        <Button
          label={confirmLabel}
          variant={destructive ? 'down' : 'primary'}
          loading={loading}
          disabled={disabled}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('components.cancel')}
          variant="secondary"
          disabled={loading}
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}
