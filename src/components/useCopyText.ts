import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '@/core/device';
import { useToast } from './Toast';

/** Returns a function that copies a text and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard, haptics } = useDeviceServices();
  const toast = useToast();

  return (text) => {
    clipboard.setText(text);
    haptics.trigger('success');
    toast.showSuccess(t('components.copied'));
  };
}
