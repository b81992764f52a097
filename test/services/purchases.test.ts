import { FAKE_PRICE } from '../../dev/billing';
import { createTestPhone, flushPromises, launchTestPhone } from '../support/testPhone';

async function launchInBillingMode(mode) {
  const phone = createTestPhone();
  phone.billing.setMode(mode);
  await phone.launchApp();
  return phone;
}

test('a purchase unlocks the phone and the watch', async () => {
  const phone = await launchTestPhone();

  const outcome = await phone.model.purchaseUnlock();
  await flushPromises();

  expect(outcome).toBe('unlocked');
  expect([phone.getSettings().unlocked, phone.getSentContext().unlocked]).toEqual([true, true]);
});

test('a purchase unlocks even when it cannot be stored', async () => {
  const phone = await launchTestPhone();
  phone.keyValueStore.setMode('writesFail');

  await phone.model.purchaseUnlock();

  expect(phone.getSettings().unlocked).toBe(true);
});

test.each(['pending', 'cancelled', 'failed', 'unreachable'])(
  'a purchase that ends as %s does not unlock',
  async (mode) => {
    const phone = await launchInBillingMode(mode);

    expect(await phone.model.purchaseUnlock()).toBe(mode);
    expect(phone.getSettings().unlocked).toBe(false);
  },
);

test.each([
  ['an approved pending purchase unlocks', 'pending', 'unlocked', true],
  ['a refund locks again', 'unlocked', 'revoked', false],
])('%s while the app runs', async (_name, launchMode, laterMode, expectedUnlocked) => {
  const phone = await launchInBillingMode(launchMode);

  phone.billing.setMode(laterMode);
  await flushPromises();

  expect(phone.getSettings().unlocked).toBe(expectedUnlocked);
});

test.each(['locked', 'unreachable'])('the unlock is kept when the store is %s at the next launch', async (mode) => {
  const phone = await launchInBillingMode('unlocked');
  phone.billing.setMode(mode);

  await phone.launchApp();

  expect(phone.getSettings().unlocked).toBe(true);
});

test('restoring a purchase made on another device unlocks', async () => {
  const phone = await launchTestPhone();
  await phone.billing.purchaseUnlock();

  expect(await phone.model.restorePurchase()).toBe('restored');
  expect(phone.getSettings().unlocked).toBe(true);
});

test.each([
  ['locked', 'nothingToRestore'],
  ['revoked', 'nothingToRestore'],
  ['cancelled', 'cancelled'],
  ['failed', 'failed'],
  ['unreachable', 'unreachable'],
])('restoring in store mode %s ends as %s', async (mode, expectedOutcome) => {
  const phone = await launchInBillingMode(mode);

  expect(await phone.model.restorePurchase()).toBe(expectedOutcome);
});

test.each([
  ['locked', FAKE_PRICE],
  ['unreachable', null],
])('the price in store mode %s is %s', async (mode, expectedPrice) => {
  const phone = await launchInBillingMode(mode);

  expect(await phone.model.getUnlockPrice()).toBe(expectedPrice);
});
