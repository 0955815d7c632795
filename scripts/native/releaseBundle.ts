import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { REACT_NATIVE_CLI, readText, runCommand } from './projectFiles';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

// Every stand-in and test login lives in dev/ or test/.
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|server|scripts|bench|node_modules\/(react-dom|react-native-web))\//;

const sourceMapSchema = v.object({ sources: v.array(v.string()) });

export interface ReleaseBundle {
  /** Every bundled module, relative to the project's root. */
  sourceFiles: string[];
  /** Holds the Hermes bytecode and Metro's assets. */
  artifactDirectory: string;
}

function getHermescPath(rootDirectory: string): string {
  const binaryPath = HERMESC_PATHS[process.platform];
  if (!binaryPath) throw new Error(`hermesc has no build for ${process.platform}.`);
  return path.join(rootDirectory, 'node_modules/hermes-compiler/hermesc', binaryPath);
}

/** Bundles index.js and compiles it to bytecode, as the Gradle and Xcode release builds do. */
export function buildReleaseBundle(
  rootDirectory: string,
  outputDirectory: string,
  platform: 'android' | 'ios',
): ReleaseBundle {
  const artifactDirectory = path.join(outputDirectory, `${platform}-release`);
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(artifactDirectory, 'main.hbc');
  mkdirSync(artifactDirectory);
  runCommand(rootDirectory, process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${artifactDirectory}`,
  ]);
  const hermescArgs = [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ];
  runCommand(rootDirectory, getHermescPath(rootDirectory), hermescArgs);
  rmSync(`${bytecodePath}.map`);

  const { sources } = v.parse(sourceMapSchema, JSON.parse(readText(sourceMapPath)));
  return {
    sourceFiles: sources.map(source =>
      path.relative(rootDirectory, source).replaceAll(path.sep, '/'),
    ),
    artifactDirectory,
  };
}

export function findBundleProblems(sourceFiles: string[]): string[] {
  if (!sourceFiles.includes('src/specs/NativeBilling.ts')) {
    return ['The release bundle lacks src/specs/NativeBilling.ts'];
  }
  return sourceFiles
    .filter(file => FORBIDDEN_SOURCE_PATTERN.test(file))
    .map(file => `The release bundle contains ${file}`);
}
