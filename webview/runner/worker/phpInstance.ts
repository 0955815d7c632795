import { loadPHPRuntime, PHP } from '@php-wasm/universal';
import * as glue from '../../../node_modules/@php-wasm/web-8-5/asyncify/php_8_5.js';
import { APP_DIRECTORY, SANDBOX_DIRECTORY, SESSION_DIRECTORY } from '../paths';
import { type FileSystem, writeFiles } from './fileSystem';
import { createOutputWriter } from './outputWriter';
import { PHP_INI } from './phpIni';
import { postEvent } from './postEvent';
import { SANDBOX_FILES } from './sandboxFiles';
import { restrictImports } from './wasmImports';

const PHP_INI_PATH = '/internal/shared/php.ini';

/** An interpreter with its own heap and files. It serves exactly one job. */
export interface PhpInstance {
  php: PHP;
  fileSystem: FileSystem;
  setStdin: (text: string) => void;
  /** Flushes the buffered output. */
  closeOutput: () => void;
}

interface EmscriptenModule {
  FS: FileSystem;
}

/**
 * The library assigns handlers that feed streams, which nothing can read while PHP blocks the
 * thread. This pins `handler` and ignores those assignments.
 */
function pinHandler(module: object, name: string, handler: (chunk: Uint8Array) => void): void {
  Object.defineProperty(module, name, { get: () => handler, set: () => undefined });
}

function loadRuntime(
  wasmModule: WebAssembly.Module,
  readStdinByte: () => number | null,
): Promise<{ php: PHP; module: EmscriptenModule }> {
  return new Promise((resolve, reject) => {
    let module: EmscriptenModule;
    // 'WEB' also serves workers and Node, since instantiateWasm replaces all of the glue's loading.
    const init = (_environment: string, options: object) =>
      (module = glue.init('WEB', options) as EmscriptenModule);
    loadPHPRuntime(
      { ...glue, init },
      {
        stdin: readStdinByte,
        instantiateWasm(
          imports: WebAssembly.Imports,
          receiveInstance: (instance: WebAssembly.Instance, module: WebAssembly.Module) => void,
        ) {
          WebAssembly.instantiate(wasmModule, restrictImports(imports))
            .then(instance => receiveInstance(instance, wasmModule))
            .catch(reject);
        },
      },
    )
      .then(runtimeId => resolve({ php: new PHP(runtimeId), module }))
      .catch(reject);
  });
}

export async function createPhpInstance(wasmModule: WebAssembly.Module): Promise<PhpInstance> {
  let stdinBytes = new Uint8Array();
  let stdinOffset = 0;
  const { php, module } = await loadRuntime(wasmModule, () => stdinBytes[stdinOffset++] ?? null);

  const stdout = createOutputWriter('stdout');
  const stderr = createOutputWriter('stderr');
  const headerDecoder = new TextDecoder();
  pinHandler(module, 'onStdout', stdout.write);
  pinHandler(module, 'onStderr', stderr.write);
  pinHandler(module, 'onHeaders', chunk =>
    postEvent({ type: 'headers', text: headerDecoder.decode(chunk, { stream: true }) }),
  );

  php.writeFile(PHP_INI_PATH, PHP_INI);
  writeFiles(module.FS, SANDBOX_DIRECTORY, SANDBOX_FILES);
  php.mkdir(SESSION_DIRECTORY);
  php.mkdir(APP_DIRECTORY);
  php.chdir(APP_DIRECTORY);

  return {
    php,
    fileSystem: module.FS,
    setStdin(text) {
      stdinBytes = new TextEncoder().encode(text);
    },
    closeOutput() {
      stdout.close();
      stderr.close();
    },
  };
}
