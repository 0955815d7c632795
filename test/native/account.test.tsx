import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { AccountProvider } from '../../src/components/account/AccountProvider';
import { phoneTokenStore } from '../../src/device/tokenStore';
import { AccountSection } from '../../src/screens/Settings/AccountSection';
import { DeleteDataSection } from '../../src/screens/Settings/DeleteDataSection';
import { SignInScreen } from '../../src/screens/SignIn/SignInScreen';
import { BackendError } from '../../src/services/backend/backendError';
import { useLearnerStore } from '../../src/state/learnerStore';
import { loadState } from '../../src/state/loadState';
import { serializeRow } from '../../src/state/storage/rowStore';
import { createMemoryStorage } from '../support/memoryStorage';
import { renderInStack } from './support/renderInStack';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(async () => false),
  resetGenericPassword: jest.fn(async () => true),
}));

const account = { id: '0b9f6c1e-3a52-4d7b-8e14-5c2a9d7f4b60', email: 'ana@example.test' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderScreen(component, backend, rows = {}) {
  await loadState(createMemoryStorage({ hasStarted: serializeRow(true), ...rows }));
  const device = {
    backend,
    tokenStore: phoneTokenStore,
    reminders: { cancel: async () => {} },
    documents: { deleteAll: async () => {} },
  };
  await renderInStack(component, device, AccountProvider);
}

async function sendCode(requestCode) {
  await renderScreen(SignInScreen, { requestCode });
  await fireEventAsync.changeText(screen.getByLabelText('Email address'), account.email);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Send code' }));
}

describe('a build with no server address', () => {
  test.each([SignInScreen, AccountSection])('says so in %p', async component => {
    await renderScreen(component, null);
    expect(screen.getByText('Accounts are unavailable')).toBeOnTheScreen();
  });

  test('can still delete the data on the phone', async () => {
    await renderScreen(DeleteDataSection, null);
    await fireEventAsync.press(screen.getByRole('button', { name: 'Delete my data' }));
    await fireEventAsync.press(screen.getByRole('button', { name: 'Delete everything' }));
    await act(() => jest.advanceTimersByTimeAsync(0));
    expect(useLearnerStore.getState().hasStarted).toBe(false);
  });
});

test.each([
  [/^No connection/, new BackendError('offline')],
  [/^We could not send the email/, new BackendError('mail_unavailable')],
  [/try again in 20 minutes/, new BackendError('rate_limited', 1200)],
])('a code that cannot be sent shows %p', async (expectedMessage, error) => {
  await sendCode(() => Promise.reject(error));
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a new code can be requested after the countdown', async () => {
  await sendCode(async () => ({ challengeId: account.id }));
  await screen.findByText('You can ask for a new code in 30 s');
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});

test("a return to the foreground syncs with the Keychain's token", async () => {
  Keychain.getGenericPassword.mockResolvedValueOnce({
    username: account.id,
    password: 'stored-token',
  });
  AppState.addEventListener.mockClear();
  const backend = {
    push: async () => ({ refused: [] }),
    pull: jest.fn(async () => ({ records: [], cursor: 7, hasMore: false, certificate: null })),
  };
  await renderScreen(AccountSection, backend, { account: serializeRow(account) });
  await screen.findByText(/^Up to date/);

  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  handleAppStateChange('active');
  await act(() => jest.advanceTimersByTimeAsync(0));
  expect(backend.pull.mock.calls).toEqual([
    ['stored-token', 0],
    ['stored-token', 7],
  ]);
});
