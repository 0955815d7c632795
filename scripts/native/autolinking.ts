import { readdirSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { dependencies } from '../../package.json';
import { REACT_NATIVE_CLI, runCommand } from './projectFiles';

const platformsSchema = v.object({ android: v.unknown(), ios: v.unknown() });
const configSchema = v.object({
  project: platformsSchema,
  dependencies: v.record(v.string(), v.object({ platforms: platformsSchema })),
});

function hasNativeCode(rootDirectory: string, packageName: string): boolean {
  const entries = readdirSync(path.join(rootDirectory, 'node_modules', packageName));
  return packageName !== 'react-native' && entries.some(entry => entry.endsWith('.podspec'));
}

/** Checks that React Native's CLI finds both projects and links each native dependency into them. */
export function findAutolinkingProblems(rootDirectory: string): string[] {
  const output = runCommand(rootDirectory, process.execPath, [REACT_NATIVE_CLI, 'config']);
  const config = v.parse(configSchema, JSON.parse(output));
  const nativePackages = Object.keys(dependencies).filter(name =>
    hasNativeCode(rootDirectory, name),
  );
  return (['android', 'ios'] as const).flatMap(platform => {
    if (!config.project[platform]) return [`React Native's CLI finds no ${platform} project`];
    return nativePackages
      .filter(name => !config.dependencies[name]?.platforms[platform])
      .map(name => `${name} is not autolinked on ${platform}`);
  });
}
