import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

const limitCases = [
  {
    id: 'output-cap-keeps-whole-characters',
    code: '<?php while (true) echo "€€€€€€€";',
    expect: { stdout: '€'.repeat(21_845), outputCapped: true, exitOk: false },
  },
  {
    id: 'stderr-is-capped',
    code: '<?php while (true) echo $missing;',
    expect: { outputCapped: true, timedOut: false },
  },
  {
    id: 'recursion-through-callbacks',
    code: '<?php function descend($n) { array_map("descend", [$n]); } echo "before"; descend(0);',
    expect: { stdout: 'before', exitOk: false, stderrHas: 'Too much recursion' },
  },
  {
    id: 'sqlite-heap-is-capped',
    code: '<?php (new PDO("sqlite::memory:"))->query("SELECT length(randomblob(400000000))");',
    expect: { exitOk: false, stderrHas: 'out of memory' },
  },
];

export const sandboxCases = [
  ...JSON.parse(readFileSync(path.join(__dirname, '../fixtures/sandbox.json'), 'utf8')),
  ...limitCases,
];

/** Runs one of sandboxCases on `runner`. `expect` is Vitest's or Playwright's. */
export async function assertSandboxCase(
  expect,
  runner,
  { code, stdin, requests, expect: expected },
) {
  if (requests) {
    let visit;
    for (const [index, request] of requests.entries()) {
      const exchange = await runner.request(code, request, { visit });
      visit = exchange.visit;
      expect([exchange.response.status, exchange.response.body]).toEqual(expected.responses[index]);
    }
    return;
  }
  const { stdoutHas = '', stderrHas = '', ...fields } = expected;
  const result = await runner.run(code, { stdin });
  expect(result).toMatchObject(fields);
  expect(result.stdout).toContain(stdoutHas);
  expect(result.stderr).toContain(stderrHas);
}

/** Starts a loopback server, points each of PHP's network clients at it, and counts connections. */
export async function attemptLoopbackConnections(runner) {
  let connectionCount = 0;
  const server = createServer(socket => {
    connectionCount += 1;
    socket.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  try {
    const { stdout } = await runner.run(`<?php
      $address = '127.0.0.1:${server.address().port}';
      $results = [file_get_contents("http://$address/"), curl_exec(curl_init("http://$address/"))];
      stream_wrapper_restore('http');
      $results[] = file_get_contents("http://$address/");
      $results[] = file_get_contents("ftp://$address/a");
      $results[] = simplexml_load_file("http://$address/");
      $results[] = function_exists('fsockopen') || function_exists('stream_socket_client');
      echo count(array_filter($results)), ' succeeded';`);
    return { stdout, connectionCount };
  } finally {
    server.close();
  }
}
