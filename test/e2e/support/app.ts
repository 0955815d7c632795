import { test as base, expect } from '@playwright/test';

export { expect };

/** Playwright's `test`, failing on any uncaught exception or console error of the app. */
export const test = base.extend({
  /** With false PHP never starts, which no screen may wait for. */
  startsPhp: [true, { option: true }],
  page: async ({ page, startsPhp }, runTest) => {
    if (!startsPhp)
      await page.route('**/webview/runner/index.html', route =>
        route.fulfill({ contentType: 'text/html' }),
      );
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      // Chromium itself logs each refused or failed request; the app handles those.
      const isNetworkLog = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isNetworkLog) errors.push(message.text());
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens lower in the stack stay mounted, so text is matched only where it is visible. */
export function getText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export async function startLearning(page) {
  await page.goto('/');
  await getButton(page, 'Start learning').click();
  await expect(page.getByRole('tab', { name: 'Path' })).toBeVisible();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Pushes a route through the dev entry's navigation handle. */
export async function openScreen(page, name, params = undefined) {
  await page.evaluate(route => window.openScreen(route.name, route.params), { name, params });
}

/** Works while the dev panel is hidden by a narrow window. */
export function toggleDevSwitch(page, label) {
  return page.getByLabel(label, { exact: true }).dispatchEvent('click');
}
