import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import { useAppModel } from '../context/AppModelContext';

interface Haptics {
  playSelectionHaptic: () => void;
  playDeletionHaptic: () => void;
}

export function useHaptics(): Haptics {
  const { settings } = useAppModel();
  function playIfEnabled(playHaptic: () => Promise<void>): void {
    if (settings.getState()?.haptics) void playHaptic();
  }
  return {
    playSelectionHaptic: () => playIfEnabled(selectionAsync),
    playDeletionHaptic: () => playIfEnabled(() => notificationAsync(NotificationFeedbackType.Warning)),
  };
}
