import type { View } from 'react-native';

import type { Unsubscribe } from '../utils/store';

/** Everything outside the app's own code. An entry point builds it and hands it to `App`. */
export interface Services {
  appInfo: AppInfo;
  clock: Clock;
  createUuid: () => string;
  /** Records the cause behind a message that the user is shown. */
  logError: (error: unknown) => void;
  keyValueStore: KeyValueStore;
  watchInbox: WatchInbox;
  healthStore: HealthStore;
  billing: Billing;
  documents: Documents;
  imageSharer: ImageSharer;
  mailComposer: MailComposer;
}

export interface AppInfo {
  version: string;
  supportAddress: string;
  privacyPolicyUrl: string;
}

export interface Clock {
  getNow: () => Date;
}

/** Each call writes one key, because AsyncStorage's writes to several keys are not atomic. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

export interface InboxFile {
  /** Unique for each delivery, so removing a file never removes a later copy of the same session. */
  name: string;
  byteCount: number;
}

export interface WatchStatus {
  isPaired: boolean;
  isWatchAppInstalled: boolean;
}

/** The link to the watch. Contexts and messages are the JSON texts of docs/data-formats.md. */
export interface WatchInbox {
  listFiles: () => Promise<InboxFile[]>;
  readFile: (name: string) => Promise<string>;
  removeFile: (name: string) => Promise<void>;
  /** Moves the file out of the inbox and keeps it. */
  quarantineFile: (name: string) => Promise<void>;
  /** Queues the message with the system. Rejects unless a paired watch has the app. */
  sendMessage: (json: string) => Promise<void>;
  /** Replaces the phone's context. Rejects unless a paired watch has the app. */
  sendContext: (json: string) => Promise<void>;
  readWatchContext: () => Promise<string | null>;
  getStatus: () => Promise<WatchStatus>;
  /** Calls `listener` when a file or a context arrives, and when the status changes. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface HealthWorkoutInput {
  /** Saved as the sync identifier. */
  sessionId: string;
  startedAt: string;
  endedAt: string;
  metadata: Record<string, string>;
  /** Null or empty writes no sample. */
  activeKcal: number | null;
  restingKcal: number | null;
  hrSamples: { offsetSec: number; bpm: number }[];
}

export interface HealthWorkout {
  healthWorkoutId: string;
  /** The sync identifier, which another app's workout may lack. */
  sessionId: string | null;
  /** The entries whose key starts with `Ropebeat`; empty for another app's workout. */
  metadata: Record<string, string>;
}

/** Every call rejects with a `HealthError`. */
export interface HealthStore {
  /** Shows the system sheet if the user has not decided, and reports write access to workouts. */
  requestPermissions: () => Promise<'granted' | 'denied'>;
  /** Resolves with the `healthWorkoutId`, or with null when the workout is saved while the phone is locked. */
  saveWorkout: (workout: HealthWorkoutInput) => Promise<string | null>;
  /** Deletes the workouts with this sync identifier and resolves with their count. */
  deleteWorkout: (sessionId: string) => Promise<number>;
  /** The jump rope workouts that start at or after the timestamp `since`; all of them for null. */
  readWorkouts: (since: string | null) => Promise<HealthWorkout[]>;
}

/** `locked` means that the store reports no purchase, which can be wrong; only `revoked` locks the app again. */
export type UnlockStatus = 'unlocked' | 'locked' | 'revoked';

/** A call rejects with a `BillingError`. */
export interface Billing {
  getUnlockStatus: () => Promise<UnlockStatus>;
  purchaseUnlock: () => Promise<'unlocked' | 'pending' | 'cancelled'>;
  restore: () => Promise<UnlockStatus | 'cancelled'>;
  /** The store's localised price. */
  getPrice: () => Promise<string>;
  /** Calls `listener` for a transaction made outside `purchaseUnlock`, such as an approval or a refund. */
  subscribe: (listener: (status: UnlockStatus) => void) => Unsubscribe;
}

export interface PickedDocument {
  name: string;
  byteCount: number;
  readText: () => Promise<string>;
}

export interface TextDocument {
  name: string;
  mimeType: string;
  text: string;
}

export interface Documents {
  /** Opens the system share sheet with the document. */
  shareDocument: (textDocument: TextDocument) => Promise<void>;
  /** Resolves with null when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
}

export interface ImageSharer {
  /** Captures `view` as a PNG of at least `pixelSize` and opens the system share sheet with it. */
  shareView: (view: View, pixelSize: { width: number; height: number }) => Promise<void>;
}

export interface MailDraft {
  recipient: string;
  subject: string;
  /** Plain text. */
  body: string;
}

export interface MailComposer {
  isAvailable: () => Promise<boolean>;
  composeMail: (draft: MailDraft) => Promise<'sent' | 'saved' | 'cancelled'>;
}
