import { subDays } from 'date-fns/subDays';

import { buildDemoSessionFile, type DemoSessionOptions } from './demoSession';
import { createRandom } from './random';

const EDGE_CASES: Record<string, Pick<DemoSessionOptions, 'plan' | 'jumper' | 'hasHealthAccess' | 'overrides'>> = {
  twentySecondsWithoutHealth: {
    plan: { mode: 'free', jumpCount: 42 },
    jumper: { cadenceJpm: 126, meanRunSeconds: 60 },
    hasHealthAccess: false,
  },
  twoHoursInShortRuns: { plan: { mode: 'free', jumpCount: 7_400 }, jumper: { cadenceJpm: 140, meanRunSeconds: 10 } },
  recovered: {
    plan: { mode: 'target', targetCount: 640 },
    jumper: { cadenceJpm: 132, meanRunSeconds: 70 },
    overrides: { status: 'recovered', targetCount: 1_000 },
  },
  /** Too long for its runs and speed curve to fit in Health's metadata. */
  sixHours: { plan: { mode: 'free', jumpCount: 27_000 }, jumper: { cadenceJpm: 128, meanRunSeconds: 18 } },
};

/** One session for each case, newest first. */
export function buildEdgeCaseHistory(now: Date): string[] {
  const random = createRandom(1_234_567);
  return Object.values(EDGE_CASES).map((edgeCase, index) =>
    buildDemoSessionFile({ ...edgeCase, sequenceNumber: index, startedAt: subDays(now, index + 1), random }),
  );
}
