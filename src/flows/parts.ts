import type { CallPermissions } from '@/calls/permissions';
import type { Forms } from '@/forms';
import type { Player } from '@/modes/read/player';
import type { RunParts } from '@/modes/run';
import type { Switchboard } from '@/modes/switchboard';
import type { Navigation } from '@/navigation';
import type { Dialogue } from '@/voice/dialogue';
import type { Listener } from '@/voice/listener';
import type { Microphone } from '@/voice/microphone';

/** The lower layers, which a flow joins into one of the wearer's tasks. */
export interface FlowParts extends RunParts {
  navigation: Navigation;
  microphone: Microphone;
  listener: Listener;
  dialogue: Dialogue;
  callPermissions: CallPermissions;
  forms: Forms;
  switchboard: Switchboard;
  player: Player;
}
