import { useRef, useState } from 'react';

import type { Progress, ProgressListener } from '../services/appModel';

export interface Task {
  isRunning: boolean;
  /** Null until the work reports its size. */
  progress: Progress | null;
  start: () => void;
}

/** Tracks one long-running command. `performWork` reports its own failures, and can offer `restart` for them. */
export function useTask(
  performWork: (controls: { onProgress: ProgressListener; restart: () => void }) => Promise<void>,
): Task {
  const [isRunning, setIsRunning] = useState(false);
  const [progress, setProgress] = useState<Progress | null>(null);
  // A toast or a timer can call `start` from an earlier render, whose `isRunning` is stale.
  const isRunningRef = useRef(false);

  function start(): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void performWork({ onProgress: setProgress, restart: start }).finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
      setProgress(null);
    });
  }

  return { isRunning, progress, start };
}
