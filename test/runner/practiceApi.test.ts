import { describe, expect, test } from 'vitest';
import { getBodies, runPhp } from './runnerCalls';

const API = 'https://api.trunkline.test';
const TOKEN_HEADER = 'Authorization: Bearer practice-token';
const JSON_HEADER = 'Content-Type: application/json';

/** Makes `calls` in one script with file_get_contents(). A call is a path and its context options. */
async function callApi(...calls) {
  const { stdout, stderr } = await runPhp(
    `foreach (json_decode(fgets(STDIN), true) as $call) {
      $context = stream_context_create(['http' => [...$call, 'ignore_errors' => true]]);
      $body = file_get_contents('${API}' . $call['path'], false, $context);
      $headers = http_get_last_response_headers();
      $replies[] = ['status' => (int) substr($headers[0], 9), 'headers' => $headers, 'json' => json_decode($body)];
    }
    echo json_encode($replies);`,
    { stdin: JSON.stringify(calls) },
  );
  expect(stderr).toBe('');
  return JSON.parse(stdout);
}

async function callCurl(url, options = '') {
  const { stdout, stderr } = await runPhp(`
    $handle = curl_init('${url}');
    curl_setopt_array($handle, [CURLOPT_RETURNTRANSFER => true, ${options}]);
    $body = curl_exec($handle);
    echo json_encode(['body' => $body, 'status' => curl_getinfo($handle, CURLINFO_HTTP_CODE), 'errno' => curl_errno($handle), 'error' => curl_error($handle)]);`);
  expect(stderr).toBe('');
  return JSON.parse(stdout);
}

describe('routes', () => {
  test('pages the list', async () => {
    const [first, last] = await callApi({ path: '/books' }, { path: '/books?page=3' });
    expect(first.json).toMatchObject({ total: 12, total_pages: 3, next: `${API}/books?page=2` });
    expect(last.json).toMatchObject({ data: [{ id: 11 }, { id: 12 }], next: null });
  });

  test('filters the list, ignoring case', async () => {
    const [reply] = await callApi({ path: '/books?author=BRONT%C3%8B' });
    expect(reply.json.data).toMatchObject([{ title: 'Jane Eyre' }]);
  });

  test('stores a posted book', async () => {
    const content = '{"title":" Beloved ","author":"Toni Morrison","year":1987}';
    const [created, fetched] = await callApi(
      { path: '/books', method: 'POST', header: JSON_HEADER, content },
      { path: '/books/13' },
    );
    expect(created.status).toBe(201);
    expect(created.headers).toContain('Location: /books/13');
    expect(fetched.json).toEqual({
      id: 13,
      title: 'Beloved',
      author: 'Toni Morrison',
      year: 1987,
      price: null,
    });
  });

  test('names each invalid field', async () => {
    const [reply] = await callApi({
      path: '/books',
      method: 'POST',
      header: JSON_HEADER,
      content: '{"author":"A","year":"soon"}',
    });
    expect(reply).toMatchObject({
      status: 422,
      json: { fields: { title: 'Title is required', year: 'Year must be a whole number' } },
    });
  });

  test('patches only the given fields', async () => {
    const [reply] = await callApi({
      path: '/books/7',
      method: 'PATCH',
      header: `${JSON_HEADER}\r\n${TOKEN_HEADER}\r\n`,
      content: '{"price":1}',
    });
    expect(reply.json).toMatchObject({ title: 'Emma', price: 1 });
  });

  test.each([
    [404, { path: '/books/99' }],
    [404, { path: '/nothing' }],
    [405, { path: '/books', method: 'DELETE' }],
    [400, { path: '/books', method: 'POST', header: JSON_HEADER, content: '{' }],
    [415, { path: '/books', method: 'POST', header: 'Content-Type: text/plain', content: 'a' }],
    [422, { path: '/books?page=0' }],
    [401, { path: '/me', header: 'Authorization: Bearer wrong' }],
    [401, { path: '/books/1', method: 'DELETE' }],
    [200, { path: '/me', header: [TOKEN_HEADER] }],
    [204, { path: '/books/1', method: 'DELETE', header: TOKEN_HEADER }],
    [301, { path: '/catalogue', follow_location: 0 }],
  ])('answers %i to %j', async (status, call) => {
    expect(await callApi(call)).toMatchObject([{ status }]);
  });

  test('lifts the rate limit after Retry-After', async () => {
    const { stdout } = await runPhp(`
      $headers = get_headers('${API}/limited', true);
      sleep($headers['Retry-After']);
      echo $headers[0], ' ', file_get_contents('${API}/limited');`);
    expect(stdout).toBe('HTTP/1.1 429 Too Many Requests {"status":"ok"}');
  });

  test('fails twice and then works, across the requests of a visit', async () => {
    expect(
      await getBodies(`echo substr(get_headers('${API}/flaky')[0], 9, 3);`, ['/', '/', '/']),
    ).toEqual(['503', '503', '200']);
  });
});

