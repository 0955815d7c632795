import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findSettingsProblems } from './native/appSettings';
import { findAutolinkingProblems } from './native/autolinking';
import { findCodegenProblems } from './native/codegen';
import { findGradleProblems } from './native/gradleProject';
import { FONTS_DIRECTORY, PAGES_DIRECTORY, listFiles } from './native/projectFiles';
import { buildReleaseBundle, findBundleProblems } from './native/releaseBundle';
import { findXcodeProblems } from './native/xcodeProject';

const rootDirectory = path.join(__dirname, '..');

function reportCheck(checkName: string, problems: string[]): void {
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${checkName}`);
  for (const problem of problems) console.log(`     ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

function formatTotalSize(files: string[]): string {
  const byteCount = files.reduce((total, file) => total + statSync(file).size, 0);
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

function reportShippedSize(artifactDirectory: string): void {
  const artifacts = listFiles(artifactDirectory);
  const pages = listFiles(path.join(rootDirectory, PAGES_DIRECTORY));
  const fonts = listFiles(path.join(rootDirectory, FONTS_DIRECTORY), /\.ttf$/);
  console.log(
    `     ships ${formatTotalSize([...artifacts, ...pages, ...fonts])} besides native code:`,
    `bytecode and assets ${formatTotalSize(artifacts)},`,
    `WebView pages ${formatTotalSize(pages)}, fonts ${formatTotalSize(fonts)}`,
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'trunkline-native-'));
try {
  reportCheck('App settings', findSettingsProblems(rootDirectory));
  reportCheck('Xcode project', findXcodeProblems(rootDirectory));
  reportCheck('Gradle project', findGradleProblems(rootDirectory));
  reportCheck('Autolinking', findAutolinkingProblems(rootDirectory));
  reportCheck('Codegen', findCodegenProblems(rootDirectory, outputDirectory));
  for (const platform of ['android', 'ios'] as const) {
    const bundle = buildReleaseBundle(rootDirectory, outputDirectory, platform);
    reportCheck(`Release bundle for ${platform}`, findBundleProblems(bundle.sourceFiles));
    reportShippedSize(bundle.artifactDirectory);
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
