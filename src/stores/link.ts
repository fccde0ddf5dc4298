export type LinkFault = 'denied' | 'port' | 'silent' | 'unsupported' | 'unstable';

export interface DeviceLink {
  state: 'none' | 'permission' | 'connecting' | 'connected' | 'error';
  fault: LinkFault | null;
  hwVersion: 2 | 3 | null;
  firmware: string;
  batteryPct: number | null;
  lastSeenAt: Date | null;
}

export const NO_LINK: DeviceLink = {
  state: 'none',
  fault: null,
  hwVersion: null,
  firmware: '',
  batteryPct: null,
  lastSeenAt: null,
};
