import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Banner, Button, Card, DetailRow, Text } from '@/components';
import { getErrorMessage } from '@/core/api';
import { type KycDraft, useSubmitKyc } from '@/core/query/kyc';
import { useIsOffline } from '@/stores';
import { useFormatter } from '@/utils';
import { StepScreen } from './StepScreen';

const PHOTO_KINDS = ['idPhoto', 'selfie'] as const;

export function ReviewStep({ draft }: { draft: KycDraft }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const isOffline = useIsOffline();
  const submitKyc = useSubmitKyc();
  // A date without a time would be read as UTC, and shown a day early west of Greenwich.
  const localBirthDate = `${draft.dateOfBirth}T12:00:00`;

  return (
    <StepScreen
      step="review"
      footer={
        <>
          {submitKyc.isError && <Banner tone="down" message={getErrorMessage(submitKyc.error)} />}
          <Button
            label={t('verification.review.submit')}
            disabled={isOffline}
            loading={submitKyc.isPending}
            onPress={() => submitKyc.mutate(draft)}
          />
        </>
      }
    >
      <Card padding="details">
        <DetailRow label={t('verification.details.legalName')} value={draft.legalName} />
        <DetailRow
          label={t('verification.details.dateOfBirth')}
          value={format.date(localBirthDate)}
        />
      </Card>
      <View className="flex-row gap-3">
        {PHOTO_KINDS.map((kind) => (
          <View key={kind} className="flex-1 gap-2">
            <View className="aspect-[4/3] overflow-hidden rounded-card bg-raised">
              <Image source={draft[kind]} style={StyleSheet.absoluteFill} />
            </View>
            <Text variant="label" tone="muted" className="text-center">
              {t(`verification.${kind}.title`)}
            </Text>
          </View>
        ))}
      </View>
    </StepScreen>
  );
}
