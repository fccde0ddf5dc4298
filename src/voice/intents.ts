import type { Language } from '@/i18n/languages';
import type { Script } from '@/ports/vision';

/** What the app is waiting for. `idle` allows every screen's commands. */
export type HearingState = 'idle' | 'ringing' | 'in_call' | 'confirm' | 'number';

type PlainIntent =
  | 'none'
  | 'help'
  | 'status'
  | 'back'
  | 'stop'
  | 'pause'
  | 'resume'
  | 'repeat'
  | 'next_line'
  | 'previous_line'
  | 'faster'
  | 'slower'
  | 'describe'
  | 'try_again'
  | 'count_money'
  | 'undo'
  | 'total'
  | 'enrol'
  | 'add_contact'
  | 'list'
  | 'clear_history'
  | 'delete_all'
  | 'register'
  | 'keyboard'
  | 'save'
  | 'skip'
  | 'cancel'
  | 'answer'
  | 'reject'
  | 'hang_up'
  | 'yes'
  | 'no';

export type Command =
  | { intent: PlainIntent; arg?: undefined }
  | { intent: 'mode'; arg: 'things' | 'read' | 'faces' | 'walk' }
  | {
      intent: 'open';
      arg: 'modes' | 'calls' | 'history' | 'settings' | 'connect' | 'people' | 'about';
    }
  /** COCO's English name. */
  | { intent: 'find'; arg: string }
  /** The name as it was heard, still to be matched against contacts or faces. */
  | { intent: 'call'; arg: string }
  /** As for `call`; empty when no name was said ("delete this"). */
  | { intent: 'delete' | 'edit'; arg: string }
  /** Digits: "call 112", "call an ambulance", "dial 98765 43210". */
  | { intent: 'dial'; arg: string }
  /** Every digit spoken, with no plus. */
  | { intent: 'phone_number'; arg: string }
  | { intent: 'language'; arg: Language }
  | { intent: 'script'; arg: Script | 'auto' }
  | { intent: 'verbosity'; arg: 'brief' | 'full' }
  | { intent: 'theme'; arg: 'navy' | 'light' | 'yellow' }
  | { intent: 'online_describe' | 'online_speech'; arg: 'on' | 'off' };

export type Intent = Command['intent'];
