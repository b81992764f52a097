import { createHistoryPublisher, type HistoryPublisher } from './historyPublisher';
import { createJsonStorage } from './jsonStorage';
import { createNotices, type Notices } from './notices';
import { createRecovery, type Recovery } from './recovery';
import type { Services } from './services';
import { createSessionRepository, type SessionRepository } from './sessionRepository';
import { createSettingsRepository, type SettingsRepository } from './settingsRepository';
import { createTombstoneRepository, type TombstoneRepository } from './tombstoneRepository';

/** The phone's own state, which the watch, Health, backup and purchase services share. */
export interface LocalData {
  notices: Notices;
  settings: SettingsRepository;
  recovery: Recovery;
  tombstones: TombstoneRepository;
  sessions: SessionRepository;
  history: HistoryPublisher;
}

export function createLocalData(services: Services): LocalData {
  const notices = createNotices();
  const storage = createJsonStorage(services, notices);
  const settings = createSettingsRepository(services, storage, notices);
  const recovery = createRecovery(services, storage, settings);
  const tombstones = createTombstoneRepository(storage);
  const sessions = createSessionRepository({
    storage,
    tombstones,
    onCorruptSummaries: recovery.markHistoryIncomplete,
    onCorruptDetail: recovery.requestResend,
  });
  const history = createHistoryPublisher({ storage, notices, settings, sessions, recovery });
  return { notices, settings, recovery, tombstones, sessions, history };
}
