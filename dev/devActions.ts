import { subMinutes } from 'date-fns/subMinutes';

import { buildDemoSessionFile } from './demoSession';
import type { DevServices } from './devServices';
import { createRandom } from './random';
import { getLocalDate } from '../src/domain/calendar';
import { listStoredSessionIds, STORAGE_KEYS } from '../src/services/storageKeys';

const CORRUPT_VALUE = '{"truncated';

export function deliverNewWorkout({ clock, healthStore, watchInbox }: DevServices): void {
  const epochSeconds = Math.floor(clock.getNow().getTime() / 1000);
  const random = createRandom(epochSeconds);
  const file = buildDemoSessionFile({
    sequenceNumber: epochSeconds,
    startedAt: subMinutes(clock.getNow(), 5),
    plan: { mode: 'free', jumpCount: Math.round(random.getNumber(250, 550)) },
    jumper: { cadenceJpm: 138, meanRunSeconds: 70 },
    random,
  });
  healthStore.addSessionFile(file);
  watchInbox.deliverFile(file);
}

export async function deliverPickedFile({ documents, watchInbox }: DevServices): Promise<void> {
  const pickedDocument = await documents.pickDocument();
  if (pickedDocument) watchInbox.deliverFile(await pickedDocument.readText());
}

export function corruptCurrentMonth({ clock, keyValueStore }: DevServices): Promise<void> {
  const month = getLocalDate(clock.getNow()).slice(0, 'yyyy-MM'.length);
  return keyValueStore.setItem(STORAGE_KEYS.month(month), CORRUPT_VALUE);
}

/** With its month corrupt too, the session has no copy left on the phone. */
export async function corruptNewestSession(services: DevServices): Promise<void> {
  const sessionId = listStoredSessionIds(await services.keyValueStore.getAllKeys())
    .sort()
    .at(-1);
  if (sessionId !== undefined) await services.keyValueStore.setItem(STORAGE_KEYS.session(sessionId), CORRUPT_VALUE);
  await corruptCurrentMonth(services);
}
