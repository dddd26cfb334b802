import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '@/core/device';
import { useConfig } from '@/core/query/config';
import { useToast } from './Toast';

const DOCUMENTS = ['terms', 'privacy'] as const;

/** The legal documents whose URL the operator has set. Each opens in the phone's browser. */
export function useLegalLinks() {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const toast = useToast();
  const config = useConfig().data;

  function openUrl(url: string) {
    system.openUrl(url).catch(() => toast.showError(t('legal.notOpened', { url })));
  }

  return DOCUMENTS.flatMap((id) => {
    const url = config?.[`${id}Url`];
    return url ? [{ id, title: t(`legal.${id}`), open: () => openUrl(url) }] : [];
  });
}
