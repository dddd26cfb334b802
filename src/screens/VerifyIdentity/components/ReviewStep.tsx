import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Banner, Button, Text } from '@/components';
import { getErrorMessage } from '@/core/api';
import { type KycDraft, useSubmitKyc } from '@/core/query/kyc';
import { useIsOffline } from '@/stores';
import { DetailsCard } from './DetailsCard';
import { VerificationStep } from './VerificationStep';

const PHOTO_KINDS = ['idPhoto', 'selfie'] as const;

export function ReviewStep({ draft }: { draft: KycDraft }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const submitKyc = useSubmitKyc();

  return (
    <VerificationStep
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
      <DetailsCard legalName={draft.legalName} dateOfBirth={draft.dateOfBirth} />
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
    </VerificationStep>
  );
}
