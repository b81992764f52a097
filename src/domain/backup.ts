import * as z from 'zod/mini';

import { formatVersionedJson, idSchema, parseJson, parseVersionedJson, type ParseResult } from './schema';
import { sessionSchema, type Session } from './session';
import { validateSession } from './sessionValidation';
import { preferencesSchema } from './settings';

export const MAX_BACKUP_MEGABYTES = 200;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const BACKUP_TYPE = 'ropebeatBackup';

const typeSchema = z.object({ type: z.literal(BACKUP_TYPE) });
const sessionIdSchema = z.object({ summary: z.object({ id: idSchema }) });
const headerSchema = z.object({
  /** Reveals a file that was truncated between two lines. */
  sessionCount: z.int().check(z.gte(0)),
  preferences: preferencesSchema,
  tombstones: z.array(idSchema),
});
type BackupHeader = z.infer<typeof headerSchema>;

export interface Backup {
  header: BackupHeader;
  sessionLines: string[];
}

export function formatBackupLine(session: Session): string {
  return JSON.stringify(session);
}

export function formatBackup(fields: Omit<BackupHeader, 'sessionCount'>, sessionLines: readonly string[]): string {
  // Parsing drops every setting that is not a preference, so the trial and the unlock stay out of the file.
  const header = headerSchema.parse({ ...fields, sessionCount: sessionLines.length });
  return [formatVersionedJson({ type: BACKUP_TYPE, ...header }), ...sessionLines, ''].join('\n');
}

/** Checks the header only. Each session line is parsed when it is restored. */
export function parseBackup(text: string): ParseResult<Backup> {
  // `trim` also removes a byte order mark and the CR of a CRLF.
  const [headerLine = ''] = text.trimStart().split('\n', 1);
  const type = parseJson(headerLine, typeSchema);
  if (type.status !== 'valid') return type;
  const header = parseVersionedJson(headerLine, headerSchema);
  if (header.status !== 'valid') return header;

  const lines = text.split('\n').filter((line) => line.trim() !== '');
  return { status: 'valid', value: { header: header.value, sessionLines: lines.slice(1) } };
}

export function parseBackupLine(line: string): ParseResult<Session> {
  const result = parseJson(line, sessionSchema);
  return result.status === 'valid' ? validateSession(result.value) : result;
}

/** Reads the id without the cost of validating the session; null when the line has none. */
export function parseBackupLineId(line: string): string | null {
  const result = parseJson(line, sessionIdSchema);
  return result.status === 'valid' ? result.value.summary.id : null;
}
