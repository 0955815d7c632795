import { PRIVACY_POLICY } from '../../core/privacy';
import { expect, getButton, getText, openTab, startLearning, test } from './support/app';

test.use({ startsPhp: false });

const getSwitch = page => page.getByRole('switch', { name: 'Daily reminder' });
const getSchedule = page => page.getByText(/^Scheduled:/);

async function openSettings(page) {
  await openTab(page, 'My Journey');
  await getButton(page, 'Settings').click();
}

async function enableReminder(page) {
  await getSwitch(page).click();
  await expect(getSchedule(page)).toHaveText('Scheduled: 19:00');
}

test.beforeEach(async ({ page }) => {
  await startLearning(page);
  await openSettings(page);
});

test('acceptance 12: with permission denied, the toggle reverts and a note explains', async ({
  page,
}) => {
  await page.getByLabel('Deny permission').check();
  await getSwitch(page).click();
  await expect(getText(page, 'allow notifications for Trunkline')).toBeVisible();
  await expect(getSwitch(page)).not.toBeChecked();
  await expect(getSchedule(page)).toHaveText('Scheduled: nothing');
  await getButton(page, 'Open settings').click();
  await expect(getText(page, 'openSystemSettings()')).toBeVisible();
});

test('the schedule follows the chosen time and the toggle', async ({ page }) => {
  await enableReminder(page);
  await page.getByRole('button', { name: /^Time/ }).click();
  await page.getByLabel('Time of day').fill('07:45');
  await getButton(page, 'Set time').click();
  await expect(getSchedule(page)).toHaveText('Scheduled: 07:45');
  await getSwitch(page).click();
  await expect(getSchedule(page)).toHaveText('Scheduled: nothing');
});

test('the reminder is off for as long as the permission is withdrawn', async ({ page }) => {
  await enableReminder(page);
  await page.getByLabel('Deny permission').check();
  await expect(getSchedule(page)).toHaveText('Scheduled: nothing');

  await page.reload();
  await openSettings(page);
  await expect(getText(page, 'Notifications are off')).toBeVisible();
  await expect(getSwitch(page)).not.toBeChecked();

  await page.getByLabel('Deny permission').uncheck();
  await expect(getSchedule(page)).toHaveText('Scheduled: 19:00');
});

test('deleting the data cancels the reminder', async ({ page }) => {
  await enableReminder(page);
  await getButton(page, 'Delete my data').click();
  await getButton(page, 'Delete everything').click();
  await expect(getButton(page, 'Start learning')).toBeVisible();
  await expect(getSchedule(page)).toHaveText('Scheduled: nothing');
});

test('the font size changes its preview, down to the minimum', async ({ page }) => {
  for (let step = 0; step < 3; step += 1) await getButton(page, 'Smaller font').click();
  await expect(getText(page, "'Ana'")).toHaveCSS('font-size', '10px');
  await expect(getButton(page, 'Smaller font')).toBeDisabled();
});

test('a chosen appearance overrides the system’s', async ({ page }) => {
  const heading = page.getByRole('heading', { name: 'Settings' });
  await openTab(page, 'Dark');
  await expect(heading).toHaveCSS('color', 'rgb(248, 250, 252)');
  await openTab(page, 'System');
  await expect(heading).toHaveCSS('color', 'rgb(15, 23, 42)');
});

test('the privacy policy and the licences can be read offline', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Offline' }).check();
  await getButton(page, 'Privacy').click();
  await expect(getText(page, PRIVACY_POLICY.summary)).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Open-source licences').click();
  await getButton(page, 'Read the GPL').click();
  await expect(getText(page, 'Version 2, June 1991')).toBeVisible();
});
