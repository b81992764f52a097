import { MAX_SESSION_FILE_BYTES } from '../../src/domain/sessionFile';
import { STORAGE_KEYS } from '../../src/services/storageKeys';
import { buildSessionFile } from '../support/buildSession';
import { createTestPhone, launchTestPhone } from '../support/testPhone';

describe('draining the inbox', () => {
  test('a file that arrived before launch is imported at launch', async () => {
    const phone = createTestPhone();
    const { session } = await phone.recordSession();

    await phone.launchApp();

    expect(phone.listSessionIds()).toEqual([session.id]);
  });

  test('a file that arrives while the app runs reaches the daily stats', async () => {
    const phone = await launchTestPhone();

    await phone.recordSession({ startedAt: '2027-01-07T08:00:00+09:00', jumps: 250 });

    expect(phone.getHistory().overview.dailyStats).toMatchObject([{ date: '2027-01-07', jumps: 250, sessions: 1 }]);
  });

  test('refresh imports a file that an unreachable inbox held back, and clears the notice', async () => {
    const phone = await launchTestPhone();
    phone.watchInbox.setMode('unreachable');
    const { session } = await phone.recordSession();
    expect(phone.listNoticeKinds()).toEqual(['watchSyncFailed']);

    phone.watchInbox.setMode('working');
    await phone.model.refresh();

    expect(phone.listSessionIds()).toEqual([session.id]);
    expect(phone.listNoticeKinds()).toEqual([]);
  });

  test('a stored session is acknowledged and its file is removed', async () => {
    const phone = await launchTestPhone();

    const { session } = await phone.recordSession();

    expect(phone.listSentMessages()).toMatchObject([{ type: 'acknowledgement', sessionId: session.id }]);
    expect(await phone.watchInbox.listFiles()).toEqual([]);
  });

  test('the detail survives a restart, without the sessionId of each row', async () => {
    const phone = await launchTestPhone();
    const { session } = await phone.recordSession({ jumps: 10, activeSeconds: 5 });

    await phone.launchApp();

    expect(await phone.model.readSessionDetail(session.id)).toEqual({
      intervalPlan: null,
      runs: [{ index: 0, startOffsetSec: 0, jumps: 10, seconds: 5 }],
      speedPoints: [{ offsetSec: 0, jpm: 120 }],
      hrSamples: [{ offsetSec: 0, bpm: 140 }],
    });
  });

  test('a resent file is acknowledged again and adds no session', async () => {
    const phone = await launchTestPhone();
    const file = await phone.recordSession();

    await phone.deliverFiles(file);

    expect(phone.listSessionIds()).toEqual([file.session.id]);
    expect(phone.listSentMessages()).toHaveLength(2);
  });

  test('ids compare in lower case', async () => {
    const phone = await launchTestPhone();
    const { session } = await phone.recordSession();

    await phone.deliverFiles(buildSessionFile({ id: session.id.toUpperCase() }));

    expect(phone.listSessionIds()).toEqual([session.id]);
  });

  test.each([
    [false, true],
    [true, false],
  ])('isSavedToHealth %s followed by %s ends true', async (firstValue, secondValue) => {
    const phone = await launchTestPhone();
    const { session } = await phone.recordSession({ isSavedToHealth: firstValue });

    await phone.recordSession({ id: session.id, isSavedToHealth: secondValue });

    expect(phone.getSummary(session.id).isSavedToHealth).toBe(true);
  });

  test('500 queued files publish the history once', async () => {
    const phone = await launchTestPhone();
    const listener = jest.fn();
    phone.model.history.subscribe(listener);

    await phone.deliverFiles(...Array.from({ length: 500 }, () => buildSessionFile({ jumps: 20 })));

    expect(phone.listSessionIds()).toHaveLength(500);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a file is imported after the watch was unpaired', async () => {
    const phone = await launchTestPhone();
    phone.watchInbox.setStatus({ isPaired: false, isWatchAppInstalled: false });

    const { session } = await phone.recordSession();

    expect(phone.listSessionIds()).toEqual([session.id]);
    expect(phone.listNoticeKinds()).toEqual([]);
  });
});

describe('a failed write', () => {
  async function failImport() {
    const phone = await launchTestPhone();
    phone.keyValueStore.setMode('writesFail');
    const { session } = await phone.recordSession();
    return { phone, session };
  }

  test('keeps the file in the inbox, unacknowledged', async () => {
    const { phone } = await failImport();

    expect(await phone.watchInbox.listFiles()).toHaveLength(1);
    expect(phone.listSentMessages()).toEqual([]);
  });

  test('raises a notice whose Retry imports the file', async () => {
    const { phone, session } = await failImport();

    phone.keyValueStore.setMode('working');
    await phone.retryNotice('writeFailed');

    expect(phone.listSessionIds()).toEqual([session.id]);
    expect(phone.listNoticeKinds()).toEqual([]);
  });

  test('of the month alone is completed by Retry', async () => {
    const phone = await launchTestPhone();
    const { setItem } = phone.keyValueStore;
    const monthKey = STORAGE_KEYS.month('2027-01');
    phone.keyValueStore.setItem = (key, value) =>
      key === monthKey ? Promise.reject(new Error('ENOSPC')) : setItem(key, value);
    const { session } = await phone.recordSession();

    phone.keyValueStore.setItem = setItem;
    await phone.retryNotice('writeFailed');

    expect(await phone.keyValueStore.getItem(monthKey)).toContain(session.id);
  });

  test('raises the notice again when Retry fails', async () => {
    const { phone } = await failImport();

    await phone.retryNotice('writeFailed');

    expect(phone.listNoticeKinds()).toEqual(['writeFailed']);
  });
});

describe('a bad file', () => {
  const validText = JSON.stringify(buildSessionFile());

  test.each([
    ['empty', ''],
    ['truncated', validText.slice(0, -40)],
    ['oversized', validText.padEnd(MAX_SESSION_FILE_BYTES + 1)],
    ['not a session', '{"schemaVersion":1}'],
    ['nonsensical', JSON.stringify(buildSessionFile({ endedAt: '2020-01-01T00:00:00Z' }))],
  ])('that is %s is quarantined and reported, and blocks no other', async (_name, text) => {
    const phone = await launchTestPhone();
    const validFile = buildSessionFile();

    await phone.deliverFiles(text, validFile);

    expect(phone.listSessionIds()).toEqual([validFile.session.id]);
    expect(phone.watchInbox.quarantinedTexts).toEqual([text]);
    expect(phone.model.notices.getState()).toMatchObject([{ kind: 'invalidFile', retry: null }]);
  });

  test('of a newer version stays in the inbox, unacknowledged, and is reported', async () => {
    const phone = await launchTestPhone();

    await phone.deliverFiles({ schemaVersion: 2, workout: {} });

    expect(await phone.watchInbox.listFiles()).toHaveLength(1);
    expect(phone.listSentMessages()).toEqual([]);
    expect(phone.getNotice('newerFile').cause.message).toContain('Unsupported schemaVersion 2; expected 1');
  });

  test('that cannot be read blocks no other, and Retry imports it', async () => {
    const phone = await launchTestPhone();
    const [unreadableFile, readableFile] = [buildSessionFile(), buildSessionFile()];
    jest.spyOn(phone.watchInbox, 'readFile').mockRejectedValueOnce(new Error('EIO'));
    await phone.deliverFiles(unreadableFile, readableFile);
    expect(phone.listSessionIds()).toEqual([readableFile.session.id]);

    await phone.retryNotice('watchSyncFailed');

    expect(phone.listSessionIds()).toContain(unreadableFile.session.id);
  });
});
