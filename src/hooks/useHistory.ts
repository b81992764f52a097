import { useStore } from './useStore';
import { useAppModel } from '../context/AppModelContext';
import type { HistoryState } from '../services/appModel';

export function useHistory(): HistoryState {
  return useStore(useAppModel().history);
}
