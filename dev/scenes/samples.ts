import { cannedFace, cannedObject, type CannedView } from '../standIns/cannedVision';
import { PAGES } from './pages';

/** Each JPEG in this folder, with what the canned vision answers for it. */
export const SAMPLES = {
  'english-page': { title: 'English', canned: PAGES['english-page'] },
  'hindi-page': { title: 'Hindi', canned: PAGES['hindi-page'] },
  'tamil-page': { title: 'Tamil', canned: PAGES['tamil-page'] },
  bill: { title: 'Bill', canned: PAGES.bill },
  'two-columns': { title: 'Columns', canned: PAGES['two-columns'] },
  'upside-down': { title: 'Upside down', canned: PAGES['upside-down'] },
  sign: { title: 'Sign', canned: PAGES.sign },
  cup: { title: 'Cup', canned: { objects: [cannedObject('cup', 0.9, [160, 20, 295, 350])] } },
  cat: { title: 'Cat', canned: { objects: [cannedObject('cat', 0.9, [10, 10, 600, 460])] } },
  'specimen-500': { title: '500 card', canned: { note: { value: 500, confidence: 0.99 } } },
  'face-1': { title: 'First face', canned: { faces: [cannedFace(1, [250, 100, 135, 150])] } },
  'face-2': { title: 'Second face', canned: { faces: [cannedFace(2, [215, 150, 225, 240])] } },
  'two-faces': {
    title: 'Two faces',
    canned: { faces: [cannedFace(1, [95, 95, 130, 140]), cannedFace(2, [415, 115, 140, 150])] },
  },
  wall: { title: 'Empty wall', canned: {} },
  dark: { title: 'Dark', canned: { dark: true } },
} satisfies Record<string, { title: string; canned: Partial<CannedView> }>;

export type SampleName = keyof typeof SAMPLES;
