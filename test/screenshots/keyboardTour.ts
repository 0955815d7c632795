import { createAccount } from '../e2e/support/account';
import { getButton, openScreen, openTab, toggleDevSwitch } from '../e2e/support/app';
import { getEditorContent } from '../e2e/support/editor';
import { course, startWithProgress } from '../e2e/support/learner';

/** Every screen that takes typing, with the dev panel's soft keyboard open. */
export async function tourWithKeyboard(page, capture) {
  await startWithProgress(page, course.items);
  await toggleDevSwitch(page, 'Soft keyboard');
  await openTab(page, 'Editor');
  await getEditorContent(page).press('ControlOrMeta+End');
  await page.keyboard.type('array_m');
  await capture('keyboard-editor', 'array_map');
  await getButton(page, 'Save snippet').click();
  await page.getByLabel('Title', { exact: true }).click();
  await capture('keyboard-snippet', 'Title');
  await getButton(page, 'Close').click();

  await openScreen(page, 'Exercise', { itemId: 'variables-fix-parcel-note' });
  await getEditorContent(page).press('End');
  await capture('keyboard-code-exercise', /^Task$/);
  await openScreen(page, 'Challenge', { itemId: 'web-challenge' });
  await getButton(page, 'Write the code').click();
  await getEditorContent(page).press('End');
  await capture('keyboard-challenge', /^Code$/);
  const typedBlank = course.items.find(
    item => item.format === 'blank' && course.getQuestions(item.id)[0].options.length === 0,
  );
  await openScreen(page, 'Exercise', { itemId: typedBlank.id });
  await page.getByLabel('Blank 1').click();
  await capture('keyboard-blank', 'Check');

  await openScreen(page, 'SignIn');
  await page.getByLabel('Email address').fill('not an address');
  await page.keyboard.press('Enter');
  await page.getByLabel('Email address').click();
  await capture('keyboard-sign-in', 'Send code');
  await createAccount(page);
  await openScreen(page, 'Certificate');
  await page.getByLabel('Name to print').fill('Ana Ruiz');
  await capture('keyboard-certificate', 'Generate certificate');
}
