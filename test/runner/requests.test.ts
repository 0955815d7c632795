import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  MAX_REQUEST_BODY_BYTES,
  MAX_UPLOAD_BYTES,
  MAX_VISIT_BYTES,
} from '../../core/runner/limits';
import { runner } from '../support/phpRunner';
import { getBodies, sendRequests } from './runnerCalls';

afterEach(() => vi.useRealTimers());

function buildUploadRequest(bytes) {
  const upload = {
    field: 'photo',
    fileName: 'café.png',
    contentType: 'image/png',
    base64: bytes.toString('base64'),
  };
  return { method: 'POST', form: [['title', 'Cat']], uploads: [upload] };
}

describe('input', () => {
  test('fills $_GET and $_POST', async () => {
    const request = {
      method: 'POST',
      path: '/?q=café au lait',
      form: [
        ['tags[]', 'a&b'],
        ['tags[]', 'ü'],
      ],
    };
    const [body] = await getBodies('echo json_encode([$_GET, $_POST]);', [request]);
    expect(JSON.parse(body)).toEqual([{ q: 'café au lait' }, { tags: ['a&b', 'ü'] }]);
  });

  test('serves filter_input()', async () => {
    expect(
      await getBodies('var_export(filter_input(INPUT_GET, "n", FILTER_VALIDATE_INT));', ['/?n=4']),
    ).toEqual(['4']);
  });

  test.each(['PUT', 'patch', 'DELETE', 'REPORT'])(
    'passes the body of a %s request',
    async method => {
      const bodies = await getBodies(
        'echo $_SERVER["REQUEST_METHOD"], file_get_contents("php://input");',
        [{ method, body: ' é' }],
      );
      expect(bodies).toEqual([`${method.toUpperCase()} é`]);
    },
  );

  test('lists headers with getallheaders()', async () => {
    const [body] = await getBodies('echo json_encode(getallheaders());', [
      { headers: { 'x-api-key': 'k' } },
    ]);
    expect(JSON.parse(body)).toEqual({ Host: 'localhost', 'X-Api-Key': 'k' });
  });

  test('provides environment variables', async () => {
    expect(await getBodies('echo getenv("A"), $_ENV["A"];', ['/'], { env: { A: 'x' } })).toEqual([
      'xx',
    ]);
  });

  test('parses Basic credentials', async () => {
    const request = { headers: { Authorization: `Basic ${btoa('ana:a:b')}` } };
    expect(
      await getBodies('echo "$_SERVER[PHP_AUTH_USER] $_SERVER[PHP_AUTH_PW]";', [request]),
    ).toEqual(['ana a:b']);
  });

  test('keeps a binary upload that move_uploaded_file() moved', async () => {
    const bodies = await getBodies(
      `if ($_FILES) { move_uploaded_file($_FILES['photo']['tmp_name'], 'saved'); echo $_POST['title'], $_FILES['photo']['name']; }
       else echo bin2hex(file_get_contents('saved'));`,
      [buildUploadRequest(Buffer.from([0, 255, 13, 10])), '/'],
    );
    expect(bodies).toEqual(['Catcafé.png', '00ff0d0a']);
  });

  test('reports an empty file field as UPLOAD_ERR_NO_FILE', async () => {
    const uploads = [{ field: 'photo', fileName: '', contentType: '', base64: '' }];
    expect(
      await getBodies('echo $_FILES["photo"]["error"];', [{ method: 'POST', uploads }]),
    ).toEqual(['4']);
  });

  test('keeps quotes and line breaks in a file name out of the part headers', async () => {
    const uploads = [{ field: 'photo', fileName: 'a"\r\nb', contentType: '', base64: 'QQ==' }];
    expect(
      await getBodies('echo $_FILES["photo"]["name"];', [{ method: 'POST', uploads }]),
    ).toEqual(['a%22%0D%0Ab']);
  });

  test('reports an upload over the limit as UPLOAD_ERR_INI_SIZE', async () => {
    const request = buildUploadRequest(Buffer.alloc(MAX_UPLOAD_BYTES + 1));
    expect(await getBodies('echo $_FILES["photo"]["error"];', [request])).toEqual(['1']);
  });

  test.each([
    ['4 MB', { method: 'POST', body: 'é'.repeat(MAX_REQUEST_BODY_BYTES / 2 + 1) }],
    ['starts with a slash', { path: 'about' }],
    ['one word', { method: 'GET IT' }],
    ['not a valid header name', { headers: { 'My Header': 'a' } }],
    ['one line', { headers: { Accept: 'a\r\nb: c' } }],
  ])('refuses a bad request with "%s"', async (message, request) => {
    await expect(sendRequests('', [request])).rejects.toMatchObject({
      reason: 'refused',
      message: expect.stringContaining(message),
    });
  });
});

