import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '@/theme';
import { Button } from './Button';

/** The part of an infinite query's result that loads further pages. */
export interface Pagination {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

/** For a list's `onEndReached`. After a failure the user retries, with `NextPageFooter`. */
export function loadNextPage(pagination: Pagination): void {
  if (pagination.hasNextPage && !pagination.isFetching && !pagination.isFetchNextPageError) {
    pagination.fetchNextPage();
  }
}

/** A spinner or a button below a list that has another page. */
export function NextPageFooter({ pagination }: { pagination: Pagination }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!pagination.hasNextPage) return null;

  return (
    <View className="h-row items-center justify-center">
      {pagination.isFetching ? (
        <ActivityIndicator color={colors.muted} aria-label={t('components.loading')} />
      ) : (
        <Button
          variant="secondary"
          size="small"
          label={t('components.showMore')}
          onPress={pagination.fetchNextPage}
        />
      )}
    </View>
  );
}
