import { MAX_BACKUP_BYTES } from '../../src/domain/backup';
import { buildSessionFile, parseValidFile } from '../support/buildSession';
import { launchTestPhone, launchWithSession } from '../support/testPhone';

async function exportSessions(sessionCount) {
  const phone = await launchTestPhone();
  await phone.deliverFiles(...Array.from({ length: sessionCount }, () => buildSessionFile({ jumps: 20 })));
  return phone.exportBackup();
}

async function restoreOnNewPhone(text, options) {
  const newPhone = await launchTestPhone();
  return { newPhone, counts: await newPhone.restoreBackup(text, options) };
}

describe('restoring on a new phone', () => {
  test('brings back the history and the details', async () => {
    const { phone, file, sessionId } = await launchWithSession({ mode: 'interval' });
    await phone.recordSession({ startedAt: '2026-03-01T08:00:00+09:00' });

    const { newPhone } = await restoreOnNewPhone(await phone.exportBackup());

    expect(newPhone.getHistory()).toEqual(phone.getHistory());
    expect(await newPhone.model.readSessionDetail(sessionId)).toEqual(parseValidFile(file).detail);
  });

  test('brings back the preferences, except those already changed there', async () => {
    const [phone, newPhone] = [await launchTestPhone(), await launchTestPhone()];
    await phone.model.updatePreferences({ language: 'ja', dailyGoal: 2000 });
    await newPhone.model.updatePreferences({ dailyGoal: 700 });

    await newPhone.restoreBackup(await phone.exportBackup());

    expect(newPhone.getSettings()).toMatchObject({ language: 'ja', dailyGoal: 700 });
  });

  test('still offers the reload, for workouts newer than the backup', async () => {
    const phone = await launchTestPhone();
    await phone.model.updatePreferences({ isReloadCardDismissed: true });

    const { newPhone } = await restoreOnNewPhone(await phone.exportBackup());

    expect(newPhone.getSettings().isReloadCardDismissed).toBe(false);
  });

  test('brings back the tombstones', async () => {
    const { phone, file, sessionId } = await launchWithSession();
    await phone.deleteSession(sessionId);
    const { newPhone } = await restoreOnNewPhone(await phone.exportBackup());

    await newPhone.deliverFiles(file);

    expect(newPhone.listSessionIds()).toEqual([]);
  });

  test('does not save a workout that reached Health after the backup', async () => {
    const { phone } = await launchWithSession({ isSavedToHealth: false });
    const text = await phone.exportBackup();
    await phone.reloadFromHealth();
    const saveWorkout = jest.spyOn(phone.healthStore, 'saveWorkout');
    const newPhone = await launchTestPhone({ healthStore: phone.healthStore });

    await newPhone.restoreBackup(text);

    expect(saveWorkout).not.toHaveBeenCalled();
  });

  test('reports progress', async () => {
    const reports = [];

    await restoreOnNewPhone(await exportSessions(30), { onProgress: (progress) => reports.push(progress) });

    expect(reports).toEqual([0, 25, 30].map((completedCount) => ({ completedCount, totalCount: 30 })));
  });

  test.each([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['blank lines', (text) => `\n \n${text.replaceAll('\n', '\n\t\n')}`],
    ['no final line end', (text) => text.trimEnd()],
  ])('reads a backup that was saved again with %s', async (_name, editText) => {
    const { counts } = await restoreOnNewPhone(editText(await exportSessions(3)));

    expect(counts).toEqual({ addedCount: 3, skippedCount: 0, refusedCount: 0 });
  });

  test.each([
    ['truncated', (text) => text.slice(0, -50)],
    ['missing', (text) => text.slice(0, text.trimEnd().lastIndexOf('\n'))],
    ['nonsensical', (text) => text.replace('"longestRun":20', '"longestRun":9999')],
  ])('counts a %s session as refused and adds the rest', async (_name, editText) => {
    const { counts } = await restoreOnNewPhone(editText(await exportSessions(3)));

    expect(counts).toEqual({ addedCount: 2, skippedCount: 0, refusedCount: 1 });
  });

  test('rejects when a write fails', async () => {
    const newPhone = await launchTestPhone();
    newPhone.keyValueStore.setMode('writesFail');

    await expect(newPhone.restoreBackup(await exportSessions(1))).rejects.toThrow('Writing key');
  });
});

