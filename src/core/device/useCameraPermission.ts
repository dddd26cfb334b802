import { useEffect, useState } from 'react';
import { useIsForeground } from '@/core/useAppState';
import { useDeviceServices } from './DeviceServicesContext';
import type { PermissionStatus } from './types';

/** Requests the permission on mount, and notices a grant in system settings. Null until answered. */
export function useCameraPermission(): 'granted' | 'denied' | null {
  const { camera } = useDeviceServices();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const isRefused = status !== null && status !== 'granted';

  useEffect(() => {
    camera.requestPermission().then(setStatus, () => setStatus('denied'));
  }, [camera]);

  useEffect(() => {
    if (isRefused && isForeground) {
      camera.getPermission().then(setStatus);
    }
  }, [camera, isRefused, isForeground]);

  return isRefused ? 'denied' : status;
}
