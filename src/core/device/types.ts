import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

/** `undetermined` means that a request shows the system prompt; `denied` needs system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** Keychain or Keystore entries, excluded from backups and from transfers to another device. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type AuthenticationMethod = 'face' | 'fingerprint' | 'passcode';

export interface AuthenticationPrompt {
  title: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** Resolves to null when the device has no screen lock. */
  getMethod(): Promise<AuthenticationMethod | null>;
  /** Prompts for biometrics with the passcode as fallback. False on cancellation or failure. */
  authenticate(prompt: AuthenticationPrompt): Promise<boolean>;
}

/** A local JPEG image. It is serializable, and `uri` is a valid `Image` source. */
export interface Photo {
  uri: string;
}

export interface PhotoCameraHandle {
  capturePhoto(): Promise<Photo>;
}

export interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>;
  facing: 'front' | 'back';
  style?: StyleProp<ViewStyle>;
  /** Called when the device has no such camera or the capture session fails. */
  onError(error: Error): void;
}

export interface QrScannerProps {
  style?: StyleProp<ViewStyle>;
  /** Called with the decoded text, unless it equals the text of the previous call. */
  onScan(text: string): void;
  /** Called when the device has no back camera or the capture session fails. */
  onError(error: Error): void;
}

/** The views draw only the camera preview. Mount them after the permission is granted. */
export interface Camera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  PhotoCamera: ComponentType<PhotoCameraProps>;
  QrScanner: ComponentType<QrScannerProps>;
}

export interface ImagePicker {
  /** Opens the system photo picker, which needs no permission. Null on cancellation. */
  pickPhoto(): Promise<Photo | null>;
}

interface Uploads {
  /** Adds `photo` to a multipart body as an `image/jpeg` file part. */
  appendPhoto(formData: FormData, fieldName: string, photo: Photo): void;
}

export interface DeviceLocation {
  /**
   * Resolves to the ISO 3166-1 alpha-2 code of the current position, with US territories as `US`.
   * Null when the permission is denied or no position is known after 5 s. Never rejects.
   */
  getCountryCode(): Promise<string | null>;
}

/** String values that identify the screen that a notification opens. */
export type NotificationData = Record<string, string>;

export interface PushMessage {
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

export interface PushService {
  /** Starts message delivery for the signed-in user. */
  register(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface LocalNotifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** `channelName` is the translated name that Android's notification settings display. */
  show(message: PushMessage, channelName: string): Promise<void>;
  /** Removes the app's notifications from the notification centre. */
  dismissAll(): Promise<void>;
  /** Reports taps while the process is running, in the foreground or the background. */
  onTap(listener: (data: NotificationData) => void): Unsubscribe;
  /** Resolves once to the data of the notification whose tap launched the app, else to null. */
  getLaunchTap(): Promise<NotificationData | null>;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

export interface TextFile {
  /** Includes the extension, as in `statement.csv`. */
  fileName: string;
  mimeType: string;
  content: string;
}

/** Both functions also resolve when the user dismisses the share sheet. */
export interface Share {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
}

export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error';

interface Haptics {
  trigger(feedback: HapticFeedback): void;
}

export interface SecureWebFormProps {
  /** The provider's page. Its fields are never readable by the app. */
  url: string;
  /** The URL that the page navigates to when it is done. It is intercepted and never loaded. */
  returnUrl: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  /** Called once, with `returnUrl` and the query string that the provider appended. */
  onComplete(completionUrl: string): void;
  onLoad?(): void;
  onError(error: Error): void;
}

export interface DeviceSystem {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** The model name for the list of signed-in devices, such as `Google Pixel 8` or `iPhone`. */
  getDeviceName(): string;
  /** Removes the launch screen. Call it when the first screen has rendered. */
  hideSplashScreen(): Promise<void>;
}

/** Every capability that needs a native module. The entry point passes these to `App`. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  biometrics: Biometrics;
  camera: Camera;
  imagePicker: ImagePicker;
  uploads: Uploads;
  location: DeviceLocation;
  push: PushService;
  notifications: LocalNotifications;
  clipboard: Clipboard;
  share: Share;
  haptics: Haptics;
  system: DeviceSystem;
  SecureWebForm: ComponentType<SecureWebFormProps>;
  /** Hides the screen from the app switcher. Mount it once, as the last child of the root view. */
  PrivacyCover: ComponentType;
}
