import { describe, expect, test, vi } from 'vitest';
import { gradeCode } from '../../core/grading/gradeCode';
import { runner } from '../support/phpRunner';
import { buildCase, buildQuestion, buildStep } from '../support/questionBuilders';

async function gradeOneCase(code, caseFields, questionFields = {}) {
  const question = buildQuestion(questionFields);
  const grade = await gradeCode(runner, question, [buildCase(caseFields)], `<?php ${code}`);
  return grade.cases[0];
}

describe('script cases', () => {
  test.each([
    ['stdin', 'echo fgets(STDIN) * 2;', { stdin: '21' }],
    ['preset variables', 'echo $count * 2;', { setupCode: '$count = 21;' }],
    ['a file', 'readfile("a.txt");', { files: { 'a.txt': '42' } }],
    ['an environment variable', 'echo getenv("COUNT");', { env: { COUNT: '42' } }],
    ['code after the script', 'echo 4; $next = 2;', { afterCode: 'echo $next;' }],
    ['exit(0)', 'echo 42; exit(0);', {}],
    ['a deliberate non-zero exit', 'echo 42; fwrite(STDERR, "Bad input"); exit(1);', {}],
    ['a warning', 'echo 42, $missing;', {}],
  ])('passes with %s', async (_title, code, caseFields) => {
    const caseResult = await gradeOneCase(code, { ...caseFields, expectedOutput: '42' });
    expect(caseResult).toMatchObject({ status: 'passed', actual: '42', message: '' });
  });

  test('a call case compares only the output of its calls', async () => {
    const caseResult = await gradeOneCase('function double($n) { return $n * 2; } echo "demo ";', {
      callCode: 'echo double(21);',
      expectedOutput: '42',
    });
    expect(caseResult).toMatchObject({ status: 'passed', result: { stdout: 'demo 42' } });
  });

  test('a call case fails when the script prints the answer and exits', async () => {
    const caseFields = { callCode: 'echo double(21);', expectedOutput: '42' };
    expect(await gradeOneCase('echo 42; exit;', caseFields)).toMatchObject({
      status: 'failed',
      message: 'Your script ended before the test could call your code.',
    });
  });

  test("a case's SQL is applied to the question's database", async () => {
    const database = { fileName: 'shop.db', sql: 'CREATE TABLE teas (name) -- no rows' };
    const caseResult = await gradeOneCase(
      'echo new PDO("sqlite:shop.db")->query("SELECT name FROM teas")->fetchColumn();',
      { sql: "INSERT INTO teas VALUES ('Assam')", expectedOutput: 'Assam' },
      { workspace: { database } },
    );
    expect(caseResult.status).toBe('passed');
  });

  test.each([
    ['a fatal error', 'echo 42; missing();', 'Your code stopped with an error.'],
    [
      'a fatal error that a shutdown function hides',
      'register_shutdown_function(fn() => exit(0)); echo 42; missing();',
      'Your code stopped with an error.',
    ],
    ['capped output', 'echo 42, str_repeat(" ", 70000);', 'Your code printed more than 64 KB.'],
  ])('%s fails despite the right output', async (_title, code, message) => {
    const caseResult = await gradeOneCase(code, { expectedOutput: '42' });
    expect(caseResult).toMatchObject({ status: 'failed', message, difference: null });
  });

  test.each([
    ['a warning', 'failed', 'echo $missing;'],
    ['a logged line', 'passed', 'error_log("Warning: low stock");'],
  ])('with noWarnings, a run with %s has %s', async (_title, status, code) => {
    expect((await gradeOneCase(code, {}, { noWarnings: true })).status).toBe(status);
  });
});

