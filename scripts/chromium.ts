import which from 'which';

/** The headless shell comes first: it opens a page in a tenth of the full browser's time. */
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Playwright's launch options for the Chromium at CHROMIUM_PATH or on PATH. */
export function getChromiumLaunchOptions(): { executablePath: string } {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium was not found. Put `chromium` on PATH or set CHROMIUM_PATH.');
  }
  return { executablePath };
}
