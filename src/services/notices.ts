import type { Notice } from './appModel';
import { StorageError } from './errors';
import { createStore, type Store } from '../utils/store';

type NoticeKind = Notice['kind'];
type Task = () => Promise<unknown>;

interface Failure {
  task: Task;
  kind: NoticeKind;
  retry: () => void;
}

export interface Notices {
  store: Store<readonly Notice[]>;
  /** Raises a notice that has no Retry. */
  raiseNotice: (kind: NoticeKind, cause: unknown) => void;
  dismissNotice: (kind: NoticeKind) => void;
  /**
   * Resolves with whether `task` succeeded. A failure raises a notice, of `failureKind` unless storage was the cause,
   * whose Retry repeats every task that failed that way. The notice leaves once all of those have succeeded.
   */
  runTask: (task: Task, failureKind?: NoticeKind) => Promise<boolean>;
}

export function createNotices(): Notices {
  const store = createStore<readonly Notice[]>([]);
  const failuresByTask = new Map<Task, Failure>();

  function listFailures(kind: NoticeKind): Failure[] {
    return [...failuresByTask.values()].filter((failure) => failure.kind === kind);
  }

  function hasNotice(kind: NoticeKind): boolean {
    return store.getState().some((notice) => notice.kind === kind);
  }

  function addNotice(notice: Notice): void {
    if (!hasNotice(notice.kind)) store.setState([...store.getState(), notice]);
  }

  function dismissNotice(kind: NoticeKind): void {
    listFailures(kind).forEach(({ task }) => failuresByTask.delete(task));
    if (hasNotice(kind)) store.setState(store.getState().filter((notice) => notice.kind !== kind));
  }

  function retryTasks(kind: NoticeKind): void {
    const failures = listFailures(kind);
    dismissNotice(kind);
    failures.forEach(({ retry }) => retry());
  }

  function clearFailure(task: Task): void {
    const kind = failuresByTask.get(task)?.kind;
    failuresByTask.delete(task);
    if (kind && listFailures(kind).length === 0) dismissNotice(kind);
  }

  async function runTask(task: Task, failureKind: NoticeKind = 'writeFailed'): Promise<boolean> {
    try {
      await task();
      clearFailure(task);
      return true;
    } catch (cause) {
      const kind = cause instanceof StorageError ? 'writeFailed' : failureKind;
      if (failuresByTask.get(task)?.kind !== kind) clearFailure(task);
      failuresByTask.set(task, { task, kind, retry: () => void runTask(task, failureKind) });
      addNotice({ kind, cause, retry: () => retryTasks(kind) });
      return false;
    }
  }

  return { store, raiseNotice: (kind, cause) => addNotice({ kind, cause, retry: null }), dismissNotice, runTask };
}
