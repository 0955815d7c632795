import { expect, type Locator, type Page } from '@playwright/test';

/** The editable element of the editor on the visible screen. */
export function getEditorContent(page: Page) {
  return page
    .locator('iframe[title="Code editor"]:visible')
    .last()
    .contentFrame()
    .getByRole('textbox', { name: 'PHP code' });
}

export async function pasteText(target: Locator, text: string) {
  await target.evaluate((element, plainText) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', plainText);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  }, text);
}

/** Pastes `code` over the editor's text, so that no bracket is closed and no line is indented. */
export async function setEditorCode(page: Page, code: string) {
  const content = getEditorContent(page);
  await expect(content).toBeVisible();
  await content.press('ControlOrMeta+a');
  await content.press('Backspace');
  await pasteText(content, code);
}

/** The rendered lines, which is the whole text for code that is a few screens long at most. */
export async function getEditorCode(page: Page) {
  const content = getEditorContent(page);
  await expect(content).toBeVisible();
  return (await content.locator('.cm-line').allTextContents()).join('\n');
}

export async function expectEditorCode(page: Page, code: string) {
  await expect.poll(() => getEditorCode(page)).toBe(code);
}

export async function runCode(page: Page, code: string) {
  await setEditorCode(page, code);
  await page.getByRole('button', { name: 'Run', exact: true }).click();
}
