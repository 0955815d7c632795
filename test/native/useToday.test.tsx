import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useToday } from '../../src/hooks/useToday';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-04T23:59:00') }));
afterEach(() => jest.useRealTimers());

test('the date changes at each midnight while the app is open', () => {
  const { result } = renderHook(useToday);
  expect(result.current).toBe('2027-01-04');
  act(() => jest.advanceTimersByTime(60_000));
  expect(result.current).toBe('2027-01-05');
  act(() => jest.advanceTimersByTime(86_400_000));
  expect(result.current).toBe('2027-01-06');
});

test('the date is read again on return to the foreground', () => {
  const { result } = renderHook(useToday);
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  jest.setSystemTime(new Date('2027-01-09T08:00:00'));
  act(() => handleAppStateChange('active'));
  expect(result.current).toBe('2027-01-09');
});
