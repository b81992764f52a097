import * as z from 'zod/mini';

import { parseVersionedJson, type ParseResult } from './schema';
import { sessionDetailSchema, watchSummarySchema, type Session } from './session';
import { validateSession } from './sessionValidation';

export const MAX_SESSION_FILE_BYTES = 10_000_000;

export const sessionFileSchema = z.extend(sessionDetailSchema, { session: watchSummarySchema });

export function parseSessionFile(text: string): ParseResult<Session> {
  const result = parseVersionedJson(text, sessionFileSchema);
  if (result.status !== 'valid') return result;
  const { session, ...detail } = result.value;
  return validateSession({ summary: { ...session, isRebuiltFromHealth: false }, detail });
}
