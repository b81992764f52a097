import { DEFAULT_PREFERENCES } from '../../src/domain/settings';
import { flushPromises, launchTestPhone, launchWithSession, NOW } from '../support/testPhone';

const LATER = '2027-01-20T09:00:00Z';

async function deliverWatchContext(phone, fields) {
  phone.watchInbox.deliverContext(JSON.stringify({ schemaVersion: 1, sentAt: NOW, ...fields }));
  await flushPromises();
}

describe('preferences', () => {
  test('start at their defaults', async () => {
    const phone = await launchTestPhone();

    expect(phone.getSettings()).toMatchObject({ ...DEFAULT_PREFERENCES, unlocked: false });
  });

  test('change before the write has finished', async () => {
    const phone = await launchTestPhone();

    void phone.model.updatePreferences({ dailyGoal: 800 });

    expect(phone.getSettings().dailyGoal).toBe(800);
  });

  test('keep overlapping changes across a restart', async () => {
    const phone = await launchTestPhone();

    await Promise.all([
      phone.model.updatePreferences({ voice: false }),
      phone.model.updatePreferences({ language: 'ko' }),
    ]);
    await phone.launchApp();

    expect(phone.getSettings()).toMatchObject({ voice: false, language: 'ko' });
  });

  test.each([
    ['Retry', (phone) => phone.retryNotice('writeFailed')],
    ['a return to the foreground', (phone) => phone.model.refresh()],
  ])('whose write failed are stored by %s', async (_name, retry) => {
    const phone = await launchTestPhone();
    phone.keyValueStore.setMode('writesFail');
    await phone.model.updatePreferences({ dailyGoal: 800 });
    phone.keyValueStore.setMode('working');

    await retry(phone);
    await phone.launchApp();

    expect(phone.getSettings().dailyGoal).toBe(800);
  });

  test('refuse a value outside its range', async () => {
    const phone = await launchTestPhone();

    await phone.model.updatePreferences({ announceEvery: 7 });

    expect(phone.getSettings().announceEvery).toBe(100);
    expect(phone.listNoticeKinds()).toEqual(['writeFailed']);
  });
});

describe('the trial', () => {
  test('starts at the first launch only', async () => {
    const phone = await launchTestPhone();
    phone.clock.setNow(LATER);

    await phone.launchApp();

    expect(new Date(phone.getSettings().trialStartedAt)).toEqual(new Date(NOW));
  });

  test.each([
    ['an earlier', '2027-01-08T20:00:00+09:00', '2027-01-08T11:00:00Z'],
    ['a later', '2027-01-08T05:00:00-08:00', NOW],
  ])('runs from the earliest start when the watch reports %s one', async (_name, trialStartedAt, expectedStart) => {
    const phone = await launchTestPhone();

    await deliverWatchContext(phone, { trialStartedAt });

    expect(new Date(phone.getSettings().trialStartedAt)).toEqual(new Date(expectedStart));
  });
});

describe('the context for the watch', () => {
  test('holds only the defaults that the user changed, with the time of the change', async () => {
    const phone = await launchTestPhone();
    phone.clock.setNow(LATER);

    await phone.model.updatePreferences({ voice: false, haptics: true });
    await flushPromises();

    const { defaults } = phone.getSentContext();
    expect(defaults).toEqual({ voice: { value: false, updatedAt: expect.any(String) } });
    expect(new Date(defaults.voice.updatedAt)).toEqual(new Date(LATER));
  });

  test('follows the records', async () => {
    const { phone, sessionId } = await launchWithSession({ jumps: 750 });

    expect(phone.getSentContext().records[0]).toMatchObject({ kind: 'mostJumps', value: 750, sessionId });
  });

  test('keeps its installationId across a restart', async () => {
    const phone = await launchTestPhone();

    await phone.launchApp();

    const [firstId, secondId] = phone.watchInbox.sentContexts.map((json) => JSON.parse(json).installationId);
    expect(secondId).toBe(firstId);
  });

  test("is not sent in reply to the watch's context, which could loop", async () => {
    const phone = await launchTestPhone();

    await deliverWatchContext(phone, { trialStartedAt: NOW });

    expect(phone.watchInbox.sentContexts).toHaveLength(1);
  });

  test('is sent again when the watch app is reinstalled', async () => {
    const phone = await launchTestPhone();

    await phone.setWatchStatus({ isPaired: true, isWatchAppInstalled: false });
    await phone.setWatchStatus({ isPaired: true, isWatchAppInstalled: true });

    expect(phone.watchInbox.sentContexts).toHaveLength(2);
  });
});

test('a watch context of a newer version asks for an app update', async () => {
  const phone = await launchTestPhone();

  await deliverWatchContext(phone, { schemaVersion: 2 });

  expect(phone.listNoticeKinds()).toEqual(['newerFile']);
});

test('watchStatus follows the watch', async () => {
  const phone = await launchTestPhone();

  await phone.setWatchStatus({ isPaired: true, isWatchAppInstalled: false });

  expect(phone.model.watchStatus.getState()).toEqual({ isPaired: true, isWatchAppInstalled: false });
});
