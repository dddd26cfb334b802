import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '@/components';
import type { Photo } from '@/core/device';
import type { Kyc } from '@/core/query/kyc';
import { toIsoDate } from '../dateOfBirth';
import { useDetailsForm } from '../hooks/useDetailsForm';
import { useSteps } from '../hooks/useSteps';
import { DetailsStep } from './DetailsStep';
import { IntroStep } from './IntroStep';
import type { PhotoKind } from './PhotoFrame';
import { PhotoStep } from './PhotoStep';
import { ReviewStep } from './ReviewStep';

export function VerificationSteps({ kyc }: { kyc: Kyc }) {
  const { t } = useTranslation();
  const form = useDetailsForm(kyc);
  const [idPhoto, setIdPhoto] = useState<Photo | null>(null);
  const [selfie, setSelfie] = useState<Photo | null>(null);
  const { step, goToNextStep, editStep } = useSteps();
  const hasDraft = form.formState.isDirty || idPhoto !== null || selfie !== null;
  const { legalName, dateOfBirth } = form.getValues();

  function retakePhoto(kind: PhotoKind) {
    if (kind === 'selfie') setSelfie(null);
    else setIdPhoto(null);
    editStep(kind);
  }

  return (
    <>
      {step === 'intro' && <IntroStep kyc={kyc} onContinue={goToNextStep} />}
      {step === 'details' && <DetailsStep form={form} onContinue={goToNextStep} />}
      {step === 'idPhoto' && (
        <PhotoStep kind={step} photo={idPhoto} onChange={setIdPhoto} onContinue={goToNextStep} />
      )}
      {step === 'selfie' && (
        <PhotoStep kind={step} photo={selfie} onChange={setSelfie} onContinue={goToNextStep} />
      )}
      {step === 'review' && idPhoto && selfie && (
        <ReviewStep
          onEditDetails={() => editStep('details')}
          onRetake={retakePhoto}
          draft={{
            legalName: legalName.trim(),
            dateOfBirth: toIsoDate(dateOfBirth),
            idPhoto,
            selfie,
          }}
        />
      )}
      <DiscardGuard
        hasUnsavedInput={step === 'intro' && hasDraft}
        title={t('verification.discard.title')}
        message={t('verification.discard.message')}
      />
    </>
  );
}
