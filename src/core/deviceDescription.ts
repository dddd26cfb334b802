import { v4 as createUuid } from 'uuid';
import type { Schemas } from '@/core/api';
import type { DeviceServices, SecureStorage } from '@/core/device';

const DEVICE_ID_STORAGE_KEY = 'device.id';

async function getOrCreateDeviceId(storage: SecureStorage): Promise<string> {
  const savedId = await storage.getItem(DEVICE_ID_STORAGE_KEY).catch(() => null);
  if (savedId) {
    return savedId;
  }
  const id = createUuid();
  await storage.setItem(DEVICE_ID_STORAGE_KEY, id);
  return id;
}

/** The id outlives sessions, so that the server mails about a device only at its first sign-in. */
export async function describeDevice({
  secureStorage,
  system,
}: DeviceServices): Promise<Schemas['DeviceDescription']> {
  return {
    deviceId: await getOrCreateDeviceId(secureStorage).catch(() => null),
    deviceName: system.getDeviceName(),
  };
}
