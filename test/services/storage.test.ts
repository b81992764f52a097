import { STORAGE_KEYS } from '../../src/services/storageKeys';
import { parseValidFile } from '../support/buildSession';
import { flushPromises, launchWithSession } from '../support/testPhone';

const MONTH_KEY = STORAGE_KEYS.month('2027-01');
const CORRUPT_TEXT = '{"schemaVersion":1,"summ';

async function relaunchWithCorruptKeys(phone, ...keys) {
  for (const key of keys) await phone.keyValueStore.setItem(key, CORRUPT_TEXT);
  await phone.launchApp();
}

async function readQuarantinedTexts({ keyValueStore }) {
  const keys = (await keyValueStore.getAllKeys()).filter((key) => key.includes(':quarantine:'));
  return Promise.all(keys.map(keyValueStore.getItem));
}

describe('launch', () => {
  test('publishes the stored overview before it has read any session', async () => {
    const { phone } = await launchWithSession({ jumps: 320 });
    jest.spyOn(phone.keyValueStore, 'getAllKeys').mockReturnValue(new Promise(() => {}));

    await phone.launchApp();

    expect(phone.getHistory()).toMatchObject({ overview: { dailyStats: [{ jumps: 320 }] }, sessions: null });
  });

  test('replaces a stale overview with one computed from the sessions', async () => {
    const { phone } = await launchWithSession({ jumps: 300 });
    const staleOverview = await phone.keyValueStore.getItem(STORAGE_KEYS.overview);
    await phone.recordSession({ jumps: 200 });
    await phone.keyValueStore.setItem(STORAGE_KEYS.overview, staleOverview);

    await phone.launchApp();

    expect(phone.getHistory().overview.dailyStats).toMatchObject([{ jumps: 500 }]);
  });

  test('reads no session detail', async () => {
    const { phone, sessionId } = await launchWithSession();
    const getItem = jest.spyOn(phone.keyValueStore, 'getItem');

    await phone.launchApp();

    expect(getItem).not.toHaveBeenCalledWith(STORAGE_KEYS.session(sessionId));
  });

  test('writes nothing when nothing has changed', async () => {
    const { phone } = await launchWithSession();
    const setItem = jest.spyOn(phone.keyValueStore, 'setItem');

    await phone.launchApp();

    expect(setItem).not.toHaveBeenCalled();
  });
});

describe('a failed read', () => {
  async function launchWithFailingReads() {
    const { phone } = await launchWithSession();
    phone.keyValueStore.setMode('readsFail');
    await phone.launchApp();
    return phone;
  }

  test('shows as an error, not as an empty history', async () => {
    const phone = await launchWithFailingReads();

    expect(phone.getHistory()).toMatchObject({ overview: null, sessions: null, hasReadError: true });
  });

  test('prevents every write, so that nothing unread is overwritten', async () => {
    const phone = await launchWithFailingReads();
    const setItem = jest.spyOn(phone.keyValueStore, 'setItem');

    await phone.recordSession();
    await phone.model.updatePreferences({ voice: false });
    await phone.reloadFromHealth();

    expect(setItem).not.toHaveBeenCalled();
  });

  test('ends with refresh, which also imports the files that waited', async () => {
    const phone = await launchWithFailingReads();
    await phone.recordSession();
    phone.keyValueStore.setMode('working');

    await phone.model.refresh();

    expect(phone.getHistory().hasReadError).toBe(false);
    expect(phone.listSessionIds()).toHaveLength(2);
  });
});

test('a stored value of a newer version is a read error and stays untouched', async () => {
  const { phone } = await launchWithSession();
  await phone.keyValueStore.setItem(MONTH_KEY, '{"schemaVersion":2}');

  await phone.launchApp();
  await phone.recordSession();

  expect(phone.getHistory().hasReadError).toBe(true);
  expect(await phone.keyValueStore.getItem(MONTH_KEY)).toBe('{"schemaVersion":2}');
});

