import * as Keychain from 'react-native-keychain';
import type { AuthenticationPrompt, Biometrics } from '../types';

const SERVICE = 'user-presence';

/**
 * The keychain prompts only when a protected entry is used, so this writes and reads one. It is
 * recreated each time because changing the screen lock invalidates its key.
 */
async function accessProtectedEntry({ title, cancelLabel }: AuthenticationPrompt) {
  // Android 10 and earlier cannot offer the passcode in the biometric prompt.
  const accessControl = (await Keychain.isPasscodeAuthAvailable())
    ? Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE
    : Keychain.ACCESS_CONTROL.BIOMETRY_ANY;
  const options = {
    service: SERVICE,
    accessControl,
    authenticationPrompt: { title, cancel: cancelLabel },
  };

  await Keychain.resetGenericPassword({ service: SERVICE });
  await Keychain.setGenericPassword(SERVICE, SERVICE, {
    ...options,
    accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    // Without an explicit type, Android falls back to a key that needs no authentication.
    storage: Keychain.STORAGE_TYPE.AES_GCM,
  });
  return Keychain.getGenericPassword(options);
}

export const biometrics: Biometrics = {
  async getMethod() {
    switch (await Keychain.getSupportedBiometryType()) {
      case null:
      case undefined:
        return (await Keychain.isPasscodeAuthAvailable()) ? 'passcode' : null;
      case Keychain.BIOMETRY_TYPE.TOUCH_ID:
      case Keychain.BIOMETRY_TYPE.FINGERPRINT:
        return 'fingerprint';
      default:
        return 'face';
    }
  },

  async authenticate(prompt) {
    try {
      return (await accessProtectedEntry(prompt)) !== false;
    } catch {
      // The keychain rejects on cancellation, lockout and a failed match alike.
      return false;
    }
  },
};
