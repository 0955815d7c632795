import { STARTERS } from '../../core/editor/starters';
import { expect, getButton, getText, openTab, startLearning, test } from './support/app';
import { expectEditorCode, setEditorCode } from './support/editor';

async function submitTitle(page, title, buttonName) {
  await page.getByLabel('Title', { exact: true }).fill(title);
  await getButton(page, buttonName).click();
}

async function saveCode(page, code, title, buttonName = 'Save') {
  await setEditorCode(page, code);
  await getButton(page, 'Save snippet').click();
  await submitTitle(page, title, buttonName);
}

async function openFromList(page, buttonName) {
  await getButton(page, 'Snippets').click();
  await getButton(page, buttonName).click();
}

test.beforeEach(async ({ page }) => {
  await startLearning(page);
  await openTab(page, 'Editor');
});

test('acceptance 10: the list reflects saving, renaming and deleting a snippet', async ({
  page,
}) => {
  await saveCode(page, '<?php echo 1;', 'First');
  await getButton(page, 'Snippets').click();
  await expect(getButton(page, 'Open First')).toBeVisible();

  await getButton(page, 'Rename First').click();
  await submitTitle(page, '  Second ', 'Rename');
  await expect(getButton(page, 'Open Second')).toBeVisible();
  await expect(getButton(page, 'Open First')).toBeHidden();

  await getButton(page, 'Delete Second').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'No snippets yet')).toBeVisible();
});

test('the open snippet can be updated after a restart, or saved as a new one', async ({ page }) => {
  await saveCode(page, '<?php echo 1;', 'Original');
  await expect(getText(page, 'Saved “Original”')).toBeVisible();
  await page.reload();
  await openTab(page, 'Editor');
  await saveCode(page, '<?php echo 2;', 'Original', 'Update');
  await saveCode(page, '<?php echo 3;', 'Copy', 'Save as new');

  await getButton(page, 'Snippets').click();
  await expect(page.getByRole('button', { name: /^Rename / })).toHaveCount(2);
  await getButton(page, 'Open Original').click();
  await expectEditorCode(page, '<?php echo 2;');
});

test('opening a starter offers to save unsaved code first', async ({ page }) => {
  await setEditorCode(page, '<?php // unsaved');
  await openFromList(page, 'Form starter');
  await submitTitle(page, 'Kept', 'Save');
  await expectEditorCode(page, STARTERS.form.code);
  await openFromList(page, 'Open Kept');
  await expectEditorCode(page, '<?php // unsaved');
});

test('a title or code past its limit is refused with a message', async ({ page }) => {
  await saveCode(page, '<?php', 'x'.repeat(61));
  await expect(getText(page, 'A title can have up to 60 characters.')).toBeVisible();
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('x'.repeat(61));
  await getButton(page, 'Close').click();

  await setEditorCode(page, `${'123456789\n'.repeat(2000)}x`);
  await getButton(page, 'Save snippet').click();
  await expect(getText(page, 'up to 20,000 characters. This code has 20,001')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('the form starter runs as a page, and a script opened after it does not', async ({ page }) => {
  await openFromList(page, 'Form starter');
  await getButton(page, 'Run').click();
  await expect(page.getByRole('tabpanel', { name: 'Page' })).toContainText('200');
  await openFromList(page, 'Script starter');
  await getButton(page, 'Run').click();
  await expect(page.getByRole('tabpanel', { name: 'Output' })).toHaveText('Hello, world!');
});
