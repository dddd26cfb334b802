import Lock from 'lucide-react-native/icons/lock';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, ErrorState, Screen, Skeleton, SkeletonGroup } from '@/components';
import { resolveApiUrl } from '@/core/api';
import { useDeviceServices } from '@/core/device';
import { useCreateCardDetailsPage } from '@/core/query/spendCard';
import type { RootScreenProps } from '@/navigation/types';

const VISIBLE_DURATION_MS = 60_000;
const RETURN_URL = 'sterna://card';

/** Shows the issuer's own page for a minute. The app never reads the number. */
export function CardDetailsScreen({ navigation }: RootScreenProps<'CardDetails'>) {
  const { t } = useTranslation();
  const { SecureWebForm } = useDeviceServices();
  const [pageStatus, setPageStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const { mutate: createPage, data: page, error } = useCreateCardDetailsPage();

  const loadPage = useCallback(() => {
    setPageStatus('loading');
    createPage();
  }, [createPage]);

  useEffect(loadPage, [loadPage]);

  useEffect(() => {
    if (pageStatus !== 'loaded') return;
    const timer = setTimeout(() => navigation.goBack(), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [pageStatus, navigation]);

  if (error || pageStatus === 'failed') {
    return (
      <Screen title={t('spendCard.details.title')}>
        <ErrorState error={error} message={t('spendCard.details.error')} onRetry={loadPage} />
      </Screen>
    );
  }

  return (
    <Screen title={t('spendCard.details.title')} scroll={false} padded={false}>
      <Banner
        tone="muted"
        icon={Lock}
        message={t('spendCard.details.note')}
        className="mx-gutter mb-1"
      />
      <View className="flex-1">
        {page && (
          <SecureWebForm
            url={resolveApiUrl(page.url)}
            returnUrl={RETURN_URL}
            accessibilityLabel={t('spendCard.details.title')}
            style={StyleSheet.absoluteFill}
            onLoad={() => setPageStatus('loaded')}
            onError={() => setPageStatus('failed')}
            onComplete={() => navigation.goBack()}
          />
        )}
        {pageStatus === 'loading' && (
          <View className="absolute inset-0 bg-background">
            <SkeletonGroup className="gap-3 px-gutter pt-3">
              <Skeleton className="h-20 rounded-control" />
              <Skeleton className="h-20 rounded-control" />
            </SkeletonGroup>
          </View>
        )}
      </View>
    </Screen>
  );
}
