import type { NoteView } from '@/ports/vision';
import type { Basics } from '@/speech';
import { createAlarm } from '@/time/alarm';

import type { Run } from '../run';
import { createNoteTracker } from './noteTracker';

/** With no further note for this long, the wearer has probably shown them all. */
const TOTAL_AFTER_MS = 8000;
/** Later than this, the wearer may be holding another note. */
const VALUE_FRESH_MS = 8000;

export function sumOf(notes: number[]): number {
  return notes.reduce((sum, value) => sum + value, 0);
}

/** Speaks banknotes, and adds them up while the errand is to count. */
export function createMoney({ ports, stores, speech, t }: Basics, run: Run) {
  const idle = createAlarm(ports.clock);
  let track = createNoteTracker();

  const tell = (sentences: string | string[]) => void run.say(sentences, { priority: 'currency' });
  /** Replaces what was still to be said of an earlier note. */
  const tellOfNote = (sentences: string | string[], freshMs = Infinity) =>
    void run.say(sentences, { priority: 'currency', topic: 'note', freshMs });
  const totalOf = (notes: number[]) => t('money.total', { total: sumOf(notes) });
  const setCounted = (notes: number[]) =>
    stores.mode.setState({ errand: { kind: 'count', notes } });

  function counted(): number[] | null {
    const { errand } = stores.mode.getState();
    return errand?.kind === 'count' ? errand.notes : null;
  }

  function sayTotal(): void {
    const notes = counted();
    idle.clear();
    if (notes) tell(totalOf(notes));
  }

  function onNote(value: number, afterGap: boolean): void {
    const amount = t('money.note', { value });
    const notes = counted();
    run.record('currency', amount);
    if (!notes) return tellOfNote(amount, VALUE_FRESH_MS);
    speech.dropTopic('next-note');
    // With no gap, this may be the same note read another way.
    if (!afterGap) return tellOfNote([amount, t('money.notCounted')]);
    setCounted([...notes, value]);
    tellOfNote([amount, totalOf([...notes, value])]);
  }

  run.signal.addEventListener('abort', () => {
    const notes = counted();
    idle.clear();
    if (notes?.length) void speech.say(totalOf(notes));
  });

  return {
    sayTotal,

    /** Returns true while a value awaits its second frame. */
    see(view: NoteView): boolean {
      const news = track(view);
      if (news) idle.clear();
      if (news?.kind === 'note') onNote(news.value, news.afterGap);
      if (news?.kind === 'unclear') tellOfNote(t('money.unclear'), VALUE_FRESH_MS);
      if (news?.kind === 'gone' && counted()) {
        void run.say(t('money.next'), { priority: 'currency', topic: 'next-note' });
        idle.set(TOTAL_AFTER_MS, sayTotal);
      }
      return news?.kind === 'pending';
    },

    startCount(): void {
      track = createNoteTracker();
      setCounted([]);
      tell(t('money.start'));
    },

    undo(): void {
      const notes = counted() ?? [];
      const kept = notes.slice(0, -1);
      setCounted(kept);
      tell([
        notes.length ? t('money.undone', { value: notes[kept.length] }) : t('money.nothingToUndo'),
        totalOf(kept),
      ]);
    },
  };
}