describe.each([STORAGE_KEYS.settings, STORAGE_KEYS.overview, STORAGE_KEYS.tombstones, MONTH_KEY])(
  'a corrupt %s',
  (key) => {
    test('is quarantined and reported', async () => {
      const { phone } = await launchWithSession();

      await relaunchWithCorruptKeys(phone, key);

      expect(await readQuarantinedTexts(phone)).toEqual([CORRUPT_TEXT]);
      expect(phone.listNoticeKinds()).toEqual(['corruptValue']);
    });

    test('leaves the history complete', async () => {
      const { phone } = await launchWithSession();
      const expectedHistory = phone.getHistory();

      await relaunchWithCorruptKeys(phone, key);

      expect(phone.getHistory()).toEqual(expectedHistory);
    });

    test('stays in place when its quarantine copy cannot be written', async () => {
      const { phone } = await launchWithSession();
      await phone.keyValueStore.setItem(key, CORRUPT_TEXT);
      jest.spyOn(phone.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));

      await phone.launchApp();

      expect(await phone.keyValueStore.getItem(key)).toBe(CORRUPT_TEXT);
    });
  },
);

test.each([[null], [{ date: 'today' }], [{ jumps: '600' }], [{ activeKcal: undefined }]])(
  'a stored daily stat with %j is corrupt',
  async (changes) => {
    const { phone } = await launchWithSession();
    const { overview } = phone.getHistory();
    const dailyStats = [changes && { ...overview.dailyStats[0], ...changes }];
    await phone.keyValueStore.setItem(
      STORAGE_KEYS.overview,
      JSON.stringify({ schemaVersion: 1, ...overview, dailyStats }),
    );

    await phone.launchApp();

    expect(phone.listNoticeKinds()).toEqual(['corruptValue']);
  },
);

describe('a session whose month and own value are both corrupt', () => {
  async function launchWithLostSession() {
    const { phone, sessionId } = await launchWithSession();
    const { installationId } = phone.getSentContext();
    const backupText = await phone.exportBackup();
    await relaunchWithCorruptKeys(phone, MONTH_KEY, STORAGE_KEYS.session(sessionId));
    return { phone, sessionId, installationId, backupText };
  }

  test('marks the history as incomplete, also after a restart', async () => {
    const { phone } = await launchWithLostSession();
    await phone.recordSession();

    await phone.launchApp();

    expect(phone.getHistory().hasQuarantinedSessions).toBe(true);
  });

  test('leaves the history incomplete after a restore that adds nothing', async () => {
    const { phone } = await launchWithLostSession();

    await phone.restoreBackup(await phone.exportBackup());

    expect(phone.getHistory().hasQuarantinedSessions).toBe(true);
  });

  test('changes the installationId, so that the watch resends its files', async () => {
    const { phone, installationId } = await launchWithLostSession();

    expect(phone.getSentContext().installationId).not.toBe(installationId);
  });

  test.each([
    ['a reload', ({ phone }) => phone.reloadFromHealth()],
    ['a restore', ({ phone, backupText }) => phone.restoreBackup(backupText)],
  ])('returns with %s, which completes the history', async (_name, recoverSession) => {
    const scenario = await launchWithLostSession();

    await recoverSession(scenario);

    expect(scenario.phone.listSessionIds()).toEqual([scenario.sessionId]);
    expect(scenario.phone.getHistory().hasQuarantinedSessions).toBe(false);
  });
});

describe('a listed session whose detail is corrupt', () => {
  async function launchWithCorruptDetail() {
    const scenario = await launchWithSession();
    await relaunchWithCorruptKeys(scenario.phone, STORAGE_KEYS.session(scenario.sessionId));
    return scenario;
  }

  test('has no detail, but stays in the history', async () => {
    const { phone, sessionId } = await launchWithCorruptDetail();

    expect(await phone.model.readSessionDetail(sessionId)).toBeNull();
    expect(phone.listSessionIds()).toEqual([sessionId]);
  });

  test('is requested from the watch and repaired by the resent file', async () => {
    const { phone, file, sessionId } = await launchWithCorruptDetail();
    const { installationId } = phone.getSentContext();
    expect(await phone.model.readSessionDetail(sessionId)).toBeNull();
    await flushPromises();
    expect(phone.getSentContext().installationId).not.toBe(installationId);

    await phone.deliverFiles(file);

    expect(await phone.model.readSessionDetail(sessionId)).toEqual(parseValidFile(file).detail);
  });

  test('still has its summary in a backup', async () => {
    const { phone, sessionId } = await launchWithCorruptDetail();

    expect(await phone.exportBackup()).toContain(sessionId);
  });
});
