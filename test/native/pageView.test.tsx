import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { PageView } from '../../src/components/browser/PageView';
import { RecordedPage } from '../../src/components/browser/RecordedPage';
import { useVisit } from '../../src/components/browser/useVisit';
import { DeviceContext } from '../../src/services/device';
import { PhpRunnerContext } from '../../src/services/runner/runnerContext';

const RESPONSE = { status: 200, headers: {}, body: '<h1>Shop</h1>' };
const RESULT = {
  stdout: RESPONSE.body,
  stderr: '',
  exitOk: true,
  ms: 1,
  timedOut: false,
  outputCapped: false,
};
const EXCHANGES = [{ request: { method: 'GET', path: '/' }, response: RESPONSE }];

function PageScreen() {
  const visit = useVisit();
  return <PageView visit={visit} onOpenPage={() => visit.startVisit(RESPONSE.body)} />;
}

/** Renders with a frame and a runner that record what they receive. */
function renderWithStandIns(element) {
  const pageRequests = [];
  const httpRequests = [];
  function WebFrame({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: text => pageRequests.push(JSON.parse(text)) }));
    return <View {...props} />;
  }
  async function sendRequest(_code, request) {
    httpRequests.push(request);
    return { request, response: RESPONSE, result: RESULT, cookies: [], visit: {} };
  }
  render(
    <DeviceContext value={{ WebFrame }}>
      <PhpRunnerContext value={{ request: sendRequest }}>{element}</PhpRunnerContext>
    </DeviceContext>,
  );
  return { pageRequests, httpRequests };
}

function getFrame() {
  return screen.getByLabelText('Web page');
}

function getFrameContainer() {
  let element = getFrame().parent;
  while (typeof element.type !== 'string') element = element.parent;
  return element;
}

async function emitPageEvent(event) {
  await act(async () => getFrame().props.onMessage(JSON.stringify(event)));
}

async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function openPage() {
  const recordings = renderWithStandIns(<PageScreen />);
  await pressButton('Open as a page');
  fireEvent(getFrame(), 'load');
  return recordings;
}

function submitForm() {
  const submission = { action: 'cart', method: 'POST', fields: [['item', 'Tea']] };
  return emitPageEvent({ type: 'formSubmitted', submission });
}

test('a recorded page leaves touches to the lesson', () => {
  renderWithStandIns(<RecordedPage exchanges={EXCHANGES} />);
  expect(getFrameContainer()).toHaveStyle({ pointerEvents: 'none' });
});

test.each([
  [120, 120],
  [5000, 440],
])(
  'a recorded page with %i points of content is %i high',
  async (contentHeight, expectedHeight) => {
    renderWithStandIns(<RecordedPage exchanges={EXCHANGES} />);
    await emitPageEvent({ type: 'heightChanged', height: contentHeight });
    expect(getFrameContainer()).toHaveStyle({ height: expectedHeight });
  },
);

test('the page is shown again after its WebView crashes', async () => {
  const { pageRequests } = await openPage();
  fireEvent(getFrame(), 'crash');
  fireEvent(getFrame(), 'load');
  expect(pageRequests.filter(request => request.type === 'showPage')).toHaveLength(2);
});

test('an outside link shows a message and sends no request', async () => {
  const { httpRequests } = await openPage();
  await emitPageEvent({ type: 'linkClicked', href: 'https://shop.test' });
  expect(screen.getByText(/shop.test is outside your site/)).toBeOnTheScreen();
  expect(httpRequests).toHaveLength(1);
});

test('reloading a POST waits for confirmation', async () => {
  const { httpRequests } = await openPage();
  await submitForm();
  await pressButton('Reload');
  expect(httpRequests).toHaveLength(2);
  await pressButton('Send again');
  expect(httpRequests.map(request => request.method)).toEqual(['GET', 'POST', 'POST']);
});

test('the composer keeps typed text when its sheet closes', async () => {
  await openPage();
  await pressButton('Compose a request');
  fireEvent.changeText(screen.getByLabelText('Path'), '/books/7');
  await pressButton('Close');
  await pressButton('Compose a request');
  expect(screen.getByLabelText('Path')).toHaveDisplayValue('/books/7');
});

test('a listed request can be edited and resent', async () => {
  const { httpRequests } = await openPage();
  await submitForm();
  await pressButton('POST /cart, 200 OK');
  await pressButton('Edit and resend');
  fireEvent.changeText(screen.getByDisplayValue('item=Tea'), 'item=Cake');
  await pressButton('Send');
  expect(httpRequests.at(-1)).toMatchObject({ method: 'POST', path: '/cart', body: 'item=Cake' });
});
