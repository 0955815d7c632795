import { execFileSync } from 'node:child_process';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { WebView } from 'react-native-webview';
import { course } from '../../src/services/course';
import { updateDeviceSettings } from '../../src/state/deviceStore';

const css = execFileSync('npx', ['tailwindcss', '-i', 'src/theme/global.css'], {
  env: { ...process.env, NATIVEWIND_OS: 'ios' },
  encoding: 'utf8',
  stdio: ['ignore', 'pipe', 'ignore'],
});

jest.useFakeTimers();

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const [[appName, getRootComponent]] = registerComponent.mock.calls;
const consoleError = jest.spyOn(console, 'error');

async function pressControl(name, role = 'button') {
  const [control] = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

beforeEach(async () => {
  consoleError.mockClear();
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await screen.findByText(/^(Start learning|Trunkline)$/);
  if (screen.queryByText('Start learning')) await pressControl('Start learning');
});

afterEach(() => expect(consoleError).not.toHaveBeenCalled());

test('index.js registers the app under the name that the native projects start', () => {
  expect(appName).toBe('Trunkline');
});

test('the Path lists the first unit', () => {
  expect(screen.getByText('Fundamentals')).toBeOnTheScreen();
});

test.each([
  ['light', '#FFFFFF'],
  ['dark', '#11151F'],
])('colour classes become native styles in %s', async (appearance, backgroundColor) => {
  await pressControl(/^Unit 1,/);
  await act(async () => updateDeviceSettings({ appearance }));
  expect(screen.getByRole('button', { name: /^Quiz,/ })).toHaveStyle({
    backgroundColor,
    borderRadius: 16,
  });
});

test('a lesson leads to its first exercise', async () => {
  await pressControl(/^Start · Fundamentals/);
  await screen.findByText('Recap');
  await pressControl('Mark complete');
  expect(await screen.findByRole('heading', { name: course.items[1].title })).toBeOnTheScreen();
});

test('the Editor tab loads its page from the app bundle', async () => {
  await pressControl('Editor', 'tab');
  // The editor mounts once the drafts have loaded, which starts after the first paint.
  await screen.findByLabelText('Code editor');
  const pageUrls = screen.UNSAFE_getAllByType(WebView).map(webView => webView.props.source.uri);
  expect(pageUrls).toContain('file:///Trunkline.app/webview/editor/index.html');
});

test.each([
  ['file:///private/Trunkline.app/webview/runner/index.html', true],
  ['https://example.test/webview/runner/index.html', false],
  ['file:///Trunkline.app/Info.plist', false],
])('a WebView asked to load %s answers %s', (url, expected) => {
  expect(screen.UNSAFE_getByType(WebView).props.onShouldStartLoadWithRequest({ url })).toBe(
    expected,
  );
});

test('Settings opens from My Journey', async () => {
  await pressControl('My Journey', 'tab');
  await pressControl('Settings');
  expect(await screen.findByText('Delete my data')).toBeOnTheScreen();
});

test('a divider class sets a colour and no width', () => {
  expect(css.match(/\.border-divider \{[^}]*\}/g).join()).not.toContain('width');
});
