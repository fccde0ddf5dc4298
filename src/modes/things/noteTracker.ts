import type { NoteView } from '@/ports/vision';

import { isSure } from './sightings';

const AGREEING_FRAMES = 2;
const GAP_FRAMES = 2;
const UNCLEAR_FRAMES = 4;
/** Clutter can look a little like a note for good, so that no gap is ever sure. */
const DOUBTFUL_GAP_FRAMES = 6;
const SURELY_ABSENT = 0.2;
const SURELY_PRESENT = 0.8;

type NoteNews =
  /** `afterGap` is false when the last note was never seen to leave. */
  | { kind: 'note'; value: number; afterGap: boolean }
  /** One frame shows a value that the next must confirm. */
  | { kind: 'pending' | 'gone' | 'unclear' };

/** Follows banknotes from frame to frame. An unsure frame is neither a note nor a gap. */
export function createNoteTracker() {
  let spoken: number | null = null;
  let advised = false;
  let faintFrames = 0;
  let mayHaveLeft = false;
  let streak: { of: number | 'gap' | 'unclear' | 'unsure'; length: number } = {
    of: 'unsure',
    length: 0,
  };

  return function see({ note, presence }: NoteView): NoteNews | null {
    const look =
      presence < SURELY_ABSENT ? 'gap' : presence >= SURELY_PRESENT ? 'unclear' : 'unsure';
    const seen = note && isSure(note) ? note.value : look;
    streak = { of: seen, length: seen === streak.of ? streak.length + 1 : 1 };

    faintFrames = presence < 0.5 ? faintFrames + 1 : 0;
    mayHaveLeft ||= faintFrames >= DOUBTFUL_GAP_FRAMES;

    if (typeof seen === 'number' && (seen !== spoken || mayHaveLeft)) {
      if (streak.length < AGREEING_FRAMES) return { kind: 'pending' };
      const afterGap = spoken === null;
      spoken = seen;
      mayHaveLeft = false;
      return { kind: 'note', value: seen, afterGap };
    }
    if (seen === 'gap' && streak.length === GAP_FRAMES) {
      const hadNote = spoken !== null;
      spoken = null;
      advised = false;
      return hadNote ? { kind: 'gone' } : null;
    }
    if (seen === 'unclear' && streak.length >= UNCLEAR_FRAMES && spoken === null && !advised) {
      advised = true;
      return { kind: 'unclear' };
    }
    return null;
  };
}
