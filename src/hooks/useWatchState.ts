import { useStore } from './useStore';
import { useAppModel } from '../context/AppModelContext';

export function useWatchState(): 'installed' | 'notInstalled' | 'notPaired' | 'unknown' {
  const status = useStore(useAppModel().watchStatus);
  if (status === null) return 'unknown';
  if (!status.isPaired) return 'notPaired';
  return status.isWatchAppInstalled ? 'installed' : 'notInstalled';
}
