import type { MessageKey, Phrase } from '@/i18n';
import type { Box, Picture } from '@/ports/vision';

import type { Doubt } from './records';

export type ModeName = 'things' | 'read' | 'faces' | 'enrol' | 'walk';
export type Band = 'near' | 'mid' | 'far';

export interface Outline {
  box: Box;
  label?: Phrase;
}

type Errand = { kind: 'count'; notes: number[] } | { kind: 'find'; label: string };

interface ModeState {
  active: ModeName | null;
  paused: boolean;
  /** Held in memory only. */
  view: { picture: Picture; outlines: Outline[] } | null;
  errand: Errand | null;
  obstacle: { name: MessageKey; band: Band } | null;
  enrolled: { taken: number; wanted: number } | null;
}

export const NO_MODE: ModeState = {
  active: null,
  paused: false,
  view: null,
  errand: null,
  obstacle: null,
  enrolled: null,
};

export interface ReadingLine extends Doubt {
  text: string;
}

export interface Reading {
  lines: ReadingLine[];
  index: number;
  status: 'playing' | 'paused' | 'finished';
}

export const NO_READING: Reading = { lines: [], index: 0, status: 'finished' };
