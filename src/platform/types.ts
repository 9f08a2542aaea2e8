import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export type EventSocketHandlers = {
  onOpen: () => void;
  onMessage: (data: string) => void;
  onClose: (code: number) => void;
};

export type EventSocket = { send: (data: string) => void; close: () => void };

export type Connectivity = {
  /** Calls `listener` each time the server becomes reachable or unreachable. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
  refresh: () => void;
};

export type Credentials = { token: string; userId: string };

export type TokenStorage = {
  loadCredentials: () => Promise<Credentials | null>;
  saveCredentials: (credentials: Credentials) => Promise<void>;
  deleteCredentials: () => Promise<void>;
};

export type CrashReporter = { recordError: (error: Error) => void };

export type Reminder = { orderId: string; title: string; body: string; delaySeconds: number };

export type Reminders = {
  requestPermission: () => Promise<boolean>;
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  cancelReminder: (orderId: string) => Promise<void>;
  listOrderIds: () => Promise<string[]>;
  /** Also reports the press that launched the app. */
  subscribeToPresses: (listener: (orderId: string) => void) => Unsubscribe;
};

export type ScannerViewProps = { onScan: (data: string) => void };

export type Scanner = {
  requestPermission: () => Promise<boolean>;
  /** Fills its parent, and calls `onScan` for every frame that contains a QR code. */
  ScannerView: ComponentType<ScannerViewProps>;
};

/** A phone uploads from a file URI and a browser from a Blob, so the platform builds the body. */
export type UploadFile = { name: string; buildFormData: (fieldName: string) => FormData };

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { status: 'picked'; file: UploadFile; previewUri: string }
  | { status: 'cancelled' }
  | { status: 'permission_denied' };

export type Files = {
  /** Resolves to null when the user cancels. */
  pickMenuFile: () => Promise<UploadFile | null>;
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickResult>;
  shareCsvFile: (name: string, content: ArrayBuffer) => Promise<void>;
};

export type Haptics = { playImpact: () => void; playSuccess: () => void };

export type TimePickerProps = {
  label: string;
  /** A time of day, "HH:MM:SS". */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
};

export type NetworkServices = {
  httpClient: AxiosInstance;
  openEventSocket: (handlers: EventSocketHandlers) => EventSocket;
  connectivity: Connectivity;
};

export type DeviceServices = {
  tokenStorage: TokenStorage;
  scanner: Scanner;
  files: Files;
  haptics: Haptics;
  /** Opens the system print dialog. Resolves also when the user closes it without printing. */
  printHtml: (html: string) => Promise<void>;
  /** Prevents the screen from locking until the returned function is called. */
  keepScreenAwake: () => Unsubscribe;
  openSystemSettings: () => void;
  /** A modal picker that is open while it is mounted. */
  TimePicker: ComponentType<TimePickerProps>;
};

/** Everything that differs between a phone, the browser preview and a test. */
export type PlatformServices = NetworkServices &
  DeviceServices & { crashReporter: CrashReporter; reminders: Reminders };
