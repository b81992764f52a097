import { useStore } from './useStore';
import { useAppModel } from '../context/AppModelContext';
import { DEFAULT_PREFERENCES, type Preferences } from '../domain/settings';

/** The defaults until the settings are read. */
export function usePreferences(): Preferences {
  return useStore(useAppModel().settings) ?? DEFAULT_PREFERENCES;
}
