import { randomUUID } from 'node:crypto';
import { expect, getButton } from './app';

export function createEmail() {
  return `learner-${randomUUID().slice(0, 8)}@example.test`;
}

/** On the sign-in screen, asks for a code and returns it from the SMTP inbox. */
export async function requestCode(page, email) {
  await page.getByLabel('Email address').fill(email);
  await getButton(page, 'Send code').click();
  return getMailedCode(page, email);
}

export async function getMailedCode(page, email) {
  await expect(page.getByLabel('8-digit code')).toBeVisible();
  const mails = await (await page.request.get('/api/dev/mail')).json();
  return mails.find(mail => mail.to === email.trim().toLowerCase()).code;
}

export async function submitCode(page, code) {
  await page.getByLabel('8-digit code').fill(code);
  await getButton(page, 'Sign in').click();
}

/** Completes the open sign-in screen for an existing account. */
export async function signIn(page, email) {
  await submitCode(page, await requestCode(page, email));
  await expect(page.getByLabel('8-digit code')).toBeHidden();
}

/** Completes the open sign-in screen with a new account, and returns its address. */
export async function createAccount(page) {
  const email = createEmail();
  await submitCode(page, await requestCode(page, email));
  await getButton(page, 'Create account').click();
  await expect(page.getByLabel('8-digit code')).toBeHidden();
  return email;
}
