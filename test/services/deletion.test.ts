import { STORAGE_KEYS } from '../../src/services/storageKeys';
import { launchWithSession } from '../support/testPhone';

function listDeletionMessages(phone) {
  return phone.listSentMessages().filter(({ type }) => type === 'deletion');
}

test('deleting recomputes the daily stats and the records', async () => {
  const { phone, sessionId } = await launchWithSession({ startedAt: '2027-01-06T08:00:00Z', jumps: 900 });
  await phone.recordSession({ startedAt: '2027-01-07T08:00:00Z', jumps: 300 });

  await phone.deleteSession(sessionId);

  const { dailyStats, records } = phone.getHistory().overview;
  expect(dailyStats).toMatchObject([{ date: '2027-01-07', jumps: 300 }]);
  expect(records[0]).toMatchObject({ kind: 'mostJumps', value: 300 });
});

test('deleting the only session leaves none of its values in storage', async () => {
  const { phone, sessionId } = await launchWithSession();

  await phone.deleteSession(sessionId);

  expect(await phone.keyValueStore.getAllKeys()).toEqual([
    STORAGE_KEYS.settings,
    STORAGE_KEYS.overview,
    STORAGE_KEYS.tombstones,
  ]);
});

test('deleting removes the Health workout', async () => {
  const { phone, sessionId } = await launchWithSession();

  await phone.deleteSession(sessionId);

  expect(phone.healthStore.listSessionIds()).toEqual([]);
});

test('a resent file of a deleted session is discarded, also after a restart', async () => {
  const { phone, file, sessionId } = await launchWithSession();
  await phone.deleteSession(sessionId);
  await phone.launchApp();

  await phone.deliverFiles(file);

  expect(phone.listSessionIds()).toEqual([]);
  expect(await phone.watchInbox.listFiles()).toEqual([]);
});

test('the watch is told once', async () => {
  const { phone, sessionId } = await launchWithSession();

  await phone.deleteSession(sessionId);
  await phone.launchApp();

  expect(listDeletionMessages(phone)).toMatchObject([{ sessionId }]);
});

test('an unpaired watch is told when it is paired again', async () => {
  const { phone, sessionId } = await launchWithSession();
  await phone.setWatchStatus({ isPaired: false, isWatchAppInstalled: false });
  await phone.deleteSession(sessionId);
  await phone.launchApp();

  await phone.setWatchStatus({ isPaired: true, isWatchAppInstalled: true });

  expect(listDeletionMessages(phone)).toMatchObject([{ sessionId }]);
});

describe('when the write fails', () => {
  async function failDeletion() {
    const { phone, sessionId } = await launchWithSession();
    phone.keyValueStore.setMode('writesFail');
    const isDeleted = await phone.deleteSession(sessionId);
    phone.keyValueStore.setMode('working');
    return { phone, sessionId, isDeleted };
  }

  test('the session and its workout stay', async () => {
    const { phone, sessionId, isDeleted } = await failDeletion();

    expect(isDeleted).toBe(false);
    expect(phone.listSessionIds()).toEqual([sessionId]);
    expect(phone.healthStore.listSessionIds()).toEqual([sessionId]);
  });

  test('Retry deletes the session', async () => {
    const { phone } = await failDeletion();

    await phone.retryNotice('writeFailed');

    expect(phone.listSessionIds()).toEqual([]);
  });

  test('deleting again clears the notice', async () => {
    const { phone, sessionId } = await failDeletion();

    await phone.deleteSession(sessionId);

    expect(phone.listNoticeKinds()).toEqual([]);
  });
});

describe('when Health fails', () => {
  async function deleteInHealthMode(mode, sessionOverrides) {
    const { phone, sessionId } = await launchWithSession(sessionOverrides);
    phone.healthStore.setMode(mode);
    await phone.deleteSession(sessionId);
    return phone;
  }

  test.each(['unreachable', 'denied', 'locked'])('as %s, the session goes and the user is told', async (mode) => {
    const phone = await deleteInHealthMode(mode);

    expect(phone.listSessionIds()).toEqual([]);
    expect(phone.listNoticeKinds()).toEqual(['healthDeletionPending']);
  });

  test.each([
    ['the next launch', (phone) => phone.launchApp()],
    ['Retry', (phone) => phone.retryNotice('healthDeletionPending')],
    ['a reload', (phone) => phone.reloadFromHealth()],
  ])('%s deletes the workout', async (_name, retry) => {
    const phone = await deleteInHealthMode('unreachable');
    phone.healthStore.setMode('working');

    await retry(phone);

    expect(phone.healthStore.listSessionIds()).toEqual([]);
    expect(phone.listNoticeKinds()).toEqual([]);
  });

  test('a denial is not reported again at launch', async () => {
    const phone = await deleteInHealthMode('denied');

    await phone.launchApp();

    expect(phone.listNoticeKinds()).toEqual([]);
  });

  test('a denial is not reported for a session that was never saved to Health', async () => {
    const phone = await deleteInHealthMode('denied', { isSavedToHealth: false });

    expect(phone.listNoticeKinds()).toEqual([]);
  });
});

test('a delete count of 0 ends the retries', async () => {
  const { phone, sessionId } = await launchWithSession({ isSavedToHealth: false });
  const deleteWorkout = jest.spyOn(phone.healthStore, 'deleteWorkout');

  await phone.deleteSession(sessionId);
  await phone.launchApp();

  expect(deleteWorkout).toHaveBeenCalledTimes(1);
});

test('a reload deletes a workout that reached the phone after its session was deleted', async () => {
  const { phone, file, sessionId } = await launchWithSession({ isSavedToHealth: false });
  await phone.deleteSession(sessionId);
  phone.healthStore.addSessionFile(JSON.stringify(file));

  await phone.reloadFromHealth();

  expect(phone.listSessionIds()).toEqual([]);
  expect(phone.healthStore.listSessionIds()).toEqual([]);
});
