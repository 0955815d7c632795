import { existsSync } from 'node:fs';
import path from 'node:path';
import { findCaptures, listFiles, readText } from './projectFiles';

const GRADLE_SCRIPTS = ['settings.gradle', 'build.gradle', 'app/build.gradle'];
const MAIN_DIRECTORY = 'android/app/src/main';
// Notifee looks this resource up by name, so no XML file refers to it.
const NOTIFICATION_ICON = 'drawable/ic_notification';

function findPathProblems(rootDirectory: string): string[] {
  const androidDirectory = path.join(rootDirectory, 'android');
  return GRADLE_SCRIPTS.flatMap(script =>
    findCaptures(readText(androidDirectory, script), /["'](?:\$rootDir\/)?(\.\.\/[^"']+)["']/g)
      .filter(relativePath => !existsSync(path.join(androidDirectory, relativePath)))
      .map(relativePath => `android/${script} names a missing path: ${relativePath}`),
  );
}

/** Lists the resources that `file` defines, each as `type/name`. */
function listResourceNames(file: string): string[] {
  const type = path.basename(path.dirname(file)).replace(/-.*/, '');
  if (type !== 'values') return [`${type}/${path.parse(file).name}`];
  const definitions = readText(file).matchAll(/<(color|string|style) name="(.+?)"/g);
  return [...definitions].map(([, valueType, name]) => `${valueType}/${name}`);
}

function findResourceProblems(rootDirectory: string): string[] {
  const mainDirectory = path.join(rootDirectory, MAIN_DIRECTORY);
  const definedNames = listFiles(path.join(mainDirectory, 'res')).flatMap(listResourceNames);
  // Names that start with abc_ belong to AppCompat.
  const referencedNames = listFiles(mainDirectory, /\.xml$/).flatMap(file =>
    findCaptures(readText(file), /@((?:color|drawable|mipmap|string|style)\/(?!abc_)\w+)/g),
  );
  return [...new Set([...referencedNames, NOTIFICATION_ICON])]
    .filter(name => !definedNames.includes(name))
    .map(name => `Android resource @${name} is not defined`);
}

function findManifestProblems(rootDirectory: string): string[] {
  const manifest = readText(rootDirectory, MAIN_DIRECTORY, 'AndroidManifest.xml');
  const packageDirectory = path.join(rootDirectory, MAIN_DIRECTORY, 'java/app/trunkline');
  return findCaptures(manifest, /android:name="\.(\w+)"/g)
    .filter(className => !existsSync(path.join(packageDirectory, `${className}.kt`)))
    .map(className => `AndroidManifest.xml names a missing class: ${className}`);
}

export function findGradleProblems(rootDirectory: string): string[] {
  return [
    ...findPathProblems(rootDirectory),
    ...findResourceProblems(rootDirectory),
    ...findManifestProblems(rootDirectory),
  ];
}
