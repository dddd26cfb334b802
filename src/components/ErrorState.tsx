import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ApiError, getErrorMessage, hasErrorCode } from '@/core/api';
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
    ? getErrorMessage(error)
    : undefined;
}

export function ErrorState({ error, message, onRetry, retrying, className }: ErrorStateProps) {
  const { t } = useTranslation();
  // The user dismissed the password prompt, and a retry opens it again.
  const needsPassword = hasErrorCode(error, 'reauthentication_required');
  const titleKey = titleKeys[error instanceof ApiError ? error.kind : 'response'];

  return (
    <EmptyState
      icon={needsPassword ? Lock : CloudAlert}
      title={t(needsPassword ? 'auth.reauthenticate.title' : titleKey)}
      message={getRefusalMessage(error) ?? message ?? t('components.error.message')}
      action={{ label: t('components.error.retry'), onPress: onRetry, loading: retrying }}
      className={joinClasses('grow', className)}
    />
  );
}
