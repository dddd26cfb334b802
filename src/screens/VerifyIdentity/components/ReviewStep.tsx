import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Banner, Button } from '@/components';
import { getErrorMessage } from '@/core/api';
import { type KycDraft, useSubmitKyc } from '@/core/query/kyc';
import { useIsOffline } from '@/stores';
import { DetailsCard } from './DetailsCard';
import type { PhotoKind } from './PhotoFrame';
import { VerificationStep } from './VerificationStep';

const PHOTO_KINDS = ['idPhoto', 'selfie'] as const;

interface ReviewStepProps {
  draft: KycDraft;
  onEditDetails: () => void;
  onRetake: (kind: PhotoKind) => void;
}

export function ReviewStep({ draft, onEditDetails, onRetake }: ReviewStepProps) {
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
      <View className="gap-1">
        <DetailsCard legalName={draft.legalName} dateOfBirth={draft.dateOfBirth} />
        <Button
          label={t('verification.review.edit')}
          variant="ghost"
          size="medium"
          disabled={submitKyc.isPending}
          onPress={onEditDetails}
        />
      </View>
      <View className="flex-row gap-3">
        {PHOTO_KINDS.map((kind) => (
          <View key={kind} className="flex-1 gap-1">
            <View className="aspect-[4/3] overflow-hidden rounded-card bg-raised">
              <Image
                source={draft[kind]}
                alt={t(`verification.${kind}.title`)}
                style={StyleSheet.absoluteFill}
              />
            </View>
            <Button
              label={t('verification.camera.retake')}
              aria-label={t(`verification.${kind}.retake`)}
              variant="ghost"
              size="medium"
              disabled={submitKyc.isPending}
              onPress={() => onRetake(kind)}
            />
          </View>
        ))}
      </View>
    </VerificationStep>
  );
}
