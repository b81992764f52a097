import type { Notice } from './appModel';
import { StorageError } from './errors';
import { createStore, type Store } from '../utils/store';

type NoticeKind = Notice['kind'];
type Operation = () => Promise<unknown>;
type OperationKey = Operation | string;

interface OperationOptions {
  /** The notice for a failure that storage did not cause. */
  failureKind?: NoticeKind;
  /** Identifies the runs of one operation, so that a success clears an earlier failure. The default is the operation itself. */
  key?: OperationKey;
}

interface Failure {
  key: OperationKey;
  kind: NoticeKind;
  retry: () => void;
}

export interface Notices {
  store: Store<readonly Notice[]>;
  /** Raises a notice that has no Retry. */
  raiseNotice: (kind: NoticeKind, cause: unknown) => void;
  dismissNotice: (kind: NoticeKind) => void;
  /**
   * Resolves with whether `operation` succeeded. A failure raises a notice whose Retry repeats every operation that failed
   * that way. The notice leaves once all of those have succeeded.
   */
  runOperation: (operation: Operation, options?: OperationOptions) => Promise<boolean>;
}

export function createNotices(): Notices {
  const store = createStore<readonly Notice[]>([]);
  const failuresByKey = new Map<OperationKey, Failure>();

  function listFailures(kind: NoticeKind): Failure[] {
    return [...failuresByKey.values()].filter((failure) => failure.kind === kind);
  }

  function hasNotice(kind: NoticeKind): boolean {
    return store.getState().some((notice) => notice.kind === kind);
  }

  function addNotice(notice: Notice): void {
    if (!hasNotice(notice.kind)) store.setState([...store.getState(), notice]);
  }

  function dismissNotice(kind: NoticeKind): void {
    listFailures(kind).forEach(({ key }) => failuresByKey.delete(key));
    if (hasNotice(kind)) store.setState(store.getState().filter((notice) => notice.kind !== kind));
  }

  function retryOperations(kind: NoticeKind): void {
    const failures = listFailures(kind);
    dismissNotice(kind);
    failures.forEach(({ retry }) => retry());
  }

  function clearFailure(key: OperationKey): void {
    const kind = failuresByKey.get(key)?.kind;
    failuresByKey.delete(key);
    if (kind && listFailures(kind).length === 0) dismissNotice(kind);
  }

  async function runOperation(operation: Operation, options: OperationOptions = {}): Promise<boolean> {
    const { failureKind = 'writeFailed', key = operation } = options;
    try {
      await operation();
      clearFailure(key);
      return true;
    } catch (cause) {
      const kind = cause instanceof StorageError ? 'writeFailed' : failureKind;
      if (failuresByKey.get(key)?.kind !== kind) clearFailure(key);
      failuresByKey.set(key, { key, kind, retry: () => void runOperation(operation, options) });
      addNotice({ kind, cause, retry: () => retryOperations(kind) });
      return false;
    }
  }

  return { store, raiseNotice: (kind, cause) => addNotice({ kind, cause, retry: null }), dismissNotice, runOperation };
}
