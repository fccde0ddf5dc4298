import { render } from '@/i18n';
import type { Navigation } from '@/navigation';
import type { Screen } from '@/navigation/screens';
import type { Basics } from '@/speech';
import { type Draft, type FieldId, NO_DRAFT } from '@/stores/conversation';
import type { Dialogue } from '@/voice/dialogue';

import { type Field, inquiryFor } from './dictation';

interface Form {
  screen: Screen;
  fields: Field[];
  /** One field a page. */
  paged?: boolean;
  values?: Draft['values'];
  recordId?: string;
  /** Stores the checked values and leaves the screen. If that fails, the form stays as it is. */
  save(values: Record<FieldId, string>): Promise<unknown>;
  /** Absent when there is nowhere to go back to. */
  leave?(): void;
}

export type Forms = ReturnType<typeof createForms>;

/** The one open form. Voice and keyboard fill the same draft and pass the same checks. */
export function createForms(parts: Basics & { navigation: Navigation; dialogue: Dialogue }) {
  const { stores, speech, t, navigation, dialogue } = parts;
  const draft = () => stores.draft.getState();
  let form: Form | null = null;
  let dictation = new AbortController();
  let busy = false;

  function stopDictation(): void {
    dictation.abort();
  }

  function setValue(id: FieldId, text: string): void {
    stores.draft.setState(({ values, errors }) => ({
      values: { ...values, [id]: text },
      errors: { ...errors, [id]: undefined },
    }));
  }

  function toKeyboard(id = draft().fields[draft().step]): void {
    stopDictation();
    stores.draft.setState({ typing: true, step: draft().fields.indexOf(id) });
  }

  async function dictate(): Promise<void> {
    const field = form?.fields[draft().step];
    // No recogniser spells an address well enough to send pictures to it.
    if (!field || field.id === 'address' || stores.call.getState().phase !== 'idle') return;
    stopDictation();
    const { signal } = (dictation = new AbortController());
    stores.draft.setState({ typing: false });
    const outcome = await dialogue.ask(inquiryFor(parts, field, signal));
    if (signal.aborted || outcome === 'cancelled') return;
    if (outcome === 'back') return back();
    if (typeof outcome === 'string') {
      toKeyboard();
      return void speech.say(
        t(field.id === 'language' ? 'form.chooseOnScreen' : 'form.offerKeyboard'),
      );
    }
    setValue(field.id, outcome.value);
    advance();
  }

  /** Moves on from the current field, as the keyboard's enter key does. */
  function advance(): void {
    const { step, fields } = draft();
    if (form?.paged || step === fields.length - 1) void submit();
    else goToStep(step + 1);
  }

  function goToStep(step: number): void {
    stores.draft.setState({ step });
    if (form?.paged)
      void speech.say(t('welcome.step', { step: step + 1, steps: form.fields.length }), {
        topic: 'title',
      });
    if (!draft().typing) void dictate();
    else if (form) void speech.say(t(form.fields[step].question), { topic: 'form' });
  }

  /** The clean values, or null after showing and speaking what is wrong. */
  function check(fields: Field[]): Record<FieldId, string> | null {
    const values = { language: '', name: '', phone: '', address: '' };
    const errors: Draft['errors'] = {};
    for (const field of fields) {
      const checked = field.check(draft().values[field.id] ?? '');
      if ('error' in checked) errors[field.id] = checked.error;
      else values[field.id] = checked.value;
    }
    const step = draft().fields.findIndex((id) => errors[id]);
    if (step < 0) return values;
    stores.draft.setState({ errors, step });
    void speech.say(
      Object.values(errors).map((error) => render(error, t)),
      { topic: 'form' },
    );
    return null;
  }

  async function submit(): Promise<void> {
    if (!form || busy) return;
    const mine = form;
    const { step } = draft();
    const turnsPage = mine.paged && step < mine.fields.length - 1;
    stopDictation();
    const values = check(turnsPage ? [mine.fields[step]] : mine.fields);
    if (!values) return;
    busy = true;
    await (turnsPage
      ? mine.fields[step].onAccepted?.(values[mine.fields[step].id])
      : mine.save(values));
    busy = false;
    if (turnsPage && form === mine) goToStep(step + 1);
  }

  async function back(): Promise<void> {
    if (!form) return;
    const { paged, leave, values: before = {} } = form;
    const { step, fields, values } = draft();
    stopDictation();
    if (!leave || (paged && step > 0)) return goToStep(Math.max(0, step - 1));
    const changed = fields.some((id) => (values[id] ?? '') !== (before[id] ?? ''));
    if (
      !changed ||
      (await dialogue.confirm('form.discard', { yes: 'actions.discard', destructive: true }))
    )
      leave();
    else goToStep(step);
  }

  // Talk on a call must not end up in the form.
  stores.call.subscribe(({ phase }) =>
    phase === 'idle' && !draft().typing ? dictate() : stopDictation(),
  );

  return {
    dictate,
    submit,
    back,
    setValue,
    stopDictation,
    toKeyboard,
    advance,

    type(id: FieldId, text: string): void {
      toKeyboard(id);
      setValue(id, text);
    },

    /** Shows the form. It stays silent until `dictate` is called. */
    open(next: Form): void {
      stopDictation();
      form = next;
      const { values = {}, recordId = null } = next;
      const { region } = stores.settings.getState();
      stores.draft.setState({
        ...NO_DRAFT,
        fields: next.fields.map(({ id }) => id),
        values,
        recordId,
        region,
      });
      navigation.go(next.screen);
      navigation.onLeaving([next.screen], () => {
        if (form !== next) return;
        form = null;
        stopDictation();
        stores.draft.setState(NO_DRAFT);
      });
    },
  };
}
