import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { MAX_CODE_CHARACTERS } from '../../core/runner/limits';
import { expect, test } from './support/app';
import { pasteText } from './support/editor';

// The built page on its own, loaded from file:// as on a phone.
const PAGE_URL = pathToFileURL(
  path.join(__dirname, '../../generated/webview/editor/index.html'),
).href;

async function sendRequest(page, request) {
  await page.evaluate(
    data => document.dispatchEvent(new MessageEvent('message', { data })),
    JSON.stringify(request),
  );
}

/** Leaves the caret at the end of `code`. */
async function openPage(page, code) {
  await page.addInitScript(() => {
    window.events = [];
    window.ReactNativeWebView = { postMessage: text => window.events.push(JSON.parse(text)) };
  });
  await page.goto(PAGE_URL);
  await sendRequest(page, { type: 'open', code });
  await sendRequest(page, { type: 'goToLine', line: code.split('\n').length });
  await expect(page.getByRole('textbox')).toBeFocused();
}

function getLastEvent(page, type) {
  return page.evaluate(
    eventType => window.events.findLast(event => event.type === eventType),
    type,
  );
}

async function expectCode(page, code) {
  await expect.poll(() => getLastEvent(page, 'changed')).toMatchObject({ code });
}

test('closes brackets and indents a block', async ({ page }) => {
  await openPage(page, '<?php\n');
  await page.keyboard.type('if (true) {\necho "a";');
  await expectCode(page, '<?php\nif (true) {\n    echo "a";\n}');
});

test('straightens the curly quotes that a phone keyboard types', async ({ page }) => {
  await openPage(page, '<?php echo ');
  await page.keyboard.type('“a” . ‘b’;');
  await expectCode(page, `<?php echo "a" . 'b';`);
});

test('turns a typed em dash into two hyphens in code only', async ({ page }) => {
  await openPage(page, '<?php ');
  await page.keyboard.type('$i—; echo "a—b"; // c—d');
  await expectCode(page, '<?php $i--; echo "a—b"; // c—d');
});

test('refuses a paste past the length limit and keeps the text', async ({ page }) => {
  await openPage(page, '<?php');
  await pasteText(page.getByRole('textbox'), 'x'.repeat(MAX_CODE_CHARACTERS));
  expect(await getLastEvent(page, 'lengthExceeded')).toBeDefined();
  await expect(page.getByRole('textbox')).toHaveText('<?php');
});

test('keeps the caret in view when the frame shrinks', async ({ page }) => {
  await openPage(page, `<?php${'\n'.repeat(20)}echo 'last';`);
  await page.setViewportSize({ width: 320, height: 140 });
  await expect(page.getByText("'last'")).toBeInViewport({ ratio: 1 });
});

for (const [context, code, typedText, expected] of [
  ['code', '<?php ', 'strle', ['strlen']],
  ['an echo tag', '<p><?= ', 'strle', ['strlen']],
  ['a string', '<?php $name = 1; echo ', '"strle $n', ['$name']],
  ['a word of a string', '<?php echo ', '"strle', []],
  ['an escape sequence', '<?php echo ', '"a\\n', []],
  ['a comment', '<?php // ', 'strle', []],
  ['HTML', '<?php ?><p>', 'strle', []],
]) {
  test(`offers ${expected.join() || 'nothing'} in ${context}`, async ({ page }) => {
    await openPage(page, code);
    await page.keyboard.type(typedText);
    const { completions } = await getLastEvent(page, 'completions');
    expect(completions.map(({ text }) => text)).toEqual(expected);
  });
}