describe('responses', () => {
  test('returns a redirect without following it', async () => {
    const [{ response }] = await sendRequests('header("Location:/done", true, 303); exit;', ['/']);
    expect(response).toMatchObject({ status: 303, headers: { location: ['/done'] } });
  });

  test('treats exit as success', async () => {
    const [{ result }] = await sendRequests('exit("bye");', ['/']);
    expect(result).toMatchObject({ stdout: 'bye', exitOk: true });
  });

  test('keeps quotes, backslashes and tabs in a header', async () => {
    const [{ response }] = await sendRequests(`header('X-Note: "a"\t\\\\é');`, ['/']);
    expect(response.headers['x-note']).toEqual(['"a"\t\\é']);
  });

  test.each(['missing();', 'echo 1 1;'])(
    'answers 500 to the fatal error of `%s`',
    async statements => {
      const [{ response, result }] = await sendRequests(statements, ['/']);
      expect([response.status, result.exitOk]).toEqual([500, false]);
      expect(result.stderr).toMatch(/^(Fatal|Parse) error: .* in index\.php/);
    },
  );

  test('reports warnings and error_log() as a script does', async () => {
    const [{ result }] = await sendRequests(
      'echo $a; error_log("[01-Jan-2030 00:00:00 UTC] Saved");',
      ['/'],
    );
    expect(result.stderr).toBe(
      'Warning: Undefined variable $a in index.php on line 1\n[01-Jan-2030 00:00:00 UTC] Saved\n',
    );
  });

  test('sends no body for HEAD', async () => {
    expect(await getBodies('echo "page";', [{ method: 'HEAD' }])).toEqual(['']);
  });
});

describe('routing', () => {
  const printScriptName = 'echo $_SERVER["SCRIPT_NAME"], " ", $_SERVER["PATH_INFO"] ?? "-";';
  const files = {
    'about.php': `<?php ${printScriptName}`,
    'admin/index.php': `<?php ${printScriptName}`,
    'my style.css': 'p {}',
  };

  test.each([
    ['/', '/index.php -'],
    ['/notes/1?a=b', '/index.php /notes/1'],
    ['/about.php', '/about.php -'],
    ['/admin/', '/admin/index.php -'],
    ['/100%', '/index.php /100%'],
    ['/..%2Fsandbox/prepend.php', '/index.php /sandbox/prepend.php'],
  ])('routes %s', async (path, expected) => {
    expect(await getBodies(printScriptName, [path], { files })).toEqual([expected]);
  });

  test('serves a static file with its content type', async () => {
    const [{ response }] = await sendRequests('', ['/my style.css'], { files });
    expect(response).toMatchObject({
      body: 'p {}',
      headers: { 'content-type': [expect.stringContaining('text/css')] },
    });
  });
});

describe('cookies', () => {
  const printCookies = 'echo implode(",", array_keys($_COOKIE));';

  test('sends a Secure cookie back', async () => {
    expect(
      await getBodies(
        `setcookie('a', '1', ['secure' => true, 'httponly' => true]); ${printCookies}`,
        ['/', '/'],
      ),
    ).toEqual(['', 'a']);
  });

  test('sends a cookie only under its path', async () => {
    expect(
      await getBodies(`setcookie('a', '1', path: '/admin'); ${printCookies}`, [
        '/',
        '/',
        '/admin/x',
      ]),
    ).toEqual(['', '', 'a']);
  });

  test('removes a cookie that is set to expire in the past', async () => {
    const exchanges = await sendRequests(`setcookie('a', '1', $_COOKIE ? time() - 1 : 0);`, [
      '/',
      '/',
    ]);
    expect(exchanges.map(({ cookies }) => cookies)).toEqual([[{ name: 'a', value: '1' }], []]);
  });

  test('expires a cookie on time although it is in use', async () => {
    let [exchange] = await sendRequests(`setcookie('a', '1', time() + 60);`, ['/']);
    const bodies = [];
    for (let step = 0; step < 2; step++) {
      vi.setSystemTime(Date.now() + 40_000);
      exchange = await runner.request(
        `<?php ${printCookies}`,
        { method: 'GET', path: '/' },
        { visit: exchange.visit },
      );
      bodies.push(exchange.response.body);
    }
    expect(bodies).toEqual(['a', '']);
  });
});

describe('visit state', () => {
  test('keeps changes to the prepared database for that visit only', async () => {
    const workspace = { database: { fileName: 'a.db', sql: 'CREATE TABLE hits (n)' } };
    const statements = `$db = new PDO('sqlite:a.db'); $db->exec('INSERT INTO hits VALUES (1)'); echo $db->lastInsertId();`;
    expect(await getBodies(statements, ['/', '/'], workspace)).toEqual(['1', '2']);
    expect(await getBodies(statements, ['/'], workspace)).toEqual(['1']);
  });

  test('keeps a session through session_regenerate_id()', async () => {
    const statements =
      'session_start(); session_regenerate_id(true); echo $_SESSION["n"] = ($_SESSION["n"] ?? 0) + 1;';
    expect(await getBodies(statements, ['/', '/', '/'])).toEqual(['1', '2', '3']);
  });

  test('does not restore a deleted workspace file', async () => {
    expect(
      await getBodies('var_export(@unlink("a.txt"));', ['/', '/'], { files: { 'a.txt': '' } }),
    ).toEqual(['true', 'false']);
  });

  test('undoes the file changes of a request that exceeds the visit limit', async () => {
    const exchanges = await sendRequests(
      `file_put_contents('a', str_repeat('x', $_GET['n']), FILE_APPEND); echo filesize('a');`,
      ['/?n=1', `/?n=${MAX_VISIT_BYTES}`, '/?n=1'],
    );
    expect(exchanges[1].result).toMatchObject({
      exitOk: false,
      stderr: expect.stringContaining('8 MB'),
    });
    expect(exchanges[2].response.body).toBe('2');
  });
});
