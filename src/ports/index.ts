import type { Clock } from './clock';
import type { Phone } from './phone';
import type { Recogniser } from './recogniser';
import type { SerialPort } from './serial';
import type { Speaker } from './speaker';
import type { Background, Permissions, ScreenReader, Storage, Watch } from './system';
import type { LocalVision, RemoteRequest, RemoteVision } from './vision';

/** Everything that the app needs from the world. Each entry point builds one. */
export interface Ports {
  clock: Clock;
  serial: SerialPort;
  speaker: Speaker;
  recogniser: Recogniser;
  phone: Phone;
  vision: LocalVision;
  remoteVision(request: RemoteRequest): RemoteVision;
  storage: Storage;
  permissions: Permissions;
  background: Background;
  screenReader: ScreenReader;
  /** One strong vibration, also with the screen locked. */
  pulse(): void;
  /** True only when the internet is reachable. */
  watchOnline: Watch<boolean>;
  /** True while the app is on screen. */
  watchFocus: Watch<boolean>;
  /** True when the system's font is so large that words need the screen's whole width. */
  watchLargeText: Watch<boolean>;
  /** A random UUID. */
  newId(): string;
}
