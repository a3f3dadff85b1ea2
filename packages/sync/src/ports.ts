import type { ChangeListener, ChangeSocket, SecretStorage } from '@mbi/client';
import type { AxiosAdapter } from 'axios';

/** The part of AsyncStorage that the device uses. `setMany` writes every entry or none. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

export type Cancel = () => void;

export interface Clock {
  now(): number;
  /** A monotonic clock. It may stand still while the device sleeps. */
  uptimeMs(): number;
  after(delayMs: number, task: () => void): Cancel;
  /** For work that must not come between a tap and its screen. Without it, a timer serves. */
  whenIdle?(task: () => void): Cancel;
}

/** Everything that the device takes from its platform. */
export interface Ports {
  /** Opens the storage of that name. Names hold letters, digits and hyphens only. */
  openStorage(name: string): KeyValueStorage;
  secrets: SecretStorage;
  newId(): string;
  /** The server to use when the user names none. */
  defaultServerUrl?: string;
  /** Reports the connection being lost and regained. Subscribed anew for each signed-in server. */
  watchConnection(serverUrl: string, onChange: (isOnline: boolean) => void): Cancel;
  watchForeground(onForeground: () => void): Cancel;
  /** Asks the platform never to clear storage by itself, and tells whether it agreed. */
  keepStorage?(): Promise<boolean>;

  /** These default to the real clock, axios's own adapter and Socket.IO. */
  clock?: Clock;
  httpAdapter?: AxiosAdapter;
  openChangeSocket?(serverUrl: string, listener: ChangeListener): ChangeSocket;
}
