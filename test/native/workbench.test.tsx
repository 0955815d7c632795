import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { DeviceEventEmitter, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RunnerError } from '../../core/runner/runnerError';
import { RunButton } from '../../src/components/editor/RunButton';
import { useWorkbench } from '../../src/components/editor/useWorkbench';
import { Workbench } from '../../src/components/editor/Workbench';
import { KeyboardInsetProvider } from '../../src/components/root/KeyboardInsetProvider';
import { subscribeToKeyboard } from '../../src/device/keyboard';
import { DeviceContext } from '../../src/services/device';
import { PhpRunnerContext } from '../../src/services/runner/runnerContext';

function WorkbenchScreen() {
  const workbench = useWorkbench({ draftKey: null, starterCode: '<?php' });
  return (
    <>
      <RunButton workbench={workbench} />
      <Workbench workbench={workbench} />
    </>
  );
}

/** Renders with a frame that records requests. The runner's status is 'starting'. */
function renderWorkbench(run = jest.fn()) {
  const requests = [];
  const haptics = { play: jest.fn() };
  function WebFrame({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      postMessage: text => requests.push(JSON.parse(text)),
      requestFocus() {},
    }));
    return <View {...props} />;
  }
  render(
    <GestureHandlerRootView>
      <DeviceContext value={{ WebFrame, haptics, subscribeToKeyboard }}>
        <PhpRunnerContext value={{ run, stop() {} }}>
          <KeyboardInsetProvider>
            <WorkbenchScreen />
          </KeyboardInsetProvider>
        </PhpRunnerContext>
      </DeviceContext>
    </GestureHandlerRootView>,
  );
  fireEvent(screen.getByLabelText('Code editor'), 'layout', {
    nativeEvent: { layout: { height: 600 } },
  });
  return { requests, haptics };
}

function emitKeyboardEvent(name, height = 0) {
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { height } }));
}

function startTyping() {
  const frame = screen.getByLabelText('Code editor');
  fireEvent(frame, 'load');
  fireEvent(frame, 'message', JSON.stringify({ type: 'focused' }));
  emitKeyboardEvent('keyboardWillShow', 300);
}

test('the output pane is hidden only while the keyboard is open', () => {
  renderWorkbench();
  startTyping();
  expect(screen.queryByRole('tab', { name: 'Output' })).toBeNull();
  emitKeyboardEvent('keyboardWillHide');
  expect(screen.getByRole('tab', { name: 'Output' })).toBeOnTheScreen();
});

test('the page is blurred when the system hides the keyboard', () => {
  const { requests } = renderWorkbench();
  startTyping();
  emitKeyboardEvent('keyboardDidHide');
  expect(requests.at(-1)).toEqual({ type: 'blur' });
});

test('a key plays a haptic and sends only its symbol', () => {
  const { requests, haptics } = renderWorkbench();
  startTyping();
  requests.length = 0;
  fireEvent.press(screen.getByRole('button', { name: 'Object arrow' }));
  expect(haptics.play).toHaveBeenCalledWith('key');
  expect(requests).toMatchObject([{ type: 'insertSymbol', key: { text: '->' } }]);
});

test('a screen reader can make the output pane taller', () => {
  renderWorkbench();
  const handle = screen.getByRole('adjustable', { value: { now: 46 } });
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(handle).toHaveAccessibilityValue({ now: 62 });
});

test('a run that waits for PHP says so', async () => {
  renderWorkbench(() => new Promise(() => {}));
  fireEvent.press(screen.getByRole('button', { name: 'Run' }));
  expect(await screen.findByText('Starting PHP…', {}, { timeout: 10_000 })).toBeOnTheScreen();
});

test('a runner crash is shown in the output', async () => {
  renderWorkbench(() => Promise.reject(new RunnerError('crashed', 'PHP closed.')));
  fireEvent.press(screen.getByRole('button', { name: 'Run' }));
  expect(await screen.findByText('PHP closed.', {}, { timeout: 10_000 })).toBeOnTheScreen();
});
