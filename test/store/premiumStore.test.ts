import { beforeEach, expect, test } from 'vitest';
import { PREMIUM_PRODUCT_ID } from '../../src/services/billing';
import { createStoreBilling } from '../../src/services/storeBilling';
import { updateDeviceSettings, useDeviceStore } from '../../src/state/deviceStore';
import { loadState } from '../../src/state/loadState';
import { buyProduct, checkEntitlement } from '../../src/state/premiumStore';
import { createMemoryStorage } from '../support/memoryStorage';
import { createNativeBilling, createPurchase, createStoreError } from '../support/nativeBilling';

const purchased = [createPurchase('purchased')];
const pending = [createPurchase('pending')];
const unavailable = createStoreError('unavailable');

const createBilling = replies => createStoreBilling(createNativeBilling(replies));
const isPremium = () => useDeviceStore.getState().isPremium;

beforeEach(() => loadState(createMemoryStorage()));

test.each([
  ['a purchase grants premium', false, purchased, true],
  ['a pending purchase grants nothing', false, pending, false],
  ['a refund ends premium', true, [], false],
  ['a store error keeps premium', true, unavailable, true],
  ['a store error grants nothing', false, unavailable, false],
])('at a check, %s', async (_, cached, getPurchases, expected) => {
  updateDeviceSettings({ isPremium: cached });
  await checkEntitlement(createBilling({ getPurchases }));
  expect(isPremium()).toBe(expected);
});

test.each([
  ['completed', true, purchased],
  ['pending', false, pending],
  ['cancelled', false, createStoreError('cancelled')],
  ['failed', false, createStoreError('failed')],
])('a %s purchase leaves isPremium %s when the next check fails', async (_, expected, reply) => {
  const billing = createBilling({ purchaseProduct: reply, getPurchases: unavailable });
  await buyProduct(billing, PREMIUM_PRODUCT_ID);
  expect(isPremium()).toBe(expected);
});

test('a payment whose reply was lost still grants premium', async () => {
  const billing = createBilling({ purchaseProduct: unavailable, getPurchases: purchased });
  await buyProduct(billing, PREMIUM_PRODUCT_ID);
  await expect.poll(isPremium).toBe(true);
});

test('a late answer from before the purchase does not end premium', async () => {
  let resolveEntitlement;
  const staleCheck = checkEntitlement({
    getEntitlement: () => new Promise(resolve => (resolveEntitlement = resolve)),
  });
  const billing = createBilling({ purchaseProduct: purchased, getPurchases: unavailable });
  await buyProduct(billing, PREMIUM_PRODUCT_ID);
  resolveEntitlement('free');
  await staleCheck;
  expect(isPremium()).toBe(true);
});
