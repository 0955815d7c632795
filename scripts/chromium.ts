import which from 'which';

/** Playwright's launch options for the Chromium at CHROMIUM_PATH or on PATH. */
export function getChromiumLaunchOptions(): { executablePath: string } {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(command => which.sync(command, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium was not found. Put `chromium` on PATH or set CHROMIUM_PATH.');
  }
  return { executablePath };
}
