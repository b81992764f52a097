import type { BackupRefusal, OpenBackupResult, OpenedBackup, RestoreCounts } from './appModel';
import { processInBatches } from './batches';
import type { LocalData } from './localData';
import type { Documents } from './services';
import { MAX_BACKUP_BYTES, parseBackup, parseBackupLine, parseBackupLineId, type Backup } from '../domain/backup';
import { selectRestorablePreferences } from '../domain/settings';

type RestoreOptions = Parameters<OpenedBackup['restore']>[0];

function refuseBackup(reason: BackupRefusal, cause?: unknown): OpenBackupResult {
  return { status: 'refused', reason, cause };
}

async function countDeletedSessions({ tombstones }: LocalData, { sessionLines }: Backup): Promise<number> {
  if (tombstones.getIds('deletedIds').length === 0) return 0;
  const sessionIds = new Set<string | null>();
  await processInBatches(sessionLines, (lines) => lines.forEach((line) => sessionIds.add(parseBackupLineId(line))));
  return tombstones.getIds('deletedIds').filter((id) => sessionIds.has(id)).length;
}

async function restoreBackup(
  { sessions, settings, tombstones, recovery }: LocalData,
  { header, sessionLines }: Backup,
  { includeDeleted, onProgress }: RestoreOptions,
): Promise<RestoreCounts> {
  let validCount = 0;
  let addedCount = 0;

  async function restoreBatch(lines: string[]): Promise<void> {
    const batch = lines.map(parseBackupLine).flatMap((result) => (result.status === 'valid' ? [result.value] : []));
    if (includeDeleted) await tombstones.removeTombstones(batch.map(({ summary }) => summary.id));
    validCount += batch.length;
    addedCount += await sessions.upsertSessions(batch);
  }

  await processInBatches(sessionLines, restoreBatch, onProgress);
  await sessions.importTombstones(header.tombstones);
  await settings.updateSettings(selectRestorablePreferences(await settings.loadSettings(), header.preferences));
  if (addedCount > 0) await recovery.markHistoryComplete();
  const expectedCount = Math.max(header.sessionCount, sessionLines.length);
  return { addedCount, skippedCount: validCount - addedCount, refusedCount: expectedCount - validCount };
}

export async function openBackup(
  documents: Documents,
  localData: LocalData,
  onRestored: () => void,
): Promise<OpenBackupResult> {
  let text: string;
  try {
    const pickedDocument = await documents.pickDocument();
    if (!pickedDocument) return { status: 'cancelled' };
    if (pickedDocument.byteCount > MAX_BACKUP_BYTES) return refuseBackup('tooLarge');
    text = await pickedDocument.readText();
    await localData.history.loadHistory();
  } catch (error) {
    return refuseBackup('unreadable', error);
  }

  const result = parseBackup(text);
  if (result.status !== 'valid') {
    return refuseBackup(result.status === 'invalid' ? 'notBackup' : 'newerVersion', result.error);
  }
  const restore: OpenedBackup['restore'] = async (options) => {
    const counts = await localData.history.applyChange(() => restoreBackup(localData, result.value, options));
    onRestored();
    return counts;
  };
  const deletedSessionCount = await countDeletedSessions(localData, result.value);
  return { status: 'opened', backup: { deletedSessionCount, restore } };
}
