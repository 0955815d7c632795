import { STARTERS } from '../../core/editor/starters';
import { expect, getButton, getText, openTab, startLearning, test } from './support/app';
import { expectEditorCode, getEditorContent, runCode, setEditorCode } from './support/editor';

function getOutput(page) {
  return page.getByRole('tabpanel', { name: 'Output' });
}

async function pressKeys(page, ...names) {
  for (const name of names) await getButton(page, name).click();
}

test.beforeEach(async ({ page }) => {
  await startLearning(page);
  await openTab(page, 'Editor');
});

test('acceptance 3: running code shows its output and a run time', async ({ page }) => {
  await runCode(page, '<?php echo 2+3;');
  await expect(getOutput(page)).toHaveText('5');
  await expect(getText(page, /^\d+ ms$/)).toBeVisible();
});

test('acceptance 4: an infinite loop stops within 6 s and the app stays responsive', async ({
  page,
}) => {
  await runCode(page, '<?php echo "ready";');
  await expect(getOutput(page)).toHaveText('ready');

  await runCode(page, '<?php while(true){}');
  const timeoutShown = getText(page, 'Stopped after 5 s').waitFor({ timeout: 6000 });
  await pressKeys(page, 'Semicolon');
  await expectEditorCode(page, '<?php while(true){};');
  await expect(getButton(page, 'Stop')).toBeVisible();
  await timeoutShown;

  await runCode(page, '<?php echo "again";');
  await expect(getOutput(page)).toHaveText('again');
});

test('Stop ends a run, and twenty taps on Run then give one result', async ({ page }) => {
  await runCode(page, '<?php while(true){}');
  await getButton(page, 'Stop').click();
  await expect(getOutput(page)).toContainText(/stopped/i);

  await setEditorCode(page, '<?php echo "once";');
  await getButton(page, 'Run').evaluate(button => {
    for (let tapCount = 0; tapCount < 20; tapCount++) button.click();
  });
  await expect(getOutput(page)).toHaveText('once');
});

test('the key bar types symbols and completions without taking focus', async ({ page }) => {
  await setEditorCode(page, '');
  await pressKeys(page, 'PHP opening tag', 'Dollar sign');
  await page.keyboard.type('drink = ');
  await pressKeys(page, 'Single quotes');
  await page.keyboard.type('tea');
  await pressKeys(page, 'Cursor right', 'Semicolon');
  await page.keyboard.type(' ec');
  await pressKeys(page, 'Complete echo');
  await page.keyboard.type(' strl');
  await pressKeys(page, 'Complete strlen', 'Dollar sign', 'Complete $drink');
  await page.keyboard.type(');');
  await expectEditorCode(page, "<?php $drink = 'tea'; echo strlen($drink);");
});

test('a pair wraps the selection, and indenting can be undone and redone', async ({ page }) => {
  await setEditorCode(page, 'tea');
  await page.keyboard.press('ControlOrMeta+a');
  await pressKeys(page, 'Round brackets', 'Double quotes', 'Indent');
  await expectEditorCode(page, '    ("tea")');
  await pressKeys(page, 'Undo typing');
  await expectEditorCode(page, '("tea")');
  await pressKeys(page, 'Redo typing');
  await expectEditorCode(page, '    ("tea")');
});

test('an error marks the line to fix and Go to line puts the caret there', async ({ page }) => {
  await runCode(page, '<?php\n$total = 25\necho $total;');
  await expect(getOutput(page)).toContainText('Parse error');
  await expect(getEditorContent(page).locator('.cm-markedLine')).toHaveText('$total = 25');
  await pressKeys(page, 'Go to line 2', 'Semicolon', 'Run');
  await expect(getOutput(page)).toHaveText('25');
});

test('one tap repairs code pasted from a word processor', async ({ page }) => {
  await runCode(page, '\uFEFF<?php\r\ndeclare(strict_types=1);\r\necho\u00a0“Hi”;');
  await getButton(page, 'Fix it for me').click();
  await expect(getOutput(page)).toHaveText('Hi');
  await expectEditorCode(page, '<?php\ndeclare(strict_types=1);\necho "Hi";');
});

test('the script reads the Input tab, and endless output stops at 64 KB', async ({ page }) => {
  await openTab(page, 'Input');
  await page.getByLabel('Input for your script').fill('Z\n');
  await runCode(page, '<?php $line = fgets(STDIN); while (true) echo $line;');
  await expect(getOutput(page)).toContainText('Output stopped at 64 KB');
  const renderedLineCount = (await getOutput(page).innerText()).match(/^Z$/gm).length;
  expect(renderedLineCount).toBeLessThan(500);
});

test('Reset can be undone', async ({ page }) => {
  await setEditorCode(page, '<?php // mine');
  await getButton(page, 'Reset').click();
  await expectEditorCode(page, STARTERS.script.code);
  await getButton(page, 'Undo').click();
  await expectEditorCode(page, '<?php // mine');
});

test('the text survives a WebView crash and a restart', async ({ page }) => {
  await setEditorCode(page, '<?php // draft');
  await page.evaluate(() => window.dispatchEvent(new Event('webviewcrash')));
  await expectEditorCode(page, '<?php // draft');
  await page.reload();
  await openTab(page, 'Editor');
  await expectEditorCode(page, '<?php // draft');
});

test('dragging the handle resizes the output pane', async ({ page }) => {
  const handle = page.getByRole('slider', { name: 'Output pane height' });
  await handle.hover();
  const { x, y } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 195, y + 100, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await handle.boundingBox()).y).toBeGreaterThan(y + 60);
});
