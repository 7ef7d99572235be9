import type { ComponentType } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export type Unsubscribe = () => void;
export type HttpHeaders = Record<string, string>;

/** Encrypted storage for the session token. Keys match `[A-Za-z0-9._-]+`. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
}

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's database that the app uses. */
export interface Database {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  /** Not isolated: any statement sent to this connection meanwhile joins the transaction. */
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

export interface DatabaseStore {
  open(name: string): Promise<Database>;
  /** Deletes a closed database that exists. */
  delete(name: string): Promise<void>;
}

export interface UploadRequest {
  /** The stored image file, sent as the multipart field `file`. */
  name: string;
  url: string;
  headers: HttpHeaders;
  /** Additional multipart text fields. */
  fields: Record<string, string>;
  signal: AbortSignal;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface DownloadRequest {
  /** The file to create or replace. */
  name: string;
  url: string;
  headers: HttpHeaders;
  signal?: AbortSignal;
}

/**
 * Files in the documents directory, addressed by a relative name such as `captures/1.jpg`.
 * Store names and never URIs: the iOS container path changes when the app is updated.
 */
export interface FileStore {
  /**
   * Copies `sourceUri` to `name`, replacing an existing file, and deletes a source that the iOS
   * share extension wrote. Rejects when storage is full or the source is empty.
   */
  persist(sourceUri: string, name: string): Promise<void>;
  /** Returns a URI for expo-image or expo-image-manipulator. */
  getUri(name: string): string;
  exists(name: string): Promise<boolean>;
  /** Resolves also when the file does not exist. */
  delete(name: string): Promise<void>;
  /** Resolves for every HTTP status and has no timeout. Rejects on a network error or abort. */
  upload(request: UploadRequest): Promise<UploadResponse>;
  /** Rejects on a status other than 2xx, a network error or abort, and then leaves `name` as it was. */
  download(request: DownloadRequest): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, possibly asynchronously, and on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppStateMonitor {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** The cache key of an image is its URL, so a displayed source must not set `cacheKey`. */
export interface ImageCache {
  /** Resolves to false if the image could not be loaded. */
  prefetch(url: string, headers: HttpHeaders): Promise<boolean>;
  clear(): Promise<void>;
}

export interface Sharing {
  shareText(message: string): Promise<void>;
  /** Opens the share sheet for a file of the `FileStore`; the recipient sees its base name. */
  shareFile(name: string, options: { mimeType: string; dialogTitle?: string }): Promise<void>;
}

export interface SharedFile {
  /** A temporary file, to be copied with `FileStore.persist`. */
  uri: string;
  mimeType: string;
}

export interface ShareIntentReceiver {
  /**
   * Calls `listener` once for each share from another app, including the one that launched the app.
   * A share that could not be read arrives as an empty list. Supports one subscriber.
   */
  subscribe(listener: (files: SharedFile[]) => void): Unsubscribe;
}

/** Incoming deep links, without the internal links of the iOS share extension. */
export interface LinkReceiver {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface QrScannerProps {
  isTorchOn: boolean;
  /** Called for every camera frame that contains a QR code, so one label is reported many times. */
  onScan: (data: string) => void;
  /** Called if the camera cannot start, for example while another app uses it. */
  onMountError?: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface PushMessage {
  productionId?: string;
}

export interface PushService {
  /** `token` is the session token. It authorises calls to the API and is not for a push vendor. */
  register(token: string): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  secureStore: SecureStore;
  keyValueStore: KeyValueStore;
  databases: DatabaseStore;
  files: FileStore;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  /** Returns a random UUID. */
  generateId(): string;
  imageCache: ImageCache;
  sharing: Sharing;
  shareIntents: ShareIntentReceiver;
  links: LinkReceiver;
  /** The camera preview. Render it only after the camera permission was granted. */
  QrScanner: ComponentType<QrScannerProps>;
  push: PushService;
  /** Sets the theme of native views, such as pickers. "auto" follows the phone. */
  setColorScheme(scheme: "light" | "dark" | "auto"): void;
}
