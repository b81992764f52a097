import { HealthError } from '../../src/services/errors';
import { buildSessionFile, parseValidFile } from '../support/buildSession';
import { launchTestPhone, launchWithSession } from '../support/testPhone';

describe('a session that the watch did not save to Health', () => {
  function launchWithUnsavedSession(overrides) {
    return launchWithSession({ isSavedToHealth: false, ...overrides });
  }

  async function captureSavedWorkouts(phone) {
    const saveWorkout = jest.spyOn(phone.healthStore, 'saveWorkout');
    await phone.launchApp();
    return saveWorkout.mock.calls.map(([workout]) => workout);
  }

  test('is saved at the next launch', async () => {
    const { phone, sessionId } = await launchWithUnsavedSession();

    await phone.launchApp();

    const [{ healthWorkoutId }] = await phone.healthStore.readWorkouts(null);
    expect(phone.getSummary(sessionId)).toMatchObject({ isSavedToHealth: true, healthWorkoutId });
  });

  test('is saved on reload', async () => {
    const { phone } = await launchWithUnsavedSession();

    expect(await phone.reloadFromHealth()).toMatchObject({ status: 'completed', savedToHealthCount: 1 });
  });

  test('does not make the launch ask for access', async () => {
    const { phone } = await launchWithUnsavedSession();
    const requestPermissions = jest.spyOn(phone.healthStore, 'requestPermissions');

    await phone.launchApp();

    expect(requestPermissions).not.toHaveBeenCalled();
  });

  test.each(['unreachable', 'denied', 'locked'])('stays unsaved in the history while Health is %s', async (mode) => {
    const { phone, sessionId } = await launchWithUnsavedSession();
    phone.healthStore.setMode(mode);

    await phone.launchApp();

    expect(phone.getSummary(sessionId)).toMatchObject({ isSavedToHealth: false, healthWorkoutId: null });
  });

  test('is not saved again when the lookup finds its workout', async () => {
    const { phone, file, sessionId } = await launchWithUnsavedSession();
    phone.healthStore.addSessionFile(JSON.stringify(file));

    expect(await captureSavedWorkouts(phone)).toEqual([]);
    expect(phone.getSummary(sessionId).isSavedToHealth).toBe(true);
  });

  test('is saved with energy and heart rate when the watch collected no samples', async () => {
    const { phone, file } = await launchWithUnsavedSession({
      hasLiveHealthSamples: false,
      activeKcal: 9,
      restingKcal: 2,
    });
    const { hrSamples } = parseValidFile(file).detail;

    expect(await captureSavedWorkouts(phone)).toMatchObject([{ activeKcal: 9, restingKcal: 2, hrSamples }]);
  });

  test('is saved without samples when the watch collected them', async () => {
    const { phone } = await launchWithUnsavedSession({ hasLiveHealthSamples: true });

    expect(await captureSavedWorkouts(phone)).toMatchObject([{ activeKcal: null, restingKcal: null, hrSamples: [] }]);
  });

  test('counts as saved when the save returns no healthWorkoutId', async () => {
    const { phone } = await launchWithUnsavedSession();
    const saveWorkout = jest.spyOn(phone.healthStore, 'saveWorkout').mockResolvedValue(null);

    await phone.launchApp();
    await phone.launchApp();

    expect(saveWorkout).toHaveBeenCalledTimes(1);
  });

  test('is saved although Health refuses an earlier one', async () => {
    const { phone, sessionId } = await launchWithUnsavedSession();
    await phone.recordSession({ isSavedToHealth: false, startedAt: '2026-05-01T08:00:00Z' });
    jest.spyOn(phone.healthStore, 'saveWorkout').mockRejectedValueOnce(new HealthError('unreachable'));

    await phone.launchApp();

    expect(phone.healthStore.listSessionIds()).toEqual([sessionId]);
  });
});

test('a Health call that never ends blocks no launch, import or deletion', async () => {
  const { phone, sessionId } = await launchWithSession({ isSavedToHealth: false });
  jest.spyOn(phone.healthStore, 'saveWorkout').mockReturnValue(new Promise(() => {}));

  await phone.launchApp();
  await phone.model.refresh();
  const { session } = await phone.recordSession();
  await phone.deleteSession(sessionId);

  expect(phone.listSessionIds()).toEqual([session.id]);
});

