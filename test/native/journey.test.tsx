import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { AccountProvider } from '../../src/components/account/AccountProvider';
import { CertificateScreen } from '../../src/screens/Certificate/CertificateScreen';
import { LetteringFrame } from '../../src/screens/Certificate/LetteringFrame';
import { JourneyScreen } from '../../src/screens/Journey/JourneyScreen';
import { LicencesScreen } from '../../src/screens/Settings/LicencesScreen';
import { SettingsScreen } from '../../src/screens/Settings/SettingsScreen';
import { DeviceContext } from '../../src/services/device';
import { loadState } from '../../src/state/loadState';
import { createMemoryStorage } from '../support/memoryStorage';

// Importing or showing these screens must not evaluate the PDF libraries.
jest.mock('pdf-lib', () => {
  throw new Error('pdf-lib was evaluated before a PDF was requested.');
});
jest.mock('@pdf-lib/fontkit', () => {
  throw new Error('fontkit was evaluated before a PDF was requested.');
});

const Stack = createNativeStackNavigator();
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
  await renderAsync(
    <DeviceContext value={device}>
      <AccountProvider>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Subject" component={component} />
          </Stack.Navigator>
        </NavigationContainer>
      </AccountProvider>
    </DeviceContext>,
  );
}

test.each([
  [JourneyScreen, 'Your journey starts here'],
  [CertificateScreen, '7 units to go'],
  [LicencesScreen, 'The PHP interpreter'],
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
