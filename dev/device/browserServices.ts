import type { DeviceServices, NotificationData, Photo, TextFile } from '@/core/device';
import { BrowserPhotoCamera, BrowserQrScanner } from './BrowserCamera';
import { BrowserSecureWebForm } from './BrowserSecureWebForm';
import type { DeviceControls } from './controls';
import { drawPhoto } from './drawPhoto';
import { fakePushService } from './fakePushService';

const STORAGE_PREFIX = 'secure-storage:';

const tapListeners = new Set<(data: NotificationData) => void>();

const controls: DeviceControls = {
  cameraPermission: 'undetermined',
  notificationPermission: 'granted',
  countryCode: null,
  authenticationMethod: 'face',
  isAuthenticationSuccessful: true,
  scannedText: null,
  clipboardText: '',
  sharedTexts: [],
  sharedFiles: [],
  shownNotifications: [],
  openSettingsCount: 0,
  openedUrls: [],
  emitPush: fakePushService.emit,
  tapNotification(id) {
    const notification = controls.shownNotifications.find((shown) => shown.id === id);
    if (notification === undefined) {
      throw new Error(`No notification with id ${id} was shown`);
    }
    for (const listener of tapListeners) {
      listener(notification.data);
    }
  },
  ...window.sternaDeviceOverrides,
};
window.sternaDevice = controls;

function createPermission(field: 'cameraPermission' | 'notificationPermission') {
  return {
    getPermission: async () => controls[field],
    async requestPermission() {
      if (controls[field] === 'undetermined') {
        controls[field] = 'granted';
      }
      return controls[field];
    },
  };
}

function decodePhoto({ uri }: Photo): Blob {
  const binary = atob(uri.slice(uri.indexOf(',') + 1));
  const bytes = Uint8Array.from(binary, (character) => character.charCodeAt(0));
  return new Blob([bytes], { type: 'image/jpeg' });
}

function downloadFile({ fileName, mimeType, content }: TextFile) {
  const link = document.createElement('a');
  link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`;
  link.download = fileName;
  link.click();
}

export const browserServices: DeviceServices = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(STORAGE_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(STORAGE_PREFIX + key, value),
    removeItem: async (key) => localStorage.removeItem(STORAGE_PREFIX + key),
  },
  biometrics: {
    getMethod: async () => controls.authenticationMethod,
    authenticate: async () => controls.isAuthenticationSuccessful,
  },
  camera: {
    ...createPermission('cameraPermission'),
    PhotoCamera: BrowserPhotoCamera,
    QrScanner: BrowserQrScanner,
  },
  imagePicker: { pickPhoto: async () => drawPhoto('back') },
  uploads: {
    appendPhoto(formData, fieldName, photo) {
      formData.append(fieldName, decodePhoto(photo), `${fieldName}.jpg`);
    },
  },
  location: { getCountryCode: async () => controls.countryCode },
  push: fakePushService,
  notifications: {
    ...createPermission('notificationPermission'),
    async show(message) {
      if (controls.notificationPermission === 'granted') {
        controls.shownNotifications.push(message);
      }
    },
    async dismissAll() {
      controls.shownNotifications = [];
    },
    onTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    getLaunchTap: async () => null,
  },
  clipboard: {
    getText: async () => controls.clipboardText,
    setText(text) {
      controls.clipboardText = text;
      // The browser refuses the write when the page is not focused; `clipboardText` still has it.
      navigator.clipboard?.writeText(text).catch(() => {});
    },
  },
  share: {
    async shareText(text) {
      controls.sharedTexts.push(text);
    },
    async shareFile(file) {
      controls.sharedFiles.push(file);
      downloadFile(file);
    },
  },
  haptics: { trigger() {} },
  system: {
    async openSettings() {
      controls.openSettingsCount += 1;
    },
    async openUrl(url) {
      controls.openedUrls.push(url);
    },
    getDeviceName: () => 'Browser preview',
    async hideSplashScreen() {},
  },
  SecureWebForm: BrowserSecureWebForm,
  PrivacyCover: () => null,
};
