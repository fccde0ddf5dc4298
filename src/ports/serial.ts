import type { Cancel } from './clock';

export interface SerialPort {
  /** Whether glasses are on the cable now, and whether Android lets the app open them. */
  probe(): Promise<'absent' | 'needs-permission' | 'ready'>;
  /** Shows Android's USB prompt. Resolves false on a refusal or if the cable is pulled. */
  requestPermission(): Promise<boolean>;
  open(baud: number): Promise<void>;
  write(bytes: Uint8Array): Promise<void>;
  /** Safe on a closed port, and never causes a detach event. */
  close(): Promise<void>;
  onData(listener: (bytes: Uint8Array) => void): Cancel;
  /** May repeat for one plugging-in. */
  onAttach(listener: () => void): Cancel;
  /** The cable was pulled or the open port broke. May repeat. */
  onDetach(listener: () => void): Cancel;
}
