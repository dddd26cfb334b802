import { useTranslation } from 'react-i18next';
import { ConfirmSheet, type SheetControlProps } from '@/components';
import { getErrorMessage } from '@/core/api';
import { useCloseThread } from '@/core/query/support';
import { LANGUAGE_NAMES, type Language } from '@/locales';

interface EndChatSheetProps extends SheetControlProps {
  threadId: string;
  /** Set when the chat is ended in order to change its language. */
  nextLanguage?: Language;
}

export function EndChatSheet({ threadId, nextLanguage, visible, onClose }: EndChatSheetProps) {
  const { t } = useTranslation();
  const closeThread = useCloseThread();

  return (
    <ConfirmSheet
      visible={visible}
      title={t('support.end.title')}
      message={
        nextLanguage
          ? t('support.end.forLanguage', { language: LANGUAGE_NAMES[nextLanguage] })
          : t('support.end.message')
      }
      confirmLabel={t('support.end.action')}
      cancelLabel={t('support.end.keep')}
      loading={closeThread.isPending}
      error={closeThread.error ? getErrorMessage(closeThread.error) : undefined}
      onConfirm={() => closeThread.mutate(threadId, { onSuccess: onClose })}
      onClose={() => {
        closeThread.reset();
        onClose();
      }}
    />
  );
}
