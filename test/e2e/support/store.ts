export function getAdBanner(page) {
  return page.getByRole('button', { name: /^Ad: / });
}

export async function selectSandboxOption(page, label, option) {
  await page.getByRole('combobox', { name: label }).selectOption(option);
}
