import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Button, Linking } from 'react-native';
import { AdBanner } from '../../src/components/ads/AdBanner';
import { useInterstitial } from '../../src/components/ads/useInterstitial';
import { StoreProvider } from '../../src/components/premium/StoreProvider';
import { createServerAds } from '../../src/services/serverAds';
import { createStoreBilling } from '../../src/services/storeBilling';
import { loadState } from '../../src/state/loadState';
import { usePremiumStore } from '../../src/state/premiumStore';
import { getRowStore } from '../../src/state/storage/rowStore';
import { createMemoryStorage } from '../support/memoryStorage';
import { createNativeBilling, createPurchase, createStoreError } from '../support/nativeBilling';
import { renderInStack } from './support/renderInStack';

const purchased = [createPurchase('purchased')];
const creatives = ['banner', 'interstitial'].map(placement => ({
  id: placement,
  placement,
  title: 'PHP hosting',
  text: 'Put your first site online.',
  actionLabel: 'See plans',
  link: 'https://hosting.example/plans',
}));

function ScreenWithAds() {
  const showInterstitial = useInterstitial();
  return (
    <>
      <AdBanner placement="path" />
      <Button title="Leave quiz" onPress={() => showInterstitial(jest.fn())} />
    </>
  );
}

async function launchApp({
  storage = createMemoryStorage(),
  nativeBilling = createNativeBilling(),
  getAds = async () => ({ creatives }),
} = {}) {
  usePremiumStore.setState(usePremiumStore.getInitialState());
  await loadState(storage);
  const device = { billing: createStoreBilling(nativeBilling), ads: createServerAds({ getAds }) };
  await renderInStack(ScreenWithAds, device, StoreProvider);
}

const queryBanner = () => screen.queryByRole('button', { name: /^Ad: / });
const queryInterstitial = () => screen.queryByRole('button', { name: 'Close ad' });
const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));

test('no banner shows before the store has answered', async () => {
  await launchApp({ nativeBilling: createNativeBilling({ getPurchases: new Promise(() => {}) }) });
  expect(queryBanner()).toBeNull();
});

test('a free learner sees a banner when the store is unreachable', async () => {
  const getPurchases = createStoreError('unavailable');
  await launchApp({ nativeBilling: createNativeBilling({ getPurchases }) });
  expect(queryBanner()).toBeOnTheScreen();
});

test('no ads are requested for a premium learner, even with no cached entitlement', async () => {
  const getAds = jest.fn();
  await launchApp({ getAds, nativeBilling: createNativeBilling({ getPurchases: purchased }) });
  expect(getAds).not.toHaveBeenCalled();
});

test('a refund is noticed when the app returns to the foreground', async () => {
  const nativeBilling = createNativeBilling({ getPurchases: purchased });
  AppState.addEventListener.mockClear();
  await launchApp({ nativeBilling });
  nativeBilling.replies.getPurchases = [];
  await act(async () => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  });
  expect(queryBanner()).toBeOnTheScreen();
});

test('a preloaded interstitial is dropped once the learner has premium', async () => {
  const nativeBilling = createNativeBilling();
  await launchApp({ nativeBilling });
  nativeBilling.replies.getPurchases = purchased;
  await act(async () => nativeBilling.emitChange());
  pressButton('Leave quiz');
  expect(queryInterstitial()).toBeNull();
});

test('an interstitial that has not loaded is skipped', async () => {
  await launchApp({ getAds: () => new Promise(() => {}) });
  pressButton('Leave quiz');
  expect(queryInterstitial()).toBeNull();
});

test('the interstitial limit holds across a restart', async () => {
  const storage = createMemoryStorage();
  await launchApp({ storage });
  pressButton('Leave quiz');
  pressButton('Close ad');
  await getRowStore().flushWrites();
  await screen.unmountAsync();

  await launchApp({ storage });
  pressButton('Leave quiz');
  expect(queryInterstitial()).toBeNull();
});

test('an https link opens in the browser', async () => {
  Linking.openURL.mockResolvedValue(undefined);
  await launchApp();
  pressButton('Leave quiz');
  pressButton('See plans');
  expect(Linking.openURL).toHaveBeenCalledWith('https://hosting.example/plans');
});
