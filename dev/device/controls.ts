import type {
  AuthenticationMethod,
  PermissionStatus,
  PushMessage,
  TextFile,
} from '@/core/device/types';

/**
 * The state of the browser preview's simulated device, exposed as `window.sternaDevice`.
 * Assign to its fields at any time, or set `window.sternaDeviceOverrides` before the page loads.
 */
export interface DeviceControls {
  /** A request changes `undetermined` to `granted` and leaves the other values unchanged. */
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  /** Null simulates a denied location permission. */
  countryCode: string | null;
  authenticationMethod: AuthenticationMethod | null;
  isAuthenticationSuccessful: boolean;
  /** A mounted QR scanner reports this text and resets the field to null. */
  scannedText: string | null;
  clipboardText: string;
  sharedTexts: string[];
  sharedFiles: TextFile[];
  shownNotifications: PushMessage[];
  openSettingsCount: number;
  openedUrls: string[];
  emitPush(message: PushMessage): void;
  tapNotification(id: string): void;
}

declare global {
  interface Window {
    sternaDevice: DeviceControls;
    sternaDeviceOverrides?: Partial<DeviceControls>;
  }
}