describe('reloading on a new phone', () => {
  async function launchNewPhone(...files) {
    const phone = await launchTestPhone();
    files.forEach((file) => phone.healthStore.addSessionFile(JSON.stringify(file)));
    return phone;
  }

  test('rebuilds a session with its runs and speed curve', async () => {
    const file = buildSessionFile({ mode: 'interval', longestRun: 250 });
    const phone = await launchNewPhone(file);

    const result = await phone.reloadFromHealth();

    expect(result).toEqual({
      status: 'completed',
      addedCount: 1,
      savedToHealthCount: 0,
      unsavedCount: 0,
      unreadableCount: 0,
    });
    expect(await phone.model.readSessionDetail(file.session.id)).toEqual({
      ...parseValidFile(file).detail,
      hrSamples: [],
    });
  });

  test('does not save a rebuilt session to Health, although its metadata says unsaved', async () => {
    const phone = await launchNewPhone(buildSessionFile({ isSavedToHealth: false }));
    const saveWorkout = jest.spyOn(phone.healthStore, 'saveWorkout');

    await phone.reloadFromHealth();
    await phone.launchApp();

    expect(saveWorkout).not.toHaveBeenCalled();
  });

  test('reports progress', async () => {
    const phone = await launchNewPhone(...Array.from({ length: 60 }, () => buildSessionFile({ jumps: 20 })));
    const reports = [];

    await phone.model.reloadFromHealth((progress) => reports.push(progress));

    expect(reports).toEqual([0, 25, 50, 60].map((completedCount) => ({ completedCount, totalCount: 60 })));
  });

  test('adds nothing the second time', async () => {
    const phone = await launchNewPhone(buildSessionFile());
    await phone.reloadFromHealth();

    expect(await phone.reloadFromHealth()).toMatchObject({ status: 'completed', addedCount: 0 });
  });

  test('dismisses the reload card', async () => {
    const phone = await launchNewPhone();

    await phone.reloadFromHealth();

    expect(phone.getSettings().isReloadCardDismissed).toBe(true);
  });

  test.each(['unreachable', 'denied', 'locked'])('reports that Health is %s, and keeps the card', async (mode) => {
    const phone = await launchNewPhone(buildSessionFile());
    phone.healthStore.setMode(mode);

    expect(await phone.reloadFromHealth()).toEqual({ status: mode, cause: expect.any(HealthError) });
    expect(phone.getSettings().isReloadCardDismissed).toBe(false);
  });

  test('reports a denial, not an empty result, when a denied read returns nothing', async () => {
    const phone = await launchNewPhone();
    jest.spyOn(phone.healthStore, 'requestPermissions').mockResolvedValue('denied');

    expect(await phone.reloadFromHealth()).toEqual({ status: 'denied', cause: expect.any(HealthError) });
  });

  test('works with read access alone', async () => {
    const phone = await launchNewPhone(buildSessionFile());
    jest.spyOn(phone.healthStore, 'requestPermissions').mockResolvedValue('denied');

    expect(await phone.reloadFromHealth()).toMatchObject({ status: 'completed', addedCount: 1 });
  });

  test('reports what it added although Health refuses to save another session', async () => {
    const phone = await launchNewPhone(buildSessionFile());
    await phone.recordSession({ isSavedToHealth: false });
    jest.spyOn(phone.healthStore, 'saveWorkout').mockRejectedValue(new HealthError('unreachable'));

    expect(await phone.reloadFromHealth()).toMatchObject({ status: 'completed', addedCount: 1, unsavedCount: 1 });
  });

  test('reports a failed write', async () => {
    const phone = await launchNewPhone(buildSessionFile());
    phone.keyValueStore.setMode('writesFail');

    expect(await phone.reloadFromHealth()).toEqual({ status: 'writeFailed', cause: expect.any(Error) });
  });

  test.each([
    ["skips another app's workout", {}, 0],
    ['counts a malformed summary as unreadable', { RopebeatSummary: '{"schemaVer' }, 1],
    ['counts a newer summary as unreadable', { RopebeatSummary: '{"schemaVersion":2}' }, 1],
  ])('%s', async (_name, metadata, unreadableCount) => {
    const phone = await launchNewPhone();
    jest
      .spyOn(phone.healthStore, 'readWorkouts')
      .mockResolvedValue([{ healthWorkoutId: '1', sessionId: null, metadata }]);

    expect(await phone.reloadFromHealth()).toMatchObject({ status: 'completed', addedCount: 0, unreadableCount });
  });

  test('gives way to the full session when the watch resends it', async () => {
    const file = buildSessionFile({ isSavedToHealth: false });
    const phone = await launchNewPhone(file);
    await phone.reloadFromHealth();

    await phone.deliverFiles(file);

    expect(phone.getSummary(file.session.id)).toMatchObject({ isRebuiltFromHealth: false, isSavedToHealth: true });
    expect(await phone.model.readSessionDetail(file.session.id)).toEqual(parseValidFile(file).detail);
  });
});

test('a reload does not replace a full session', async () => {
  const { phone, file, sessionId } = await launchWithSession();

  await phone.reloadFromHealth();

  expect(await phone.model.readSessionDetail(sessionId)).toEqual(parseValidFile(file).detail);
});

test('a workout deleted in the Health app stays deleted, and its session stays', async () => {
  const { phone, sessionId } = await launchWithSession();
  phone.healthStore.removeWorkout(sessionId);

  await phone.reloadFromHealth();

  expect(phone.listSessionIds()).toEqual([sessionId]);
  expect(phone.healthStore.listSessionIds()).toEqual([]);
});
