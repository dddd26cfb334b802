import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Button } from '@/components';
import type { Photo } from '@/core/device';
import { CaptureStep } from './CaptureStep';
import { PhotoFrame, type PhotoKind } from './PhotoFrame';
import { VerificationStep } from './VerificationStep';

interface PhotoStepProps {
  kind: PhotoKind;
  photo: Photo | null;
  onChange: (photo: Photo | null) => void;
  onContinue: () => void;
}

/** The camera, and then the photo to accept or retake. */
export function PhotoStep({ kind, photo, onChange, onContinue }: PhotoStepProps) {
  const { t } = useTranslation();
  if (!photo) {
    return <CaptureStep kind={kind} onCapture={onChange} />;
  }

  return (
    <VerificationStep
      step={kind}
      message={t(`verification.${kind}.check`)}
      footer={
        <>
          <Button label={t('verification.camera.use')} onPress={onContinue} />
          <Button
            label={t('verification.camera.retake')}
            variant="secondary"
            onPress={() => onChange(null)}
          />
        </>
      }
    >
      <PhotoFrame kind={kind}>
        <Image
          source={photo}
          alt={t(`verification.${kind}.title`)}
          style={StyleSheet.absoluteFill}
        />
      </PhotoFrame>
    </VerificationStep>
  );
}
