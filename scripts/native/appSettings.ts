import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { readText } from './projectFiles';

const ENV_FILE_SELECTORS = {
  'android/app/build.gradle': 'defaultEnvFile = ".env.app"',
  'ios/Podfile': "settings['ENVFILE'] = '.env.app'",
};

/** Checks that react-native-config embeds the server's address and none of its secrets. */
export function findSettingsProblems(rootDirectory: string): string[] {
  if (!existsSync(path.join(rootDirectory, '.env.app'))) return ['.env.app is missing'];
  const { SERVER_URL: serverUrl, ...otherSettings }: NodeJS.Dict<string> = {
    ...parseEnv(readText(rootDirectory, '.env.app')),
  };
  const problems = Object.keys(otherSettings).map(
    name => `.env.app sets ${name}, which would be readable in the shipped app`,
  );
  if (serverUrl && !serverUrl.startsWith('https://')) {
    problems.push('SERVER_URL in .env.app must start with https:// for a release');
  }
  for (const [file, selector] of Object.entries(ENV_FILE_SELECTORS)) {
    if (!readText(rootDirectory, file).includes(selector)) {
      problems.push(`${file} does not select .env.app, so the build would embed .env`);
    }
  }
  return problems;
}
