import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { DeviceServices, Photo, PhotoCameraProps, SecureStorage } from '@/core/device';

const FAKE_PHOTO: Photo = { uri: 'file:///cache/photo.jpg' };

function FakePhotoCamera({ ref, ...props }: PhotoCameraProps) {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => FAKE_PHOTO }), []);
  return <View testID="photo-camera" {...props} />;
}

function createMemoryStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => {
      items.set(key, value);
    }),
    removeItem: jest.fn(async (key) => {
      items.delete(key);
    }),
  };
}

function createGrantedPermission() {
  return {
    getPermission: jest.fn().mockResolvedValue('granted'),
    requestPermission: jest.fn().mockResolvedValue('granted'),
  };
}

/**
 * Creates services whose functions are Jest mocks that succeed. Change a result with
 * `jest.mocked(services.camera.requestPermission).mockResolvedValue('denied')`, and drive a view
 * with `fireEvent(screen.getByTestId('qr-scanner'), 'scan', text)`.
 */
export function createFakeDeviceServices(): DeviceServices {
  return {
    secureStorage: createMemoryStorage(),
    biometrics: {
      getMethod: jest.fn().mockResolvedValue('face'),
      authenticate: jest.fn().mockResolvedValue(true),
    },
    camera: {
      ...createGrantedPermission(),
      PhotoCamera: FakePhotoCamera,
      QrScanner: (props) => <View testID="qr-scanner" {...props} />,
    },
    imagePicker: { pickPhoto: jest.fn().mockResolvedValue(FAKE_PHOTO) },
    uploads: { appendPhoto: jest.fn() },
    location: { getCountryCode: jest.fn().mockResolvedValue(null) },
    push: { register: jest.fn().mockResolvedValue(undefined), onMessage: jest.fn(() => jest.fn()) },
    notifications: {
      ...createGrantedPermission(),
      show: jest.fn().mockResolvedValue(undefined),
      dismissAll: jest.fn().mockResolvedValue(undefined),
      onTap: jest.fn(() => jest.fn()),
      getLaunchTap: jest.fn().mockResolvedValue(null),
    },
    clipboard: { getText: jest.fn().mockResolvedValue(''), setText: jest.fn() },
    share: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    haptics: { trigger: jest.fn() },
    system: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSettings: jest.fn().mockResolvedValue(undefined),
      getDeviceName: jest.fn(() => 'Test phone'),
      hideSplashScreen: jest.fn().mockResolvedValue(undefined),
    },
    SecureWebForm: (props) => <View testID="secure-web-form" {...props} />,
    PrivacyCover: () => null,
  };
}
