import { expect } from '@playwright/test';
import { createSampleRecords, createStoredRows } from '../../../dev/sampleRecords';
import { course } from '../../../src/services/course';

export { course };

/** The items of unit `order` (1 to 7), without those of `excludedKinds`. */
export function getUnitItems(order, ...excludedKinds) {
  return course
    .getUnitItems(course.units[order - 1].id)
    .filter(item => !excludedKinds.includes(item.kind));
}

/**
 * Opens the Path as a guest who has done `doneItems`, such as `getUnitItems(1, 'challenge')` or
 * `course.items`. A later reload keeps what the test has changed since.
 */
export async function startWithProgress(page, doneItems) {
  const rows = createStoredRows(createSampleRecords(doneItems));
  await page.addInitScript(initialRows => {
    if (window !== window.top || sessionStorage.getItem('isSeeded')) return;
    sessionStorage.setItem('isSeeded', 'true');
    window.initialStorageRows = initialRows;
  }, rows);
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Path' })).toBeVisible();
}