describe('restoring on the same phone', () => {
  async function deleteAfterBackup() {
    const { phone, sessionId } = await launchWithSession();
    const text = await phone.exportBackup();
    await phone.deleteSession(sessionId);
    return { phone, sessionId, text };
  }

  test('skips the sessions that it has and keeps newer ones', async () => {
    const { phone } = await launchWithSession();
    const text = await phone.exportBackup();
    await phone.recordSession();

    expect(await phone.restoreBackup(text)).toEqual({ addedCount: 0, skippedCount: 1, refusedCount: 0 });
    expect(phone.listSessionIds()).toHaveLength(2);
  });

  test('counts the sessions deleted since, before it stores anything', async () => {
    const { phone, text } = await deleteAfterBackup();

    const { backup } = await phone.openBackup(text);

    expect(backup.deletedSessionCount).toBe(1);
    expect(phone.listSessionIds()).toEqual([]);
  });

  test('skips a deleted session unless asked', async () => {
    const { phone, text } = await deleteAfterBackup();

    expect(await phone.restoreBackup(text)).toEqual({ addedCount: 0, skippedCount: 1, refusedCount: 0 });
  });

  test('brings back a deleted session and its Health workout when asked', async () => {
    const { phone, sessionId, text } = await deleteAfterBackup();

    await phone.restoreBackup(text, { includeDeleted: true });

    expect(phone.listSessionIds()).toEqual([sessionId]);
    expect(phone.healthStore.listSessionIds()).toEqual([sessionId]);
  });

  test('saves the workout again when the watch deletes it after the restore', async () => {
    const { phone, sessionId, text } = await deleteAfterBackup();
    await phone.restoreBackup(text, { includeDeleted: true });
    phone.healthStore.removeWorkout(sessionId);

    await phone.launchApp();

    expect(phone.healthStore.listSessionIds()).toEqual([sessionId]);
  });

  test("does not delete a session because of the backup's tombstone", async () => {
    const { phone, sessionId, text } = await deleteAfterBackup();
    const textWithTombstone = await phone.exportBackup();
    await phone.restoreBackup(text, { includeDeleted: true });

    await phone.restoreBackup(textWithTombstone);
    await phone.launchApp();

    expect(phone.listSessionIds()).toEqual([sessionId]);
  });
});

describe('the trial and the unlock', () => {
  test('are not written to a backup', async () => {
    expect(await exportSessions(1)).not.toMatch(/trialStartedAt|unlocked|installationId/);
  });

  test('are not read from an edited backup', async () => {
    const text = (await exportSessions(1)).replace('"preferences":{', '"preferences":{"unlocked":true,');

    const { newPhone } = await restoreOnNewPhone(text);

    expect(newPhone.getSettings().unlocked).toBe(false);
  });
});

describe('opening a file', () => {
  test.each([
    ['an empty file', 'notBackup', ''],
    ['a CSV export', 'notBackup', 'date,jumps\r\n2027-01-08,600'],
    ['a session file', 'notBackup', JSON.stringify(buildSessionFile())],
    ["another app's versioned JSON", 'notBackup', '{"schemaVersion":7}'],
    ['a newer backup', 'newerVersion', '{"schemaVersion":2,"type":"ropebeatBackup"}\n{}'],
  ])('refuses %s as %s', async (_name, reason, text) => {
    const phone = await launchTestPhone();

    expect(await phone.openBackup(text)).toMatchObject({ status: 'refused', reason });
  });

  test.each([
    ['tooLarge', MAX_BACKUP_BYTES + 1],
    ['unreadable', MAX_BACKUP_BYTES],
  ])('refuses as %s a file of %i bytes whose read would fail', async (reason, byteCount) => {
    const phone = await launchTestPhone();
    const readText = () => Promise.reject(new Error('The file is not UTF-8'));
    jest.spyOn(phone.documents, 'pickDocument').mockResolvedValue({ name: 'video.mov', byteCount, readText });

    expect(await phone.model.openBackup()).toMatchObject({ status: 'refused', reason });
  });

  test('reports a cancelled picker', async () => {
    const phone = await launchTestPhone();

    expect(await phone.openBackup(null)).toEqual({ status: 'cancelled' });
  });
});

test('an export that cannot read a session rejects instead of sharing a partial backup', async () => {
  const { phone } = await launchWithSession();
  phone.keyValueStore.setMode('readsFail');

  await expect(phone.exportBackup()).rejects.toThrow('Reading key');
  expect(phone.documents.sharedDocuments).toEqual([]);
});
