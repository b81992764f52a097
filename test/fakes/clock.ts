import type { Clock } from '../../src/services/services';

export interface FakeClock extends Clock {
  setNow: (timestamp: string) => void;
}

export function createFakeClock(initialTimestamp: string): FakeClock {
  let currentTimestamp = initialTimestamp;
  return {
    getNow: () => new Date(currentTimestamp),
    setNow: (timestamp) => {
      currentTimestamp = timestamp;
    },
  };
}
