import { splitIntoBatches } from './batches';
import type { LocalData } from './localData';
import type { InboxFile, WatchInbox } from './services';
import type { ParseResult } from '../domain/schema';
import type { Session } from '../domain/session';
import { MAX_SESSION_FILE_BYTES, parseSessionFile } from '../domain/sessionFile';

async function readSessionFile(watchInbox: WatchInbox, file: InboxFile): Promise<ParseResult<Session>> {
  if (file.byteCount > MAX_SESSION_FILE_BYTES) {
    const error = new Error(`byteCount is ${file.byteCount}; expected at most ${MAX_SESSION_FILE_BYTES}`);
    return { status: 'invalid', error };
  }
  return parseSessionFile(await watchInbox.readFile(file.name));
}

/** Null when the file is refused: an invalid one moves to quarantine, and a newer one waits for an app update. */
async function acceptFile(watchInbox: WatchInbox, { notices }: LocalData, file: InboxFile): Promise<Session | null> {
  const result = await readSessionFile(watchInbox, file);
  if (result.status === 'valid') return result.value;
  const cause = new Error(`Inbox file "${file.name}" was refused: ${result.error.message}`);
  notices.raiseNotice(result.status === 'invalid' ? 'invalidFile' : 'newerFile', cause);
  if (result.status === 'invalid') await watchInbox.quarantineFile(file.name);
  return null;
}

/**
 * Stores every session in the inbox, and only then acknowledges it and removes its file.
 * A file that cannot be read blocks no other: the call rejects once the rest are imported.
 */
export async function drainInbox(
  watchInbox: WatchInbox,
  localData: LocalData,
  acknowledgeSession: (sessionId: string) => Promise<void>,
): Promise<void> {
  const files = await watchInbox.listFiles();
  if (files.length === 0) return;
  const sessionIdsByFileName = new Map<string, string>();
  const readErrors: unknown[] = [];

  async function importBatch(batch: InboxFile[]): Promise<void> {
    const sessions: Session[] = [];
    for (const file of batch) {
      try {
        const session = await acceptFile(watchInbox, localData, file);
        if (!session) continue;
        sessions.push(session);
        sessionIdsByFileName.set(file.name, session.summary.id);
      } catch (error) {
        readErrors.push(error);
      }
    }
    await localData.sessions.upsertSessions(sessions);
  }

  await localData.history.applyChange(async () => {
    for (const batch of splitIntoBatches(files)) await importBatch(batch);
  });
  for (const [fileName, sessionId] of sessionIdsByFileName) {
    await acknowledgeSession(sessionId);
    await watchInbox.removeFile(fileName);
  }
  if (readErrors.length > 0) {
    throw new Error(`Reading failed for ${readErrors.length} of ${files.length} inbox files`, { cause: readErrors[0] });
  }
}
