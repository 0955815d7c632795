import { readFile } from 'node:fs/promises';
import { readPdf } from '../support/pdf';
import { createAccount, signIn } from './support/account';
import { expect, getButton, getText, openScreen, startLearning, test } from './support/app';
import { course, getUnitItems, startWithProgress } from './support/learner';

test.use({ startsPhp: false });

async function openAsGraduate(page) {
  await startWithProgress(page, course.items);
  await openScreen(page, 'Certificate');
  await getButton(page, 'Sign in to claim it').click();
  return createAccount(page);
}

async function submitName(page, name) {
  await page.getByLabel('Name to print').fill(name);
  await page.getByRole('button', { name: /Generate certificate|Issue again/ }).click();
}

async function readSharedPdf(page) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  return readPdf(await readFile(await (await download).path()));
}

function getPreview(page) {
  return page.getByRole('img', { name: /^Certificate for/ });
}

test('acceptance 8: a PDF with the name, date and serial opens and can be shared', async ({
  page,
}) => {
  await openAsGraduate(page);
  const reply = page.waitForResponse('**/certificate');
  await submitName(page, 'Ana Ruiz');
  const { serial, issuedAt } = await (await reply).json();

  const viewer = page.waitForEvent('popup');
  await getButton(page, 'Open PDF').click();
  await (await viewer).close();

  const { text } = await readSharedPdf(page);
  expect(text).toContain('Ana Ruiz');
  expect(text).toContain(
    new Date(issuedAt).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' }),
  );
  expect(text).toContain(serial);
});

test('a locked certificate shows a sample and what is left', async ({ page }) => {
  await startWithProgress(page, getUnitItems(1));
  await openScreen(page, 'Certificate');
  await expect(page.getByRole('img', { name: 'A sample of the certificate' })).toBeVisible();
  await expect(getText(page, '6 units to go')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Control flow/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Sign in/ })).toBeVisible();
});

test('an offline reissue on a second device changes only the name', async ({ page, browser }) => {
  const email = await openAsGraduate(page);
  await submitName(page, 'Ana Ruiz');
  const original = await readSharedPdf(page);

  const secondPage = await browser.newPage();
  await startLearning(secondPage);
  await openScreen(secondPage, 'SignIn');
  await signIn(secondPage, email);
  await openScreen(secondPage, 'Certificate');
  await expect(secondPage.getByLabel('Name to print')).toHaveValue('Ana Ruiz');
  await secondPage.getByRole('checkbox', { name: 'Offline' }).check();
  await submitName(secondPage, '  Jose\u0301   Ruiz ');

  expect((await readSharedPdf(secondPage)).text).toBe(original.text.replace('Ana', 'José'));
  await secondPage.close();
});

test('a failed first issue shows its cause and keeps the typed name', async ({ page }) => {
  const email = await openAsGraduate(page);
  await page.getByRole('checkbox', { name: 'Offline' }).check();
  await submitName(page, 'Ana Ruiz');
  await expect(getText(page, 'No connection')).toBeVisible();

  await page.getByLabel('Answer 401').check();
  await page.getByRole('checkbox', { name: 'Offline' }).uncheck();
  await page.getByLabel('Name to print').press('Enter');
  await getButton(page, 'Sign in again').click();
  await page.getByLabel('Answer 401').uncheck();
  await signIn(page, email);

  await getButton(page, 'Generate certificate').click();
  await expect(getPreview(page)).toHaveAccessibleName(/Ana Ruiz/);
});

test('a name that cannot be printed is refused with the cause', async ({ page }) => {
  await openAsGraduate(page);
  for (const [name, message] of [
    [' A ', 'at least 2 characters'],
    ['a'.repeat(81), 'up to 80 characters'],
    ['Ana \u{40000}', 'This phone has no font for'],
    ['\u200d\u200d', 'only invisible characters'],
  ]) {
    await submitName(page, name);
    await expect(getText(page, message)).toBeVisible();
  }
  await expect(getPreview(page)).toBeHidden();
});

test('names outside the embedded font are drawn with the system’s fonts', async ({ page }) => {
  await openAsGraduate(page);
  for (const name of ['李明', 'محمد', 'प्रिया']) {
    await submitName(page, name);
    expect(await readSharedPdf(page)).toMatchObject({
      title: `Trunkline PHP certificate: ${name}`,
      hasImage: true,
    });
    await expect(getPreview(page).locator('image')).toBeVisible();
  }
});

test('each outcome of opening and saving is reported', async ({ page }) => {
  await openAsGraduate(page);
  await submitName(page, 'Ana Ruiz');

  await page.getByLabel('No PDF viewer').check();
  await getButton(page, 'Open PDF').click();
  await expect(getText(page, 'no app that opens PDFs')).toBeVisible();

  await page.getByLabel('Disk full').check();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'We could not save the PDF')).toBeVisible();

  await page.getByLabel('Disk full').uncheck();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Saved to Downloads')).toBeVisible();
});
