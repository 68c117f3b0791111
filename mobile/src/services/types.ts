/** Interfaces of everything that the app needs from the device. An entry point supplies them. */

export type Unsubscribe = () => void;

export type PaidPlan = 'basic_year' | 'premium_month' | 'premium_year';

export interface StorePlan {
  plan: PaidPlan;
  /** Price for one billing period, as the store formats it. */
  displayPrice: string;
  /** The same price in units of `currencyCode`. */
  price: number;
  currencyCode: string;
}

export interface StoreTransaction {
  store: 'apple' | 'google';
  /** Apple's transaction id or Google's purchase token. */
  transactionId: string;
}

export type PurchaseResult =
  | { status: 'success'; transaction: StoreTransaction }
  | { status: 'cancelled' | 'pending' | 'refused' };

/** Every method that returns a promise rejects when the store is unreachable. */
export interface Billing {
  readonly store: StoreTransaction['store'];
  /** Sets the user id that later purchases carry to the store. */
  setAccountId(accountId: string): void;
  getPlans(): Promise<StorePlan[]>;
  purchase(plan: PaidPlan): Promise<PurchaseResult>;
  /** Synchronizes with the store, which may prompt for the store account's credentials. */
  restore(): Promise<StoreTransaction | null>;
  /** Reads the current subscription without any prompt. */
  currentEntitlement(): Promise<StoreTransaction | null>;
  /** Must be called only after the server has stored `transaction`. */
  finishTransaction(transaction: StoreTransaction): Promise<void>;
  /** Reports transactions that complete outside `purchase`, such as approved pending ones. */
  onTransaction(listener: (transaction: StoreTransaction) => void): Unsubscribe;
}

export interface PushEvent {
  trigger: 'received' | 'tapped';
  kind: 'message' | 'missed_call' | 'subscription_expired';
  /** Present when `kind` is `message`. */
  messageId?: string;
}

export interface Push {
  /** Creates the notification channels and registers the device. Shows no permission prompt. */
  register(): Promise<void>;
  /** Rejects on iOS until APNs has answered; `onTokenRefresh` then reports the token. */
  token(): Promise<string>;
  /** A tap that precedes the first listener, as in a cold start, is delivered to that listener. */
  onMessage(listener: (event: PushEvent) => void): Unsubscribe;
  onTokenRefresh(listener: (token: string) => void): Unsubscribe;
  setBadgeCount(unreadCount: number): Promise<void>;
  /** Removes the badge and the notifications, then invalidates the token, which fails offline. */
  unregister(): Promise<void>;
}

export interface PlaybackOptions {
  startPositionMs: number;
  speed: number;
  onProgress(positionMs: number): void;
  /** Called at the end of the file and on an interruption, but not after `stop`. */
  onEnd(): void;
}

/** Plays one file at a time: `start` replaces the current playback. */
export interface AudioPlayer {
  start(uri: string, options: PlaybackOptions): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Valid between `start` and the end of that playback, as is `setSpeed`. */
  seek(positionMs: number): Promise<void>;
  setSpeed(speed: number): Promise<void>;
  stop(): Promise<void>;
}

export interface RecordingProgress {
  durationMs: number;
  /** Input level from 0 to 1. */
  level: number;
}

export interface Recording {
  /** Playable by `AudioPlayer` until the next recording starts. */
  uri: string;
  content: ArrayBuffer;
  contentType: string;
}

export interface AudioRecorder {
  /** After `onInterruption`, as in an incoming call, `stop` returns the audio recorded so far. */
  start(
    onProgress: (progress: RecordingProgress) => void,
    onInterruption: () => void,
  ): Promise<void>;
  stop(): Promise<Recording>;
}

/** Size-capped disk cache. `fileName` includes the extension; URIs are playable by `AudioPlayer`. */
export interface AudioCache {
  listFiles(): Promise<string[]>;
  findFile(fileName: string): Promise<string | null>;
  saveFile(fileName: string, content: ArrayBuffer): Promise<string>;
  removeFile(fileName: string): Promise<void>;
  clear(): Promise<void>;
}

/** Encrypted key-value storage for cached server state and device preferences. */
export interface OfflineCache {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface TokenStorage {
  loadToken(): Promise<string | null>;
  saveToken(accessToken: string): Promise<void>;
  removeToken(): Promise<void>;
}

export type PermissionName = 'microphone' | 'contacts' | 'notifications';

/** `requestable` can still show the system prompt; `denied` changes only in system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface DeviceContact {
  id: string;
  name: string;
  /** As stored in the address book: not normalized and possibly invalid. */
  phoneNumbers: { label: string; number: string }[];
}

export interface AddressBook {
  getContacts(): Promise<DeviceContact[]>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and then on each change. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Device {
  isTablet(): boolean;
  getModel(): string;
  getAppVersion(): string;
}

export interface Links {
  /** Opens an `https:` or `tel:` URL. Rejects when the system refuses it. */
  openUrl(url: string): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): void;
}

/** Both methods also resolve when the user dismisses the share sheet. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareAudio(uri: string, fileName: string): Promise<void>;
}

export interface Haptics {
  trigger(kind: 'selection' | 'success' | 'error'): void;
}

export interface CrashReporter {
  recordError(error: Error): void;
}

export interface Services {
  apiUrl: string;
  addressBook: AddressBook;
  audioCache: AudioCache;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  billing: Billing;
  clipboard: Clipboard;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  device: Device;
  haptics: Haptics;
  links: Links;
  offlineCache: OfflineCache;
  permissions: Permissions;
  push: Push;
  sharing: Sharing;
  tokenStorage: TokenStorage;
}
