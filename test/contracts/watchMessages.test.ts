import { DEFAULT_PREFERENCES } from '../../src/domain/settings';
import {
  buildPhoneContext,
  formatPhoneContext,
  formatWatchMessage,
  parseWatchContext,
} from '../../src/domain/watchMessages';
import { readFixture } from '../support/readFixture';

test.each(['acknowledgement', 'deletion'])('the phone writes the %s that the watch reads', (type) => {
  const expected = readFixture(`contracts/${type}.json`);

  expect(JSON.parse(formatWatchMessage(type, expected.sessionId))).toEqual(expected);
});

test('the phone writes the context that the watch reads', () => {
  const expected = readFixture('contracts/phone-context.json');
  const settings = {
    ...DEFAULT_PREFERENCES,
    voice: false,
    announceEvery: 200,
    language: 'ja',
    dailyGoal: 1500,
    unlocked: false,
    trialStartedAt: expected.trialStartedAt,
    installationId: expected.installationId,
    defaultsUpdatedAt: { voice: '2027-01-04T08:00:00+09:00', announceEvery: '2027-01-07T21:15:30+09:00' },
  };

  const json = formatPhoneContext(buildPhoneContext(settings, expected.records), expected.sentAt);

  expect(JSON.parse(json)).toEqual(expected);
});

test('the phone reads the context that the watch writes', () => {
  const context = readFixture('contracts/watch-context.json');

  expect(parseWatchContext(JSON.stringify(context)).value).toEqual({ trialStartedAt: context.trialStartedAt });
});
