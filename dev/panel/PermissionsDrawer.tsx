import { useStore } from 'zustand';

import type { PermissionKind } from '@/ports/system';

import type { Grant } from '../standIns/permissions';
import { useBench } from './benchContext';
import { Choice, Drawer, Segments } from './controls';

const GRANTS = [
  ['granted', 'Granted'],
  ['when-asked', 'When asked'],
  ['denied', 'Denied'],
] as const;
const KINDS: [PermissionKind, string][] = [
  ['microphone', 'Microphone'],
  ['calls', 'Calls'],
  ['callerId', 'Caller ID'],
  ['notifications', 'Notifications'],
];

export function PermissionsDrawer() {
  const { glasses, permissions, watches } = useBench();
  const grants = useStore(permissions);

  // On a phone this takes a visit to the system settings, and the app looks again on its return.
  function change(kind: PermissionKind, grant: Grant) {
    watches.setState({ focus: false });
    permissions.setState({ [kind]: grant });
    watches.setState({ focus: true });
  }

  return (
    <Drawer
      title="Permissions"
      icon="shield-checkmark-outline"
      about={grants.settingsOpened ? 'The app asked to open these' : 'USB, microphone, calls'}
    >
      <Choice label="USB" store={glasses} field="usb" options={GRANTS} />
      {KINDS.map(([kind, label]) => (
        <Segments
          key={kind}
          label={label}
          options={GRANTS}
          value={grants[kind]}
          onChange={(grant) => change(kind, grant)}
        />
      ))}
    </Drawer>
  );
}
