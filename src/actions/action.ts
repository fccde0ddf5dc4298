import type { Phrase } from '@/i18n';
import type { Screen } from '@/navigation/screens';
import type { IconName } from '@/theme/icons';
import type { Intent } from '@/voice/intents';

/** One definition gives the button, its voice command and its line in "help". */
export interface Action {
  /** Saying the label always works, whatever else does. */
  label: Phrase;
  icon: IconName;
  /** The screens where it works. */
  on: readonly Screen[];
  /** Further screens where its meaning works, though its bare label would be unclear. */
  alsoOn?: readonly Screen[];
  when?(): boolean;
  /** Meanings that trigger it: an intent, or an intent with the one argument it must have. */
  means?: (Intent | `${Intent}:${string}`)[];
  /** For "help", where the command needs more words than the label. */
  example?: Phrase;
  /** `arg` is what the command carried, such as a name; empty from a button. */
  run(arg: string): unknown;
}
