import type { Notice } from './appModel';
import { StorageError } from './errors';
import { createStore, type Store } from '../utils/store';

type NoticeKind = Notice['kind'];
type Task = () => Promise<unknown>;
type TaskKey = Task | string;

interface TaskOptions {
  /** The notice for a failure that storage did not cause. */
  failureKind?: NoticeKind;
  /** Identifies the runs of one task, so that a success clears an earlier failure. The default is the task itself. */
  key?: TaskKey;
}

interface Failure {
  key: TaskKey;
  kind: NoticeKind;
  retry: () => void;
}

export interface Notices {
  store: Store<readonly Notice[]>;
  /** Raises a notice that has no Retry. */
  raiseNotice: (kind: NoticeKind, cause: unknown) => void;
  dismissNotice: (kind: NoticeKind) => void;
  /**
   * Resolves with whether `task` succeeded. A failure raises a notice whose Retry repeats every task that failed
   * that way. The notice leaves once all of those have succeeded.
   */
  runTask: (task: Task, options?: TaskOptions) => Promise<boolean>;
}

export function createNotices(): Notices {
  const store = createStore<readonly Notice[]>([]);
  const failuresByKey = new Map<TaskKey, Failure>();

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

  function retryTasks(kind: NoticeKind): void {
    const failures = listFailures(kind);
    dismissNotice(kind);
    failures.forEach(({ retry }) => retry());
  }

  function clearFailure(key: TaskKey): void {
    const kind = failuresByKey.get(key)?.kind;
    failuresByKey.delete(key);
    if (kind && listFailures(kind).length === 0) dismissNotice(kind);
  }

  async function runTask(task: Task, options: TaskOptions = {}): Promise<boolean> {
    const { failureKind = 'writeFailed', key = task } = options;
    try {
      await task();
      clearFailure(key);
      return true;
    } catch (cause) {
      const kind = cause instanceof StorageError ? 'writeFailed' : failureKind;
      if (failuresByKey.get(key)?.kind !== kind) clearFailure(key);
      failuresByKey.set(key, { key, kind, retry: () => void runTask(task, options) });
      addNotice({ kind, cause, retry: () => retryTasks(kind) });
      return false;
    }
  }

  return { store, raiseNotice: (kind, cause) => addNotice({ kind, cause, retry: null }), dismissNotice, runTask };
}
