/** How long a call takes in a fake's `slow` mode. */
export const SLOW_CALL_MS = 2000;

export interface ModeControl<Mode> {
  getMode: () => Mode;
  setMode: (mode: Mode) => void;
}

export function createModeControl<Mode>(initialMode: Mode): ModeControl<Mode> {
  let currentMode = initialMode;
  return {
    getMode: () => currentMode,
    setMode: (mode) => {
      currentMode = mode;
    },
  };
}

export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}
