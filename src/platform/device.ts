export interface Clock {
  getNow(): Date;
  /** IANA name, such as `Asia/Shanghai`. */
  getTimeZone(): string;
}

export interface DeviceLocale {
  /** BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  /** ISO 4217 code of the device's region. */
  currency: string;
  decimalSeparator: string;
}

export interface DeviceService {
  readonly appVersion: string;
  getLocale(): DeviceLocale;
  /** A React hook that returns the system's text size factor. */
  useFontScale(): number;
  /** A React hook that returns true once the system reports that there is no internet connection. */
  useIsOffline(): boolean;
  /** Applies the owner's theme to system interface such as pickers and the keyboard. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
  /** Calls `listener` each time the app becomes active. Returns the unsubscribe function. */
  subscribeToForeground(listener: () => void): () => void;
  /** The Android back button calls the latest `listener` instead of navigating. Returns the unsubscribe function. */
  interceptBackButton(listener: () => void): () => void;
  openSystemSettings(): Promise<void>;
  dialPhoneNumber(phoneNumber: string): Promise<void>;
  /** Defers the app's reload after a time zone change until the returned function is called. */
  deferReload(): () => void;
  /** Keeps the screen on until `task` settles. */
  keepAwakeDuring<Result>(task: () => Promise<Result>): Promise<Result>;
}

export interface Haptics {
  /** Never throws; a device without haptics does nothing. */
  playFeedback(type: 'selection' | 'success' | 'warning' | 'error'): void;
}
