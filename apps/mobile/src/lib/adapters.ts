import type { AddressBook } from './address-book';

export type Unsubscribe = () => void;

/** Small values. A write is durable when `set` returns. */
export interface KeyValueStorage {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  listKeys(): string[];
  /** Reports keys written by another browser tab. Absent where the app has one process. */
  onExternalChange?(listener: (key: string) => void): Unsubscribe;
}

export interface AsyncStorage {
  get(key: string): Promise<string | undefined>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** JPEG files of photos that the server has not yet attached to a post. */
export interface PhotoFiles {
  save(photoId: string, sourceUri: string): Promise<void>;
  read(photoId: string): Promise<Blob | undefined>;
  findUri(photoId: string): Promise<string | undefined>;
  remove(photoId: string): Promise<void>;
}

/** Downloaded copies of the server's images, for reading offline. */
export interface ImageStore {
  /** Downloads `url` unless it is already stored, and returns its size in bytes. */
  download(url: string): Promise<number>;
  /** Returns the URI from which to display `url`. */
  resolveUri(url: string): string;
  removeAllExcept(urls: string[]): Promise<void>;
}

export interface Clock {
  /** Epoch milliseconds by the device's own, possibly wrong, clock. */
  getTime(): number;
  /** Returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

/** Exclusive named locks, shared by every process that shares the storage. */
export interface Locks {
  runExclusive<Result>(name: string, task: () => Promise<Result>): Promise<Result>;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface PushMessage {
  text: string;
  /** The app route that the message opens. */
  path: string;
}

export interface PushGateway {
  register(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  unregister(): Promise<void>;
}

/** Everything that the data layer needs from the platform. The entry point passes it in. */
export interface Adapters {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  fetch(request: Request): Promise<Response>;
  openSocket(url: string, handlers: SocketHandlers): Socket;
  keyValueStorage: KeyValueStorage;
  cacheStorage: AsyncStorage;
  secureStorage: AsyncStorage;
  photoFiles: PhotoFiles;
  imageStore: ImageStore;
  /** Deletes exports, picked files and viewed images. Absent in a browser. */
  clearTemporaryFiles?(): Promise<void>;
  /** Resolves once no tap is in progress. */
  waitForPressEnd?: () => Promise<void>;
  onNetworkChange(listener: () => void): Unsubscribe;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  clock: Clock;
  createId(): string;
  locks: Locks;
  /** Absent in a browser that has no contacts. */
  addressBook?: AddressBook;
  pushGateway?: PushGateway;
}
