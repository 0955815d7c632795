import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AccountProvider } from '../../src/components/account/AccountProvider';
import { CertificateScreen } from '../../src/screens/Certificate/CertificateScreen';
import { LetteringFrame } from '../../src/screens/Certificate/LetteringFrame';
import { JourneyScreen } from '../../src/screens/Journey/JourneyScreen';
import { LicensesScreen } from '../../src/screens/Settings/LicensesScreen';
import { SettingsScreen } from '../../src/screens/Settings/SettingsScreen';
import { loadState } from '../../src/state/loadState';
import { createMemoryStorage } from '../support/memoryStorage';
import { renderInStack } from './support/renderInStack';

// Importing or showing these screens must not evaluate the PDF libraries.
jest.mock('pdf-lib', () => {
  throw new Error('pdf-lib was evaluated before a PDF was requested.');
});
jest.mock('@pdf-lib/fontkit', () => {
  throw new Error('fontkit was evaluated before a PDF was requested.');
});

const device = {
  backend: null,
  tokenStore: { getToken: async () => null },
  reminders: { requestPermission: async () => false },
  WebFrame: () => null,
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderScreen(component) {
  await loadState(createMemoryStorage());
  await renderInStack(component, device, AccountProvider);
}

test.each([
  [JourneyScreen, 'Your journey starts here'],
  [CertificateScreen, '7 units to go'],
  [LicensesScreen, 'The PHP interpreter'],
])('%p renders with native components', async (component, expectedText) => {
  await renderScreen(component);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the native switch reverts when the permission is denied', async () => {
  await renderScreen(SettingsScreen);
  await fireEventAsync(screen.getByRole('switch'), 'valueChange', true);
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

describe('a lettering job', () => {
  async function startJob() {
    const job = { id: 0, request: { name: '李明' }, resolve: jest.fn(), reject: jest.fn() };
    await renderScreen(() => <LetteringFrame job={job} />);
    return job;
  }

  test('is rejected when the page never replies', async () => {
    const job = await startJob();
    await act(() => jest.advanceTimersByTimeAsync(20_000));
    expect(job.reject).toHaveBeenCalledTimes(1);
  });

  test('is rejected when the page crashes', async () => {
    const job = await startJob();
    screen.UNSAFE_getByType(device.WebFrame).props.onCrash();
    expect(job.reject).toHaveBeenCalledTimes(1);
  });
});
