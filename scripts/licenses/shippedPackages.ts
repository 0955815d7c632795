import { readdirSync, existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { build, type BuildOptions, type Plugin } from 'esbuild';
import { preProcessFile } from 'typescript';
import { WORKER_BUILD_OPTIONS } from '../php/buildWorker';

/** Added to the phone's bundle by Babel and Metro, without an import in any source file. */
const INJECTED_PACKAGES = ['@babel/runtime', '@react-native/js-polyfills', 'metro-runtime'];
/** Required by React Native's Flow sources, but only under `__DEV__`. */
const DEVELOPMENT_PACKAGES = ['react-devtools-core', 'react-refresh'];
const SOURCE_EXTENSIONS = ['.js', '.jsx', '.json', '.ts', '.tsx'];
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/** esbuild cannot parse Flow, so React Native packages' sources are reduced to their imports. */
const importsOnlyPlugin: Plugin = {
  name: 'imports-only',
  setup(pluginBuild) {
    pluginBuild.onLoad({ filter: /node_modules.@?react-native.*\.js$/ }, async file => {
      const isCompiled = file.path.split(path.sep).includes('dist');
      if (isCompiled) return undefined;
      const { importedFiles } = preProcessFile(await readFile(file.path, 'utf8'), true, true);
      // esbuild tolerates an unresolved require inside `try`, such as that of a type-only module.
      const statements = importedFiles.map(
        ({ fileName }) => `try { require(${JSON.stringify(fileName)}); } catch {}`,
      );
      return { contents: ['module.exports = {};', ...statements].join('\n') };
    });
  },
};

/** Resolves modules as Metro does, in a small fraction of the time of a Metro build. */
function getAppOptions(platform: 'android' | 'ios'): BuildOptions {
  return {
    entryPoints: ['index.js'],
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
    resolveExtensions: SOURCE_EXTENSIONS.flatMap(extension =>
      [`.${platform}`, '.native', ''].map(suffix => suffix + extension),
    ),
    define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
    external: [...DEVELOPMENT_PACKAGES, '*/generated/licenses.json', '*/generated/course.json'],
    plugins: [importsOnlyPlugin],
  };
}

function getWebviewOptions(rootDirectory: string): BuildOptions {
  const pageEntries = readdirSync(path.join(rootDirectory, 'webview'))
    .map(pageName => path.join(rootDirectory, 'webview', pageName, 'main.ts'))
    .filter(entry => existsSync(entry));
  return {
    entryPoints: [...pageEntries, 'webview/runner/worker/main.ts'],
    external: WORKER_BUILD_OPTIONS.external,
  };
}

async function listInputFiles(rootDirectory: string, options: BuildOptions): Promise<string[]> {
  const { metafile } = await build({
    ...options,
    absWorkingDir: rootDirectory,
    outdir: 'unused',
    bundle: true,
    write: false,
    metafile: true,
    logLevel: 'error',
    loader: { '.js': 'jsx', '.css': 'empty', '.php': 'empty', '.png': 'empty', '.wasm': 'empty' },
  });
  return Object.keys(metafile.inputs).filter(file => !file.startsWith('(disabled)'));
}

/** The distinct package directories, such as `node_modules/react`, that contain `files`. */
function getPackageDirectories(files: string[]): string[] {
  return [...new Set(files.flatMap(file => PACKAGE_DIRECTORY_PATTERN.exec(file)?.[0] ?? []))];
}

/** The directories of the packages that the app and its WebView pages import, transitively. */
export async function findShippedPackages(rootDirectory: string): Promise<string[]> {
  const builds = [getAppOptions('android'), getAppOptions('ios'), getWebviewOptions(rootDirectory)];
  const inputFiles = await Promise.all(
    builds.map(options => listInputFiles(rootDirectory, options)),
  );
  const injectedDirectories = INJECTED_PACKAGES.map(name => `node_modules/${name}`);
  return getPackageDirectories([...inputFiles.flat(), ...injectedDirectories]);
}
