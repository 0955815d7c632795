import {
  createAccount,
  createEmail,
  getMailedCode,
  requestCode,
  signIn,
  submitCode,
} from './support/account';
import { expect, getButton, getText, openScreen, openTab, test } from './support/app';
import { getEditorCode, setEditorCode } from './support/editor';
import { course, startWithProgress } from './support/learner';
import { expectXp, getUnitButton } from './support/study';

test.use({ startsPhp: false });

const [firstLesson] = course.items;

/** Returns the new account's address, with the Path open. */
async function startSignedIn(page, doneItems) {
  await startWithProgress(page, doneItems);
  await openScreen(page, 'SignIn');
  const firstPull = page.waitForResponse('**/sync/pull*');
  const email = await createAccount(page);
  await firstPull;
  return email;
}

async function openSignInFromWelcome(page) {
  await page.goto('/');
  await getButton(page, 'Sign in').click();
}

async function confirmDeletion(page) {
  await openScreen(page, 'Settings');
  await getButton(page, 'Delete my data').click();
  await getButton(page, 'Delete everything').click();
}

async function finishFirstLesson(page) {
  await openScreen(page, 'Lesson', { itemId: firstLesson.id });
  await getButton(page, 'Mark complete').click();
  await expect(getButton(page, 'Check')).toBeVisible();
  await getButton(page, 'Close').click();
}

async function expireSession(page) {
  await page.getByLabel('Answer 401').check();
  await finishFirstLesson(page);
  await expect(getText(page, 'Please sign in again')).toBeVisible();
  await page.getByLabel('Answer 401').uncheck();
}

test('acceptance 7: a lesson finished offline shows done on a second device', async ({
  page,
  context,
  browser,
}) => {
  const email = await startSignedIn(page, []);

  await context.setOffline(true);
  await finishFirstLesson(page);
  await openScreen(page, 'Settings');
  await expect(getText(page, /^No connection\. \d+ changes will sync later/)).toBeVisible();
  await context.setOffline(false);
  await expect(getText(page, 'Up to date')).toBeVisible();

  const secondContext = await browser.newContext();
  const secondPage = await secondContext.newPage();
  await openSignInFromWelcome(secondPage);
  await signIn(secondPage, email);
  await getUnitButton(secondPage, 1).click();
  await expect(secondPage.getByRole('button', { name: /10 XP, done$/ })).toBeVisible();
  await secondContext.close();
});

test('acceptance 11: deleting my data returns to Welcome and removes the account', async ({
  page,
  browser,
}) => {
  const email = await startSignedIn(page, [firstLesson]);
  const secondPage = await browser.newPage();
  await openSignInFromWelcome(secondPage);
  await signIn(secondPage, email);
  await expectXp(secondPage, 10);

  await confirmDeletion(page);
  await getButton(page, 'Start learning').click();
  await expectXp(page, 0);
  await page.reload();
  await expectXp(page, 0);

  await openScreen(page, 'SignIn');
  await submitCode(page, await requestCode(page, email));
  await expect(getText(page, 'There is no account for this address')).toBeVisible();

  await secondPage.reload();
  await expect(getText(secondPage, 'Please sign in again')).toBeVisible();
  await secondPage.close();
});

test('a failed deletion shows an error and keeps the data', async ({ page }) => {
  await startSignedIn(page, [firstLesson]);
  await page.getByLabel('Answer 500').check();
  await confirmDeletion(page);
  await expect(getText(page, 'The server had a problem')).toBeVisible();
  await page.reload();
  await expectXp(page, 10);
});

test('a deletion that gets a 401 offers to erase just this phone', async ({ page }) => {
  await startSignedIn(page, [firstLesson]);
  await page.getByLabel('Answer 401').check();
  await confirmDeletion(page);
  await getButton(page, 'Erase just this phone').click();
  await expect(getButton(page, 'Start learning')).toBeVisible();
});

test('a 401 leads to sign-in once, and the learner can go on studying', async ({ page }) => {
  await startSignedIn(page, []);
  await expireSession(page);
  await getButton(page, 'Close').click();
  await expectXp(page, 10);
});

test("another address is asked first and sees none of the owner's work", async ({ page }) => {
  await startSignedIn(page, []);
  await openTab(page, 'Editor');
  await setEditorCode(page, '<?php echo "private";');
  await expireSession(page);

  const otherEmail = createEmail();
  await page.getByLabel('Email address').fill(otherEmail);
  await getButton(page, 'Send code').click();
  await getButton(page, 'Erase and switch').click();
  await submitCode(page, await getMailedCode(page, otherEmail));
  await getButton(page, 'Create account').click();

  await expectXp(page, 0);
  await openTab(page, 'Editor');
  expect(await getEditorCode(page)).not.toContain('private');
});

test('sign-out names what would be lost while offline', async ({ page }) => {
  await startSignedIn(page, []);
  await page.getByRole('checkbox', { name: 'Offline' }).check();
  await finishFirstLesson(page);
  await openScreen(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await expect(getText(page, '3 changes not synced yet')).toBeVisible();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, 'Start learning')).toBeVisible();
});

test('after too many wrong codes, a new one can be pasted with spaces', async ({ page }) => {
  const email = createEmail();
  await openSignInFromWelcome(page);
  const firstCode = await requestCode(page, ` ${email.toUpperCase()} `);
  const wrongCode = firstCode === '00000000' ? '11111111' : '00000000';
  for (let attempt = 1; attempt <= 5; attempt += 1) {
    const reply = page.waitForResponse('**/auth/signin');
    await submitCode(page, wrongCode);
    await reply;
    await expect(
      getText(page, attempt < 5 ? 'That code is not right' : 'Too many wrong tries'),
    ).toBeVisible();
  }

  await getButton(page, 'Send a new code').click();
  await expect(getText(page, 'You can ask for a new code in')).toBeVisible();
  const code = await getMailedCode(page, email);
  await submitCode(page, ` ${code.slice(0, 4)} ${code.slice(4)}`);
  await getButton(page, 'Create account').click();
  await expectXp(page, 0);
});
