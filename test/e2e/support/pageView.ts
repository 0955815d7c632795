import { openTab, startLearning } from './app';
import { runCode } from './editor';

/** The document that the Page view, or a lesson's last recorded page, renders. */
export function getWebPage(container) {
  return container
    .locator('iframe[title="Web page"]:visible')
    .last()
    .contentFrame()
    .frameLocator('iframe');
}

export function getRequestRows(page) {
  return page.getByRole('group', { name: 'Requests' }).getByRole('button');
}

export async function openWebPage(page, code) {
  await startLearning(page);
  await openTab(page, 'Editor');
  await runCode(page, code);
  await getRequestRows(page).first().waitFor();
  return getWebPage(page);
}

export async function openAddress(page, address) {
  const field = page.getByRole('textbox', { name: 'Address' });
  await field.fill(address);
  await field.press('Enter');
}
