import type { FlowParts } from './parts';
import type { Registration } from './registration';

export async function eraseEverything(
  { stores, speech, t, dialogue, switchboard }: FlowParts,
  registration: Registration,
): Promise<void> {
  if (
    !(await dialogue.confirm('erase.confirm', {
      yes: 'actions.deleteEverything',
      destructive: true,
    }))
  )
    return;
  const mode = switchboard.active();
  switchboard.end();
  // Put in words now: afterwards the app no longer knows the wearer's language.
  const farewell = { text: t('erase.done'), language: speech.language() };
  if (!(await stores.vault.erase()))
    return void speech.say([mode && t('modes.off', { mode: t(`screens.${mode}`) })]);
  speech.hush();
  void speech.say(farewell.text, { language: farewell.language });
  await registration.start();
}
