import { expect, getButton, getText, openScreen, startLearning, test } from './support/app';
import { getAdBanner, selectSandboxOption } from './support/store';

test.use({ startsPhp: false });

const BUY_LABEL = 'Buy for £4.99';

async function buyFromSettings(page) {
  await openScreen(page, 'Settings');
  await page.getByRole('button', { name: /^Premium/ }).click();
  await getButton(page, BUY_LABEL).click();
}

/** Reloads with neither the store nor the server reachable. */
async function restartOffline(page) {
  await selectSandboxOption(page, 'Store connection', 'unavailable');
  await page.getByRole('checkbox', { name: 'Offline' }).check();
  await page.reload();
}

test.beforeEach(({ page }) => startLearning(page));

test('acceptance 9: premium removes banners at once and after an offline restart', async ({
  page,
}) => {
  await expect(getAdBanner(page)).toBeVisible();

  await buyFromSettings(page);
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Path' })).toBeVisible();
  await expect(getAdBanner(page)).toBeHidden();

  await restartOffline(page);
  await expect(page.getByRole('tab', { name: 'Path' })).toBeVisible();
  await openScreen(page, 'Premium');
  await expect(getText(page, 'Premium is active')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(page.getByRole('tab', { name: 'Path' })).toBeVisible();
  await expect(getAdBanner(page)).toBeHidden();
});

test('a pending purchase grants premium only once it is approved', async ({ page }) => {
  await selectSandboxOption(page, 'Next purchase', 'pending');
  await buyFromSettings(page);
  await expect(getText(page, 'Payment pending')).toBeVisible();
  await expect(getButton(page, BUY_LABEL)).toBeDisabled();

  await getButton(page, 'Approve payment').click();
  await expect(getText(page, 'Premium is active')).toBeVisible();
});

test('an unavailable store is explained and can be retried', async ({ page }) => {
  await selectSandboxOption(page, 'Store connection', 'unavailable');
  await openScreen(page, 'Premium');
  await expect(getText(page, 'The store isn’t available')).toBeVisible();

  await selectSandboxOption(page, 'Store connection', 'available');
  await getButton(page, 'Try again').click();
  await expect(getButton(page, BUY_LABEL)).toBeEnabled();
});

test('Settings says when there is nothing to restore', async ({ page }) => {
  await openScreen(page, 'Settings');
  await getButton(page, 'Restore purchases').click();
  await expect(getText(page, 'Nothing to restore')).toBeVisible();
});
