import { createContext, use } from 'react';

import type { RunningBench } from '../bench';

export const BenchContext = createContext<RunningBench | null>(null);

export function useBench(): RunningBench {
  return use(BenchContext)!;
}
