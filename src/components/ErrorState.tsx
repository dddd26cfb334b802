import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error?: unknown;
  /** Names what failed to load. */
  message?: string;
  onRetry: () => void;
  retrying?: boolean;
  className?: string;
}

export function ErrorState({ message, onRetry, retrying, className }: ErrorStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={CloudAlert}
      title={t('components.error.title')}
      message={message ?? t('components.error.message')}
      action={{ label: t('components.error.retry'), onPress: onRetry, loading: retrying }}
      className={className}
    />
  );
}
