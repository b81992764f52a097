import type { ProgressListener } from './appModel';
import { processInBatches } from './batches';
import type { LocalData } from './localData';
import type { Services } from './services';
import { formatBackup, formatBackupLine } from '../domain/backup';
import { getLocalDate } from '../domain/calendar';
import { sortByStart, type SessionSummary } from '../domain/session';
import { formatSessionCsv } from '../domain/sessionCsv';

export async function exportCsv({ documents, clock }: Services, { history, sessions }: LocalData): Promise<void> {
  await history.loadHistory();
  await documents.shareDocument({
    name: `ropebeat-sessions-${getLocalDate(clock.getNow())}.csv`,
    mimeType: 'text/csv',
    text: formatSessionCsv(sortByStart(sessions.listSummaries())),
  });
}

export async function exportBackup(
  { documents, clock }: Services,
  { history, sessions, settings, tombstones }: LocalData,
  onProgress: ProgressListener,
): Promise<void> {
  const sessionLines: string[] = [];

  async function appendBatch(batch: SessionSummary[]): Promise<void> {
    for (const { id } of batch) {
      const session = await sessions.readSession(id);
      if (session) sessionLines.push(formatBackupLine(session));
    }
  }

  await history.loadHistory();
  await processInBatches(sortByStart(sessions.listSummaries()), appendBatch, onProgress);
  const header = { preferences: await settings.loadSettings(), tombstones: [...tombstones.getIds('deletedIds')] };
  await documents.shareDocument({
    name: `ropebeat-backup-${getLocalDate(clock.getNow())}.jsonl`,
    mimeType: 'application/jsonl',
    text: formatBackup(header, sessionLines),
  });
}
