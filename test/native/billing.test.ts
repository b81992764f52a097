import { createNativeModuleMock } from './nativeModuleMock';
import { createBilling } from '../../src/native/billing';

let nativeModule;
let billing;

beforeEach(() => {
  nativeModule = createNativeModuleMock('billing');
  billing = createBilling(nativeModule);
});

test.each([
  ['getUnlockStatus', 'unlocked'],
  ['getUnlockStatus', 'locked'],
  ['getUnlockStatus', 'revoked'],
  ['purchaseUnlock', 'unlocked'],
  ['purchaseUnlock', 'pending'],
  ['purchaseUnlock', 'cancelled'],
  ['restore', 'unlocked'],
  ['restore', 'locked'],
  ['restore', 'cancelled'],
  ['getPrice', '¥800'],
])('%s resolves with the native result %s', async (functionName, result) => {
  nativeModule[functionName].mockResolvedValue(result);

  await expect(billing[functionName]()).resolves.toBe(result);
});

describe.each(['getUnlockStatus', 'purchaseUnlock', 'restore', 'getPrice'])('%s', (functionName) => {
  test('maps a network error to unreachable', async () => {
    nativeModule[functionName].mockRejectedValue(nativeModule.createException('ERR_BILLING_UNREACHABLE'));

    await expect(billing[functionName]()).rejects.toMatchObject({ name: 'BillingError', code: 'unreachable' });
  });

  test('maps any other error to failed and keeps it as the cause', async () => {
    const cause = new Error('Purchases are not allowed');
    nativeModule[functionName].mockRejectedValue(cause);

    await expect(billing[functionName]()).rejects.toMatchObject({ name: 'BillingError', code: 'failed', cause });
  });

  test('rejects a result of the wrong type', async () => {
    nativeModule[functionName].mockResolvedValue(true);

    await expect(billing[functionName]()).rejects.toMatchObject({ name: 'BillingError', code: 'failed' });
  });
});

test('subscribe passes the status of an event to the listener', () => {
  const listener = jest.fn();
  billing.subscribe(listener);

  nativeModule.emitEvent({ status: 'revoked' });

  expect(listener.mock.calls).toEqual([['revoked']]);
});

test('an event with an unknown status throws', () => {
  billing.subscribe(jest.fn());

  expect(() => nativeModule.emitEvent({ status: 'pending' })).toThrow(/status/);
});

test('unsubscribing removes the listener', () => {
  const listener = jest.fn();
  const unsubscribe = billing.subscribe(listener);

  unsubscribe();
  nativeModule.emitEvent({ status: 'unlocked' });

  expect(listener).not.toHaveBeenCalled();
});
