import { FlashList } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AssetPicker,
  Button,
  FeatureHero,
  QueryState,
  Screen,
  SkeletonRows,
  Text,
  useRefreshControl,
} from '@/components';
import { useAlerts } from '@/core/query/alerts';
import { useIsOffline } from '@/stores';
import { sizes } from '@/theme';
import { AlertGroup } from './components/AlertGroup';
import { AlertSheet } from './components/AlertSheet';
import { PermissionBanner } from './components/PermissionBanner';

export function AlertsScreen() {
  const { t } = useTranslation();
  const alertsQuery = useAlerts();
  const refreshControl = useRefreshControl(alertsQuery.refetch);
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'picker' | 'alert' | null>(null);
  const [symbol, setSymbol] = useState<string>();

  function openAlertSheet(selectedSymbol: string) {
    setSymbol(selectedSymbol);
    setOpenSheet('alert');
  }

  return (
    <Screen
      showsPrices
      title={t('alerts.title')}
      scroll={false}
      padded={false}
      footer={
        <Button
          icon={Plus}
          label={t('alerts.add')}
          disabled={isOffline}
          onPress={() => setOpenSheet('picker')}
        />
      }
    >
      <QueryState
        query={alertsQuery}
        skeleton={<SkeletonRows className="px-gutter" />}
        errorMessage={t('alerts.loadError')}
        empty={
          <View className="grow px-gutter">
            <FeatureHero
              icon={Bell}
              satelliteIcons={[TrendingDown, TrendingUp, Percent]}
              title={t('alerts.empty.title')}
              message={t('alerts.empty.message')}
            />
          </View>
        }
      >
        {(alerts) => (
          <FlashList
            data={[...new Set(alerts.map((alert) => alert.symbol))].sort()}
            extraData={alerts}
            keyExtractor={(groupSymbol) => groupSymbol}
            renderItem={({ item }) => (
              <AlertGroup
                symbol={item}
                alerts={alerts.filter((alert) => alert.symbol === item)}
                onAdd={() => openAlertSheet(item)}
              />
            )}
            ListHeaderComponent={
              <View className="gap-3 pb-3 pt-1">
                <PermissionBanner />
                <Text variant="label" tone="muted">
                  {t('alerts.activeCount', { count: alerts.filter(({ active }) => active).length })}
                </Text>
              </View>
            }
            contentContainerStyle={styles.list}
            refreshControl={refreshControl}
          />
        )}
      </QueryState>
      <AssetPicker
        visible={openSheet === 'picker'}
        onClose={() => setOpenSheet((sheet) => (sheet === 'picker' ? null : sheet))}
        onSelect={openAlertSheet}
      />
      {symbol && (
        <AlertSheet
          symbol={symbol}
          visible={openSheet === 'alert'}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: sizes.gutter } });
