import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { findSettingsProblems } from '../../scripts/native/appSettings';
import { findGradleProblems } from '../../scripts/native/gradleProject';
import { findBundleProblems } from '../../scripts/native/releaseBundle';
import { findXcodeProblems } from '../../scripts/native/xcodeProject';

const sourceDirectory = path.join(__dirname, '../..');
const BUILD_OUTPUT_NAMES = ['build', 'Pods', '.gradle', '.cxx'];

describe('a copy of the phone projects', () => {
  let rootDirectory;
  const resolvePath = file => path.join(rootDirectory, file);

  function writeFile(file, text) {
    fs.mkdirSync(path.dirname(resolvePath(file)), { recursive: true });
    fs.writeFileSync(resolvePath(file), text);
  }

  function findProblems() {
    return [findSettingsProblems, findXcodeProblems, findGradleProblems].flatMap(check =>
      check(rootDirectory),
    );
  }

  function runXcodeInputCheck() {
    return spawnSync('sh', [resolvePath('ios/check-build-inputs.sh')], { encoding: 'utf8' });
  }

  beforeEach(() => {
    rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'trunkline-projects-'));
    for (const directory of ['android', 'ios', 'src/assets/fonts']) {
      fs.cpSync(path.join(sourceDirectory, directory), resolvePath(directory), {
        recursive: true,
        filter: source => !BUILD_OUTPUT_NAMES.includes(path.basename(source)),
      });
    }
    fs.symlinkSync(path.join(sourceDirectory, 'node_modules'), resolvePath('node_modules'));
    writeFile('.env.app', 'SERVER_URL=https://trunkline.example');
    writeFile('webview/runner/index.html', '');
    writeFile('generated/webview/runner/index.html', '');
  });

  afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));

  test('has no problems', () => {
    expect(findProblems()).toEqual([]);
  });

  test.each([
    ['ios/Trunkline/SceneDelegate.swift', 'Xcode project names a missing file'],
    ['ios/Trunkline/Images.xcassets/AppIcon.appiconset/AppIcon.png', 'AppIcon.png'],
    ['generated/webview', 'android/app/build.gradle names a missing path'],
    ['android/app/src/main/res/drawable/splash_logo.xml', '@drawable/splash_logo'],
    ['android/app/src/main/res/drawable/ic_notification.xml', '@drawable/ic_notification'],
    ['android/app/src/main/java/app/trunkline/MainActivity.kt', 'missing class: MainActivity'],
    ['.env.app', '.env.app is missing'],
  ])('reports the removal of %s', (file, expectedProblem) => {
    fs.rmSync(resolvePath(file), { recursive: true });
    expect(findProblems()).toContainEqual(expect.stringContaining(expectedProblem));
  });

  test.each([
    ['an uncompiled source', 'ios/Trunkline/Extra.swift', '', 'No Xcode build phase includes'],
    ['a secret in .env.app', '.env.app', 'AUTH_SECRET=example', 'sets AUTH_SECRET'],
    ['a cleartext address', '.env.app', 'SERVER_URL=http://trunkline.example', 'https://'],
    ['a Podfile that reads .env', 'ios/Podfile', '', 'would embed .env'],
  ])('reports %s', (_, file, text, expectedProblem) => {
    writeFile(file, text);
    expect(findProblems()).toEqual([expect.stringContaining(expectedProblem)]);
  });

  test('passes the Xcode build phase', () => {
    expect(runXcodeInputCheck()).toMatchObject({ status: 0, stderr: '' });
  });

  test.each(['.env.app', 'generated/webview/runner/index.html'])(
    'fails the Xcode build phase without %s',
    file => {
      fs.rmSync(resolvePath(file));
      expect(runXcodeInputCheck()).toMatchObject({
        status: 1,
        stderr: expect.stringContaining(`error: ${file} is missing`),
      });
    },
  );
});

test('a stand-in in a release bundle is reported', () => {
  const sourceFiles = ['src/specs/NativeBilling.ts', 'dev/standIns/billing.ts'];
  expect(findBundleProblems(sourceFiles)).toEqual([
    'The release bundle contains dev/standIns/billing.ts',
  ]);
});
