import type { BillingErrorCode, HealthErrorCode } from './errors';
import type { WatchStatus } from './services';
import type { HistoryOverview, SessionIndex } from '../domain/history';
import type { SessionDetail } from '../domain/session';
import type { Preferences, Settings } from '../domain/settings';
import type { Store, Unsubscribe } from '../utils/store';

export interface HistoryState {
  /** Null until read. The stored overview comes first, and the one recomputed from the sessions replaces it. */
  overview: HistoryOverview | null;
  /** Null until read. */
  sessions: SessionIndex | null;
  /** The settings or the history could not be read; `refresh` tries again. */
  hasReadError: boolean;
  /** Stored sessions were quarantined, so the history is incomplete until a reload or a restore. */
  hasQuarantinedSessions: boolean;
}

/** A failure of background work that the user must hear of. There is at most one notice of a kind. */
export interface Notice {
  kind: 'writeFailed' | 'watchSyncFailed' | 'invalidFile' | 'newerFile' | 'corruptValue' | 'healthDeletionPending';
  /** Null when trying again cannot help. */
  retry: (() => void) | null;
  /** The first error behind the notice, for debugging. It is not text for the user. */
  cause?: unknown;
}

export interface Progress {
  completedCount: number;
  totalCount: number;
}
export type ProgressListener = (progress: Progress) => void;

export type ReloadResult =
  | {
      status: 'completed';
      addedCount: number;
      savedToHealthCount: number;
      unsavedCount: number;
      unreadableCount: number;
    }
  | { status: HealthErrorCode | 'writeFailed'; cause: unknown };

export type BackupRefusal = 'tooLarge' | 'notBackup' | 'newerVersion' | 'unreadable';

export interface RestoreCounts {
  addedCount: number;
  skippedCount: number;
  refusedCount: number;
}

/** A backup that has been read and checked. Nothing is stored until `restore` is called. */
export interface OpenedBackup {
  /** How many of its sessions the user has deleted since. */
  deletedSessionCount: number;
  /** Rejects when a write fails. */
  restore: (options: { includeDeleted: boolean; onProgress: ProgressListener }) => Promise<RestoreCounts>;
}

export type OpenBackupResult =
  | { status: 'opened'; backup: OpenedBackup }
  | { status: 'refused'; reason: BackupRefusal; cause?: unknown }
  | { status: 'cancelled' };

export type PurchaseOutcome = 'unlocked' | 'pending' | 'cancelled' | BillingErrorCode;
export type RestorePurchaseOutcome = 'restored' | 'nothingToRestore' | 'cancelled' | BillingErrorCode;

/** The state and the commands that the screens use. A command rejects only where its comment says so. */
export interface AppModel {
  history: Store<HistoryState>;
  /** Null until read. */
  settings: Store<Settings | null>;
  /** Null until known. */
  watchStatus: Store<WatchStatus | null>;
  notices: Store<readonly Notice[]>;

  /** Launch: reads storage, drains the inbox, retries Health work, and listens to the watch and the store. */
  start: () => Unsubscribe;
  /** Return to the foreground, or Retry: reads what could not be read, drains the inbox and checks the unlock. */
  refresh: () => Promise<void>;
  dismissNotice: (kind: Notice['kind']) => void;

  /** Shows in `settings` at once. A failed write raises a notice. */
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;

  /** Null when the detail was quarantined. Rejects when storage cannot be read. */
  readSessionDetail: (sessionId: string) => Promise<SessionDetail | null>;
  /** Resolves once the session has left the history, without waiting for Health; false when a write failed. */
  deleteSession: (sessionId: string) => Promise<boolean>;

  reloadFromHealth: (onProgress: ProgressListener) => Promise<ReloadResult>;
  /** Both open the share sheet, and reject when the file cannot be made. */
  exportCsv: () => Promise<void>;
  exportBackup: (onProgress: ProgressListener) => Promise<void>;
  /** Lets the user pick a backup file. */
  openBackup: () => Promise<OpenBackupResult>;

  /** Null when the store is unreachable. */
  getUnlockPrice: () => Promise<string | null>;
  purchaseUnlock: () => Promise<PurchaseOutcome>;
  restorePurchase: () => Promise<RestorePurchaseOutcome>;
}
