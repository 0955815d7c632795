import { describe, expect, test } from 'vitest';
import { PREMIUM_PRODUCT_ID } from '../../src/services/billing';
import { createStoreBilling } from '../../src/services/storeBilling';
import { createNativeBilling, createPurchase, createStoreError } from '../support/nativeBilling';

const purchased = createPurchase('purchased');
const pending = createPurchase('pending');
const revoked = createPurchase('revoked');
const unverified = createPurchase('unverified');
const otherProduct = createPurchase('purchased', { productId: 'app.trunkline.other' });
const alreadyOwned = createStoreError('already_owned');
const cancelled = createStoreError('cancelled');
const unavailable = createStoreError('unavailable');
const failed = createStoreError('failed');

function createBilling(replies) {
  return createStoreBilling(createNativeBilling(replies));
}

describe('buy', () => {
  test.each([
    ['a completed payment', 'purchased', { purchaseProduct: [purchased] }],
    [
      'a failed acknowledgement',
      'purchased',
      { purchaseProduct: [purchased], finishPurchase: failed },
    ],
    ['a deferred payment', 'pending', { purchaseProduct: [pending] }],
    ['a closed purchase sheet', 'cancelled', { purchaseProduct: cancelled }],
    ['an unreachable store', 'unavailable', { purchaseProduct: unavailable }],
    ['a declined payment', 'failed', { purchaseProduct: failed }],
    ['an error without a code', 'failed', { purchaseProduct: new Error('Unexpected') }],
    ['an unverified transaction', 'failed', { purchaseProduct: [unverified] }],
    ['a revoked transaction', 'failed', { purchaseProduct: [revoked] }],
    ['an empty reply', 'failed', { purchaseProduct: [] }],
    ['another product', 'failed', { purchaseProduct: [otherProduct] }],
  ])('%s gives %s', async (_, expected, replies) => {
    expect(await createBilling(replies).buy(PREMIUM_PRODUCT_ID)).toBe(expected);
  });

  test.each([
    ['a paid purchase', 'restored', [purchased]],
    ['an unpaid purchase', 'pending', [pending]],
    ['no purchase', 'failed', []],
    ['an unreachable store', 'unavailable', unavailable],
  ])('"already owned" followed by %s gives %s', async (_, expected, getPurchases) => {
    const billing = createBilling({ purchaseProduct: alreadyOwned, getPurchases });
    expect(await billing.buy(PREMIUM_PRODUCT_ID)).toBe(expected);
  });
});

describe('restore', () => {
  test.each([
    ['a paid purchase', 'restored', { getPurchases: [purchased] }],
    ['an unpaid purchase', 'pending', { getPurchases: [pending] }],
    ['no purchase', 'nothingToRestore', { getPurchases: [] }],
    ['a refunded purchase', 'nothingToRestore', { getPurchases: [revoked] }],
    ['an unverified transaction', 'failed', { getPurchases: [unverified] }],
    ['a closed password prompt', 'cancelled', { syncPurchases: cancelled }],
    ['an unreachable store', 'unavailable', { syncPurchases: unavailable }],
    ['a failed query', 'failed', { getPurchases: failed }],
  ])('%s gives %s', async (_, expected, replies) => {
    expect(await createBilling(replies).restore()).toBe(expected);
  });
});

describe('getEntitlement', () => {
  test.each([
    ['no purchase, as after a Play refund,', 'free', []],
    ['a paid purchase', 'premium', [purchased]],
    ['an unpaid purchase', 'pending', [pending]],
    ['an App Store refund', 'free', [revoked]],
    ['a purchase after a refund', 'premium', [revoked, purchased]],
    ['a verified purchase beside an unverified one', 'premium', [unverified, purchased]],
    ['another product', 'free', [otherProduct]],
  ])('%s gives %s', async (_, expected, getPurchases) => {
    expect(await createBilling({ getPurchases }).getEntitlement()).toBe(expected);
  });

  test.each([
    ['a store error', unavailable, 'unavailable'],
    ['an unverified transaction', [unverified], 'could not verify'],
  ])('%s rejects', async (_, getPurchases, expectedMessage) => {
    await expect(createBilling({ getPurchases }).getEntitlement()).rejects.toThrow(expectedMessage);
  });

  test('never syncs, which would prompt for a password', async () => {
    const nativeBilling = createNativeBilling();
    await createStoreBilling(nativeBilling).getEntitlement();
    expect(nativeBilling.calls).toEqual([['getPurchases']]);
  });
});

describe('finishing', () => {
  function getFinishedTokens({ calls }) {
    return calls.filter(([name]) => name === 'finishPurchase').map(([, token]) => token);
  }

  test('a purchase is finished as soon as it completes', async () => {
    const nativeBilling = createNativeBilling({ purchaseProduct: [purchased] });
    await createStoreBilling(nativeBilling).buy(PREMIUM_PRODUCT_ID);
    expect(getFinishedTokens(nativeBilling)).toEqual(['token-1']);
  });

  test.each([
    ['finishes an unfinished purchase', purchased, ['token-1']],
    ['finishes a revoked transaction', revoked, ['token-1']],
    ['skips a finished purchase', createPurchase('purchased', { isFinished: true }), []],
    ['skips a pending purchase', pending, []],
    ['skips an unverified transaction', unverified, []],
    ['skips another product', otherProduct, []],
  ])('a check %s', async (_, purchase, expectedTokens) => {
    const nativeBilling = createNativeBilling({ getPurchases: [purchase] });
    await Promise.allSettled([createStoreBilling(nativeBilling).getEntitlement()]);
    expect(getFinishedTokens(nativeBilling)).toEqual(expectedTokens);
  });
});
