import { expect, test } from 'vitest';
import { runner } from '../support/phpRunner';
import { runPhp } from './runnerCalls';

test('reports a warning without a prefix or directory', async () => {
  expect((await runPhp('\necho $a;')).stderr).toBe(
    'Warning: Undefined variable $a in index.php on line 2\n',
  );
});

test('reports a stack trace without directories', async () => {
  const { stderr } = await runPhp('function fail() { throw new Exception("No"); }\nfail();');
  expect(stderr).toBe(
    'Fatal error: Uncaught Exception: No in index.php:1\nStack trace:\n#0 index.php(2): fail()\n#1 {main}\n  thrown in index.php on line 1\n',
  );
});

test('sends error_log() to stderr unchanged', async () => {
  expect(await runPhp('error_log("Saved /app/a.txt");')).toMatchObject({
    stdout: '',
    stderr: 'Saved /app/a.txt\n',
  });
});

test('ignores a byte-order mark and CRLF in code', async () => {
  const result = await runner.run('\uFEFF<?php\r\ndeclare(strict_types=1);\r\necho "a\r\nb";');
  expect(result).toMatchObject({ stdout: 'a\nb', stderr: '' });
});

test('readline() prints its prompt and returns false at the end of stdin', async () => {
  const result = await runPhp('echo json_encode([readline("Name: "), readline(), readline()]);', {
    stdin: 'Ana\r\nBo',
  });
  expect(result.stdout).toBe('Name: ["Ana","Bo",false]');
});

test('runs setupCode and testCode around a script with declare and namespace', async () => {
  const result = await runPhp(
    'declare(strict_types=1);\nnamespace Shop;\necho __LINE__; $total = $price * 2;',
    {
      setupCode: '$price = 4;',
      testCode: 'echo " $total";',
    },
  );
  expect(result).toMatchObject({ stdout: '3 8', stderr: '' });
});

test('provides workspace files', async () => {
  const workspace = { files: { 'src/greet.php': '<?php echo "Olá";' } };
  expect((await runPhp('require "src/greet.php";', { workspace })).stdout).toBe('Olá');
});

test('provides environment variables to that run only', async () => {
  const statements = 'var_export(getenv("TOKEN"));';
  expect((await runPhp(statements, { workspace: { env: { TOKEN: 'a=b' } } })).stdout).toBe("'a=b'");
  expect((await runPhp(statements)).stdout).toBe('false');
});

const database = {
  fileName: 'shop.db',
  sql: "CREATE TABLE teas (name); INSERT INTO teas VALUES ('Maté');",
};

test('prepares the database', async () => {
  const result = await runPhp(
    `echo new PDO('sqlite:shop.db')->query('SELECT name FROM teas')->fetchColumn();`,
    { workspace: { database } },
  );
  expect(result.stdout).toBe('Maté');
});

test('leaves the script every object id', async () => {
  const result = await runPhp(
    'echo implode(array_map("spl_object_id", [new stdClass, new stdClass]));',
    { workspace: { database } },
  );
  expect(result.stdout).toBe('12');
});

test('defines no global variable of its own', async () => {
  const result = await runPhp('echo implode(" ", array_keys(get_defined_vars()));', {
    workspace: { database },
  });
  expect(result.stdout).toBe('argv argc _GET _POST _COOKIE _FILES _SERVER');
});

test("lets a script reuse the names of the sandbox's classes", async () => {
  const result = await runPhp(
    'class Curl {} class Transport {} class JsonResponse {} readfile("https://api.trunkline.test/status/200");',
  );
  expect(result).toMatchObject({ stdout: '{"status":200}', stderr: '' });
});

test.each([
  ['reading stdin', 'fgets(STDIN)'],
  ['sleeping', 'time_nanosleep(0, 1000); sleep(0); usleep(1000)'],
  ['locking a file', 'file_put_contents("a", "x", LOCK_EX)'],
  [
    'writing SQLite',
    'new PDO("sqlite:a.db")->exec("CREATE TABLE IF NOT EXISTS t (n); INSERT INTO t VALUES (1)")',
  ],
])('allows %s in callbacks, generators and destructors', async (_name, statement) => {
  const result = await runPhp(`
    array_map(function () { ${statement}; }, [1]);
    iterator_to_array((function () { ${statement}; yield 1; })());
    new class { function __destruct() { ${statement}; } };
    echo 'done';`);
  expect(result).toMatchObject({ stdout: 'done', stderr: '' });
});
