import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, useToast } from '@/components';
import { type Photo, type PhotoCameraHandle, useDeviceServices } from '@/core/device';
import { useCameraPermission } from '@/core/device/useCameraPermission';
import { PhotoFrame, type PhotoKind } from './PhotoFrame';
import { VerificationStep } from './VerificationStep';

interface CaptureStepProps {
  kind: PhotoKind;
  onCapture: (photo: Photo) => void;
}

export function CaptureStep({ kind, onCapture }: CaptureStepProps) {
  const { t } = useTranslation();
  const { camera, haptics, system } = useDeviceServices();
  const permission = useCameraPermission();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const capture = useMutation({
    mutationFn: async () => cameraRef.current?.capturePhoto(),
    onMutate: () => haptics.trigger('impact'),
    onSuccess: (photo) => photo && onCapture(photo),
    onError: () => setHasCameraFailed(true),
  });

  if (permission === 'denied' || hasCameraFailed) {
    const cause = hasCameraFailed ? 'failed' : 'denied';
    return (
      <VerificationStep step={kind} footer={<PickPhotoButton onPick={onCapture} />}>
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title={t(`verification.camera.${cause}Title`)}
          message={t(`verification.camera.${cause}Message`)}
          action={
            hasCameraFailed
              ? { label: t('verification.camera.retry'), onPress: () => setHasCameraFailed(false) }
              : { label: t('verification.camera.openSettings'), onPress: system.openSettings }
          }
          className="grow"
        />
      </VerificationStep>
    );
  }

  return (
    <VerificationStep
      step={kind}
      footer={
        <Button
          label={t('verification.camera.capture')}
          icon={Camera}
          disabled={permission !== 'granted'}
          loading={capture.isPending}
          onPress={capture.mutate}
        />
      }
    >
      <PhotoFrame kind={kind}>
        {permission === 'granted' && (
          <camera.PhotoCamera
            ref={cameraRef}
            facing={kind === 'selfie' ? 'front' : 'back'}
            style={StyleSheet.absoluteFill}
            onError={() => setHasCameraFailed(true)}
          />
        )}
      </PhotoFrame>
    </VerificationStep>
  );
}

function PickPhotoButton({ onPick }: { onPick: (photo: Photo) => void }) {
  const { t } = useTranslation();
  const { imagePicker } = useDeviceServices();
  const toast = useToast();
  const pick = useMutation({
    mutationFn: () => imagePicker.pickPhoto(),
    onSuccess: (photo) => photo && onPick(photo),
    onError: () => toast.showError(t('verification.camera.pickFailed')),
  });

  return (
    <Button
      label={t('verification.camera.pick')}
      variant="secondary"
      loading={pick.isPending}
      onPress={pick.mutate}
    />
  );
}
