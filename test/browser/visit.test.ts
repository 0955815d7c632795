import { expect, test } from 'vitest';
import { MAX_REDIRECTS } from '../../core/browser/redirects';
import { VisitController } from '../../core/browser/visitController';
import { EMPTY_VISIT } from '../../core/browser/visitSnapshot';
import { runner } from '../support/phpRunner';
import { buildStep } from '../support/questionBuilders';

const COUNTER_CODE =
  '<?php session_start(); echo $_SESSION["count"] = ($_SESSION["count"] ?? 0) + 1;';
const CSRF_CODE = `<?php
session_start();
$token = $_SESSION['token'] ??= bin2hex(random_bytes(16));
if ($_POST) exit($_POST['token'] === $token ? 'Saved' : 'Refused');
echo "<input name='token' value='$token'>";`;
const CSRF_STEPS = [
  buildStep({}, { captures: [{ name: 'token', source: 'field', key: 'token' }] }),
  buildStep({ method: 'POST', form: [['token', '{{token}}']] }),
];

function createVisit() {
  const visit = {
    snapshot: EMPTY_VISIT,
    controller: new VisitController(runner, snapshot => (visit.snapshot = snapshot)),
    getBody: () => visit.snapshot.history.at(-1).exchange.response.body,
  };
  return visit;
}

async function startVisit(code, steps = undefined) {
  const visit = createVisit();
  await visit.controller.start(code, undefined, steps);
  return visit;
}

test('keeps the session across a reload', async () => {
  const visit = await startVisit(COUNTER_CODE);
  await visit.controller.reloadPage();
  expect(visit.getBody()).toBe('2');
});

test('drops the session when a new visit starts', async () => {
  const visit = await startVisit(COUNTER_CODE);
  await visit.controller.start(COUNTER_CODE);
  expect(visit.snapshot.exchanges.map(exchange => exchange.response.body)).toEqual(['1']);
});

test('replays steps with the token of the new session', async () => {
  expect((await startVisit(CSRF_CODE, CSRF_STEPS)).getBody()).toBe('Saved');
});

test('stops a replay when the page lacks a captured value', async () => {
  const { snapshot } = await startVisit('<p>No form</p>', CSRF_STEPS);
  expect(snapshot.exchanges).toHaveLength(1);
  expect(snapshot.notice).toContain('an input named “token”');
});

test('replays a newVisitor step without cookies', async () => {
  const visit = await startVisit(COUNTER_CODE, [buildStep(), buildStep({}, { newVisitor: true })]);
  expect(visit.getBody()).toBe('1');
});

test('goes back without a request', async () => {
  const visit = await startVisit(COUNTER_CODE);
  await visit.controller.followLink('/next');
  visit.controller.goBack();
  expect(visit.getBody()).toBe('1');
  expect(visit.snapshot.exchanges).toHaveLength(2);
});

test('adds no history entry on reload', async () => {
  const visit = await startVisit(COUNTER_CODE);
  await visit.controller.reloadPage();
  expect(visit.snapshot.history).toHaveLength(1);
});

test('follows a fragment link without a request', async () => {
  const visit = await startVisit(COUNTER_CODE);
  await visit.controller.followLink('#end');
  expect(visit.snapshot.history.at(-1).fragment).toBe('end');
  expect(visit.snapshot.exchanges).toHaveLength(1);
});

test('ignores a second submission while the first is loading', async () => {
  const visit = await startVisit(COUNTER_CODE);
  const submission = { action: '', method: 'POST', fields: [] };
  await Promise.all([
    visit.controller.submitForm(submission),
    visit.controller.submitForm(submission),
  ]);
  expect(visit.snapshot.exchanges).toHaveLength(2);
});

test('discards a response that arrives after reset', async () => {
  const visit = createVisit();
  const navigation = visit.controller.start(COUNTER_CODE);
  visit.controller.reset();
  await navigation;
  expect(visit.snapshot).toEqual(EMPTY_VISIT);
});

test('stops a redirect loop at MAX_REDIRECTS', async () => {
  const { snapshot } = await startVisit('<?php header("Location: /");');
  expect(snapshot.exchanges).toHaveLength(MAX_REDIRECTS + 1);
});

test('does not follow a redirect to another host', async () => {
  const { snapshot } = await startVisit('<?php header("Location: https://shop.test/pay");');
  expect(snapshot.exchanges).toHaveLength(1);
  expect(snapshot.notice).toContain('https://shop.test/pay is outside your site');
});

test('reports a warning raised before a redirect', async () => {
  const { snapshot } = await startVisit(
    '<?php if (!$_GET) { $total = $price; header("Location: /?done=1"); }',
  );
  expect(snapshot.exchanges).toHaveLength(2);
  expect(snapshot.result.stderr).toContain('Undefined variable $price');
});

test('keeps the page when the runner refuses a request', async () => {
  const visit = await startVisit(COUNTER_CODE);
  await visit.controller.openAddress(`/${'a'.repeat(40_000)}`);
  expect(visit.snapshot.error.reason).toBe('refused');
  expect(visit.getBody()).toBe('1');
});
