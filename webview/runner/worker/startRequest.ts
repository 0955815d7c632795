import {
  type HTTPMethod,
  inferMimeType,
  type PHP,
  type StreamedPHPResponse,
} from '@php-wasm/universal';
import { APP_DIRECTORY, SANDBOX_DIRECTORY } from '../paths';
import type { RequestJob } from '../workerProtocol';

interface Route {
  /** The file that answers, relative to the document root and starting with `/`. */
  scriptName: string;
  /** The rest of the path after that file or its directory. */
  pathInfo: string;
}

function decodePath(pathname: string): string {
  try {
    return decodeURIComponent(pathname);
  } catch {
    // A malformed escape such as `/100%` is literal text to a web server.
    return pathname;
  }
}

/** Follows `php -S`: the file that the path names, or else the nearest index.php above it. */
function resolveRoute(php: PHP, path: string): Route {
  const segments = path.split('/').filter(segment => segment !== '..');
  for (let segmentCount = segments.length; segmentCount > 0; segmentCount--) {
    const prefix = segments.slice(0, segmentCount).join('/');
    const pathInfo = ['', ...segments.slice(segmentCount)].join('/');
    const scriptName = [prefix, `${prefix.replace(/\/$/, '')}/index.php`].find(
      candidate => !candidate.endsWith('/') && php.isFile(APP_DIRECTORY + candidate),
    );
    if (scriptName) return { scriptName, pathInfo };
  }
  throw new Error(`${APP_DIRECTORY}/index.php is missing.`);
}

export function startRequest(php: PHP, job: RequestJob): Promise<StreamedPHPResponse> {
  const { method, headers, body } = job.request;
  const url = new URL(job.request.url);
  const { scriptName, pathInfo } = resolveRoute(php, decodePath(url.pathname));
  const filePath = APP_DIRECTORY + scriptName;
  const isScript = scriptName.toLowerCase().endsWith('.php');
  const env = job.workspace?.env ?? {};
  php.writeFile(`${SANDBOX_DIRECTORY}/env.json`, JSON.stringify(env));
  return php.runStream({
    scriptPath: isScript ? filePath : `${SANDBOX_DIRECTORY}/serveFile.php`,
    relativeUri: url.pathname + url.search,
    // The SAPI passes on any method, although the library's type lists seven.
    method: method as HTTPMethod,
    headers,
    body: body.length > 0 ? body : undefined,
    env,
    $_SERVER: {
      DOCUMENT_ROOT: APP_DIRECTORY,
      REMOTE_ADDR: '127.0.0.1',
      SERVER_PROTOCOL: 'HTTP/1.1',
      SCRIPT_NAME: scriptName,
      SCRIPT_FILENAME: filePath,
      PHP_SELF: scriptName + pathInfo,
      ...(pathInfo && { PATH_INFO: pathInfo }),
      ...(!isScript && { FILE_CONTENT_TYPE: inferMimeType(filePath) }),
    },
  });
}
