import Clipboard from '@react-native-clipboard/clipboard';
import HapticFeedback from 'react-native-haptic-feedback';
import { createPushService } from '@/core/push/createPushService';
import type { DeviceServices } from '../types';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { imagePicker } from './imagePicker';
import { location } from './location';
import { createNotifications } from './notifications';
import { PrivacyCover } from './PrivacyCover';
import { SecureWebForm } from './SecureWebForm';
import { secureStorage } from './secureStorage';
import { share } from './share';
import { system } from './system';

const HAPTIC_TYPES = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

/** Only the phone entry points import this module, because it loads the native modules. */
export const phoneServices: DeviceServices = {
  secureStorage,
  biometrics,
  camera,
  imagePicker,
  uploads: {
    appendPhoto(formData, fieldName, { uri }) {
      formData.append(fieldName, { uri, name: `${fieldName}.jpg`, type: 'image/jpeg' });
    },
  },
  location,
  push: createPushService(),
  notifications: createNotifications(),
  clipboard: {
    getText: () => Clipboard.getString(),
    setText: (text) => Clipboard.setString(text),
  },
  share,
  haptics: { trigger: (feedback) => HapticFeedback.trigger(HAPTIC_TYPES[feedback]) },
  system,
  SecureWebForm,
  PrivacyCover,
};
