import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { loadNextPage, NextPageFooter, QueryState, Screen, useRefreshControl } from '@/components';
import { useCardSpends } from '@/core/query/spendCard';
import { CardSpendRow } from '@/screens/SpendCard/components/CardSpendRow';

export function CardSpendsScreen() {
  const { t } = useTranslation();
  const spends = useCardSpends();
  const refreshControl = useRefreshControl(spends.refetch);

  return (
    <Screen title={t('spendCard.spends.title')} scroll={false}>
      <QueryState query={spends} errorMessage={t('spendCard.spends.error')}>
        {(items) => (
          <FlashList
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <CardSpendRow spend={item} />}
            maintainVisibleContentPosition={{ disabled: true }}
            showsVerticalScrollIndicator={false}
            refreshControl={refreshControl}
            onEndReached={() => loadNextPage(spends)}
            ListFooterComponent={<NextPageFooter pagination={spends} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}
