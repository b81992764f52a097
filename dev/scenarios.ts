import { buildDemoHistory } from './demoHistory';
import { buildEdgeCaseHistory } from './edgeCaseHistory';

export const SCENARIO_NAMES = ['demo', 'fresh', 'trial', 'trialExpired', 'newPhone', 'edgeCases', 'tenYears'] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

export interface Scenario {
  label: string;
  daysSinceFirstLaunch: number;
  isUnlocked?: boolean;
  buildFiles: (now: Date) => string[];
  /** How many of the files reach the phone; the others exist only in Health. All of them by default. */
  deliveredFileCount?: number;
}

const DEMO_DAY_COUNT = 425;
const TEN_YEARS_DAY_COUNT = 3650;

export const SCENARIOS: Record<ScenarioName, Scenario> = {
  demo: {
    label: 'Demo',
    daysSinceFirstLaunch: DEMO_DAY_COUNT,
    isUnlocked: true,
    buildFiles: (now) => buildDemoHistory({ now, dayCount: DEMO_DAY_COUNT }),
  },
  fresh: { label: 'Fresh install', daysSinceFirstLaunch: 0, buildFiles: () => [] },
  trial: { label: 'In trial', daysSinceFirstLaunch: 2, buildFiles: (now) => buildDemoHistory({ now, dayCount: 3 }) },
  trialExpired: {
    label: 'Trial expired',
    daysSinceFirstLaunch: 20,
    buildFiles: (now) => buildDemoHistory({ now, dayCount: 20 }),
  },
  newPhone: {
    label: 'New phone',
    daysSinceFirstLaunch: 0,
    buildFiles: (now) => buildDemoHistory({ now, dayCount: 120 }),
    deliveredFileCount: 0,
  },
  edgeCases: { label: 'Edge cases', daysSinceFirstLaunch: 5, buildFiles: buildEdgeCaseHistory, deliveredFileCount: 3 },
  tenYears: {
    label: 'Ten years',
    daysSinceFirstLaunch: TEN_YEARS_DAY_COUNT,
    isUnlocked: true,
    buildFiles: (now) => buildDemoHistory({ now, dayCount: TEN_YEARS_DAY_COUNT, sessionCount: TEN_YEARS_DAY_COUNT }),
  },
};
