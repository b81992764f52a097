import { createNativeModuleMock } from './nativeModuleMock';
import { createWatchInbox } from '../../src/native/watchInbox';

let nativeModule;
let watchInbox;

beforeEach(() => {
  nativeModule = createNativeModuleMock('watch-connectivity');
  watchInbox = createWatchInbox(nativeModule);
});

test.each([
  ['listFiles', [{ name: '1.json', byteCount: 2048 }]],
  ['readFile', '{"schemaVersion":1}'],
  ['readWatchContext', '{"schemaVersion":1}'],
  ['readWatchContext', null],
  ['getStatus', { isPaired: true, isWatchAppInstalled: false }],
])('%s resolves with the native result %j', async (functionName, result) => {
  nativeModule[functionName].mockResolvedValue(result);

  await expect(watchInbox[functionName]()).resolves.toEqual(result);
});

test.each([
  ['listFiles', [{ name: '1.json' }]],
  ['readFile', null],
  ['readWatchContext', { json: '{}' }],
  ['getStatus', { isPaired: 1, isWatchAppInstalled: 0 }],
])('%s rejects the invalid result %j', async (functionName, result) => {
  nativeModule[functionName].mockResolvedValue(result);

  await expect(watchInbox[functionName]()).rejects.toThrow(/invalid_type/);
});

describe.each([
  ['readFile', '1.json'],
  ['removeFile', '1.json'],
  ['quarantineFile', '1.json'],
  ['sendMessage', '{"type":"deletion"}'],
  ['sendContext', '{"language":null}'],
])('%s', (functionName, argument) => {
  test('passes its argument to the native module', async () => {
    nativeModule[functionName].mockResolvedValue('');

    await watchInbox[functionName](argument);

    expect(nativeModule[functionName]).toHaveBeenCalledWith(argument);
  });

  test('rejects with the native error', async () => {
    const error = new Error('No space left on device');
    nativeModule[functionName].mockRejectedValue(error);

    await expect(watchInbox[functionName](argument)).rejects.toBe(error);
  });
});

test('subscribe calls the listener for each event until it is unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = watchInbox.subscribe(listener);

  nativeModule.emitEvent({});
  unsubscribe();
  nativeModule.emitEvent({});

  expect(listener).toHaveBeenCalledTimes(1);
});
