import type { Cancel } from './clock';

/** Reports the current value soon after subscribing, then each change. */
export type Watch<T> = (listener: (value: T) => void) => Cancel;

/** `callerId` is the call-screening role with contacts access. */
export type PermissionKind = 'microphone' | 'calls' | 'callerId' | 'notifications';

export interface Permissions {
  granted(kind: PermissionKind): Promise<boolean>;
  request(kind: PermissionKind): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface Notice {
  title: string;
  text: string;
  stopLabel: string;
  /** Present during a call. */
  hangUpLabel: string | null;
}

/** The foreground service that keeps the app awake behind a locked screen. */
export interface Background {
  /** Starts the service, or updates its notification. Rejects if Android refuses. */
  hold(notice: Notice): Promise<void>;
  release(): Promise<void>;
  onAction(listener: (action: 'stop' | 'hang_up') => void): Cancel;
}

export interface ScreenReader {
  watch: Watch<boolean>;
  /** Moves the reader's focus to a mounted view. */
  focus(view: object): void;
}

/** The part of AsyncStorage that the app uses. Each call is one transaction. */
export interface Storage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}