describe('a whole grade', () => {
  const testCases = ['1', '2'].map(text => buildCase({ stdin: text, expectedOutput: text }));

  test('reports each case as it is decided', async () => {
    const onCaseResult = vi.fn();
    const grade = await gradeCode(
      runner,
      buildQuestion(),
      testCases,
      '<?php echo 2;',
      onCaseResult,
    );
    expect(grade).toMatchObject({ passed: false, score: 50 });
    expect(onCaseResult.mock.calls).toMatchObject([
      [{ status: 'failed' }, 0],
      [{ status: 'passed' }, 1],
    ]);
  });

  test('fails on a violated rule although every case passes', async () => {
    const question = buildQuestion({ required: [{ patterns: ['trim'], message: 'Use trim.' }] });
    const grade = await gradeCode(runner, question, testCases, '<?php echo fgets(STDIN);');
    expect(grade).toMatchObject({ passed: false, ruleMessages: ['Use trim.'] });
  });

  test('does not run the cases after a timeout', async () => {
    const grade = await gradeCode(runner, buildQuestion(), testCases, '<?php echo 1; for (;;);');
    expect(grade.cases).toMatchObject([
      { status: 'failed', message: 'Your code was still running after 5 s.' },
      { status: 'notRun', result: null },
    ]);
  });
});

describe('request cases', () => {
  const formPage = `
    session_start();
    $_SESSION['token'] ??= bin2hex(random_bytes(8)) . '&"';
    if ($_POST && $_POST['csrf'] !== $_SESSION['token']) http_response_code(403);
    ?><INPUT value='<?= htmlspecialchars($_SESSION['token']) ?>' name=csrf>`;
  const openForm = buildStep({}, { captures: [{ name: 'token', source: 'field', key: 'csrf' }] });
  const postForm = buildStep(
    { method: 'POST', form: [['csrf', '{{token}}']] },
    { expected: { status: 200 } },
  );

  test("a page's token is sent back in the same session", async () => {
    const { steps } = await gradeOneCase(formPage, { requests: [openForm, postForm] });
    expect(steps.map(step => step.status)).toEqual(['passed', 'passed']);
  });

  test('a new visitor has no session', async () => {
    const requests = [openForm, { ...postForm, newVisitor: true }];
    expect(await gradeOneCase(formPage, { requests })).toMatchObject({
      status: 'failed',
      message: 'The status should be 200, but it was 403.',
    });
  });

  test('a missing capture fails its step and skips the rest', async () => {
    const { steps } = await gradeOneCase('echo "Hi";', { requests: [openForm, postForm] });
    expect(steps).toMatchObject([
      {
        message: 'The page should have an input named “csrf” with a value.',
        actual: 'Status 200\nHi',
      },
      { status: 'notRun', response: null },
    ]);
  });

  test('a captured JSON number stays a number in bodies and expectations', async () => {
    const requests = [
      buildStep({}, { captures: [{ name: 'id', source: 'json', key: 'data.id' }] }),
      buildStep(
        { method: 'PUT', body: '{"id":"{{id}}"}' },
        { expected: { json: { id: '{{id}}' } } },
      ),
    ];
    const code = `echo file_get_contents('php://input') ?: '{"data":{"id":7}}';`;
    const { steps } = await gradeOneCase(code, { requests });
    expect(steps[1]).toMatchObject({ status: 'passed', response: { body: '{"id":7}' } });
  });

  test('captured headers and cookies fill the path and query', async () => {
    const captures = [
      { name: 'next', source: 'header', key: 'Location' },
      { name: 'tag', source: 'cookie', key: 'tag' },
    ];
    const requests = [buildStep({}, { captures }), buildStep({ path: '{{next}}?tag={{tag}}' })];
    const code = `setrawcookie('tag', 'a&b'); header('Location: /notes/1');`;
    const { steps } = await gradeOneCase(code, { requests });
    expect(steps[1].request).toBe('GET /notes/1?tag=a%26b');
  });

  test('a fatal error fails a step whose response matches', async () => {
    const requests = [buildStep({}, { expected: { bodyContains: ['Hi'] } })];
    expect(await gradeOneCase('echo "Hi"; missing();', { requests })).toMatchObject({
      status: 'failed',
      result: { stderr: expect.stringContaining('undefined function missing') },
    });
  });
});
