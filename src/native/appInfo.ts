import Constants from 'expo-constants';
import * as z from 'zod/mini';

import type { AppInfo } from '../services/services';

const appConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ supportAddress: z.string(), privacyPolicyUrl: z.string() }),
});

/** Reads the values that the build embeds from app.config.ts. */
export function readAppInfo(): AppInfo {
  const { version, extra } = appConfigSchema.parse(Constants.expoConfig);
  return { version, ...extra };
}
