import * as Keychain from 'react-native-keychain';
import { biometrics } from './biometrics';

jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: { BIOMETRY_ANY: 'biometry', BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'either' },
  ACCESSIBLE: {},
  BIOMETRY_TYPE: { TOUCH_ID: 'TouchID', FINGERPRINT: 'Fingerprint', FACE_ID: 'FaceID' },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  getSupportedBiometryType: jest.fn(),
  isPasscodeAuthAvailable: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const keychain = jest.mocked(Keychain);
const PROMPT = { title: 'Unlock Sterna', cancelLabel: 'Cancel' };

beforeEach(() => {
  keychain.isPasscodeAuthAvailable.mockResolvedValue(true);
  keychain.getGenericPassword.mockResolvedValue({ password: 'value' } as Keychain.UserCredentials);
});

it.each([
  [Keychain.BIOMETRY_TYPE.FACE_ID, true, 'face'],
  [Keychain.BIOMETRY_TYPE.TOUCH_ID, true, 'fingerprint'],
  [Keychain.BIOMETRY_TYPE.FINGERPRINT, false, 'fingerprint'],
  [null, true, 'passcode'],
  [null, false, null],
])('maps biometry %s and passcode %s to %s', async (biometryType, hasPasscode, expectedMethod) => {
  keychain.getSupportedBiometryType.mockResolvedValue(biometryType);
  keychain.isPasscodeAuthAvailable.mockResolvedValue(hasPasscode);

  expect(await biometrics.getMethod()).toBe(expectedMethod);
});

it('succeeds when the protected entry is read', async () => {
  expect(await biometrics.authenticate(PROMPT)).toBe(true);
});

it('fails when the prompt is cancelled', async () => {
  keychain.getGenericPassword.mockRejectedValue(new Error('E_AUTH_CANCELED'));

  expect(await biometrics.authenticate(PROMPT)).toBe(false);
});

it('fails when the protected entry is missing', async () => {
  keychain.getGenericPassword.mockResolvedValue(false);

  expect(await biometrics.authenticate(PROMPT)).toBe(false);
});

it('requires biometrics where the prompt cannot offer the passcode', async () => {
  keychain.isPasscodeAuthAvailable.mockResolvedValue(false);
  await biometrics.authenticate(PROMPT);

  expect(keychain.setGenericPassword.mock.lastCall?.[2]?.accessControl).toBe(
    Keychain.ACCESS_CONTROL.BIOMETRY_ANY,
  );
});