describe('streams', () => {
  const warning = `file_get_contents(${API}/books/99): Failed to open stream: HTTP request failed! HTTP/1.1 404 Not Found`;
  const failingCall = `file_get_contents('${API}/books/99')`;

  test("returns false with PHP's warning for an error status", async () => {
    expect(await runPhp(`\nvar_export(${failingCall});`)).toMatchObject({
      stdout: 'false',
      stderr: `Warning: ${warning} in index.php on line 2\n`,
    });
  });

  test('keeps a silenced warning for error_get_last()', async () => {
    expect(await runPhp(`@${failingCall}; echo error_get_last()['message'];`)).toMatchObject({
      stdout: warning,
      stderr: '',
    });
  });

  test("passes each warning to the script's error handler", async () => {
    const result = await runPhp(`
      set_error_handler(fn ($level, $message) => throw new ErrorException($message));
      foreach ([1, 2] as $attempt) try { ${failingCall}; } catch (ErrorException $error) { echo $error->getMessage(); }`);
    expect(result).toMatchObject({ stdout: warning.repeat(2), stderr: '' });
  });

  test('leaves later warnings unchanged', async () => {
    expect((await runPhp(`@${failingCall}; echo $a;`)).stderr).toBe(
      'Warning: Undefined variable $a in index.php on line 1\n',
    );
  });

  test('times out on the slow route, with no response headers', async () => {
    const result = await runPhp(`
      $body = file_get_contents('${API}/slow', false, stream_context_create(['http' => ['timeout' => 0.05]]));
      echo json_encode([$body, http_get_last_response_headers()]);`);
    expect(result).toMatchObject({
      stdout: '[false,null]',
      stderr: expect.stringContaining('HTTP request failed! in'),
    });
  });

  test('names the sandbox and the practice API for another host', async () => {
    expect((await runPhp(`file_get_contents('https://other.test/');`)).stderr).toContain(
      `The sandbox has no internet access. Use the practice API at ${API}`,
    );
  });

  test('takes no object id', async () => {
    const result = await runPhp(`file_get_contents('${API}/books'); @${failingCall};
      echo implode(array_map('spl_object_id', [new stdClass, new stdClass, new stdClass]));`);
    expect(result.stdout).toBe('123');
  });
});

describe('curl', () => {
  test('returns a CurlHandle with the next object id', async () => {
    const result = await runPhp(
      `$objects = [curl_init(), new stdClass, new stdClass]; echo $objects[0]::class, implode(array_map('spl_object_id', $objects));`,
    );
    expect(result.stdout).toBe('CurlHandle123');
  });

  test('prints the body without CURLOPT_RETURNTRANSFER', async () => {
    expect((await runPhp(`var_export(curl_exec(curl_init('${API}/status/200')));`)).stdout).toBe(
      '{"status":200}true',
    );
  });

  test('sends the method, headers and body', async () => {
    const { body } = await callCurl(
      `${API}/echo?a=1`,
      `CURLOPT_CUSTOMREQUEST => 'PUT', CURLOPT_POSTFIELDS => '{}', CURLOPT_HTTPHEADER => ['${JSON_HEADER}']`,
    );
    expect(JSON.parse(body)).toMatchObject({
      method: 'PUT',
      query: { a: '1' },
      headers: { 'content-type': 'application/json' },
      body: '{}',
    });
  });

  test.each([
    ['/books/99', '', { status: 404, errno: 0, body: '{"error":"Book not found"}' }],
    ['/books/99', 'CURLOPT_FAILONERROR => true', { status: 404, errno: 22, body: false }],
    ['/slow', 'CURLOPT_TIMEOUT_MS => 20', { status: 0, errno: 28, body: false }],
    ['/catalogue', '', { status: 301 }],
    ['/catalogue', 'CURLOPT_FOLLOWLOCATION => true', { status: 200 }],
    ['/books', "CURLOPT_POSTFIELDS => ['title' => 'A', 'author' => 'B']", { status: 201 }],
  ])('handles %s with [%s]', async (path, options, expected) => {
    expect(await callCurl(API + path, options)).toMatchObject(expected);
  });

  test('cannot resolve another host', async () => {
    expect(await callCurl('https://other.test/')).toMatchObject({
      errno: 6,
      error: expect.stringContaining(API),
    });
  });
});
