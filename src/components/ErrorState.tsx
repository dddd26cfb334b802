import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/core/api';
import { joinClasses } from '@/utils';
import { EmptyState } from './EmptyState';

const titleKeys = {
  response: 'components.error.title',
  timeout: 'components.error.timeoutTitle',
  network: 'components.error.offlineTitle',
} as const;

interface ErrorStateProps {
  error?: unknown;
  /** Names what failed to load. */
  message?: string;
  onRetry: () => void;
  retrying?: boolean;
  className?: string;
}

/** Returns the server's own explanation, unless the server itself failed. */
function getRefusalMessage(error: unknown): string | undefined {
  return error instanceof ApiError && error.code && error.status !== 500
    ? error.message
    : undefined;
}

export function ErrorState({ error, message, onRetry, retrying, className }: ErrorStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={CloudAlert}
      title={t(titleKeys[error instanceof ApiError ? error.kind : 'response'])}
      message={getRefusalMessage(error) ?? message ?? t('components.error.message')}
      action={{ label: t('components.error.retry'), onPress: onRetry, loading: retrying }}
      className={joinClasses('grow', className)}
    />
  );
}
