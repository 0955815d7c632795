import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import { describe, expect, test } from 'vitest';
import { explainRun } from '../../core/help/explainRun';
import { getHelp, readHelpFixtures } from '../support/helpFixtures';
import { findParseErrors } from '../support/phpMutations';
import { runner } from '../support/phpRunner';

const TIMED_OUT = {
  stdout: '',
  stderr: '',
  exitOk: false,
  ms: 5000,
  timedOut: true,
  outputCapped: false,
};

describe('valid code', () => {
  test.each(readHelpFixtures('programs'))('$name gets no help', async ({ text }) => {
    expect(await getHelp(text)).toBeNull();
  });

  test.each([
    '',
    'Just some text, for $5.',
    '<h1>Ana’s “shop”</h1>\n<script>\nalert("Hi");\n</script>',
    '<?xml version="1.0"?>\n<feed/>',
    '<?php error_log("Warning: stock is low");',
    '<?php error_log("Fatal error: disk full in index.php on line 1");',
    '<?php fwrite(STDERR, "Fatal error: no such order\\n"); exit(1);',
    '<?php try { intdiv(1, 0); } catch (Error $error) { error_log((string) $error); }',
  ])('%j gets no help', async code => {
    expect(await getHelp(code)).toBeNull();
  });
});

describe('opening tags', () => {
  test.each([
    ['<p>Hi</p>\n<? echo 1; ?>', 2, 'short opening tag'],
    ['<? php\necho 1;', 1, 'not quite right'],
    ['<php\necho 1;', 1, 'not quite right'],
    ['<?phpecho 1;', 1, 'not quite right'],
    ['$name = "Ana";\necho "<p>$name</p>";', 1, 'is missing'],
    ['// Greets the visitor\necho "Hi";', 1, 'is missing'],
    ['<?php echo 1; ?>\necho 2;', 2, 'is missing'],
  ])('explains %j', async (code, line, title) => {
    expect(await getHelp(code)).toMatchObject({ line, title: expect.stringContaining(title) });
  });
});

describe('the choice of diagnostic', () => {
  test('explains the first warning, not the error that follows from it', async () => {
    expect((await getHelp('<?php\n$list = $items;\necho count($list);')).line).toBe(2);
  });

  test('explains a fatal error before an earlier deprecation', async () => {
    expect((await getHelp('<?php\ntrim(null);\necho 1 / 0;')).line).toBe(3);
  });

  test('explains the last exception of a chain', async () => {
    const code = `<?php
      try { intdiv(1, 0); } catch (Error $error) {
        throw new LogicException("No total", 0, $error);
      }`;
    expect(await getHelp(code)).toMatchObject({
      line: 3,
      title: 'Nothing caught this LogicException',
    });
  });

  test('finds a warning after unterminated output on stderr', async () => {
    expect((await getHelp('<?php fwrite(STDERR, "Loading");\necho $total;')).line).toBe(2);
  });

  test('takes the line from PHP, not from the message of an exception', async () => {
    const help = await getHelp('<?php\nthrow new Exception("Bad row in a.csv on line 9\\n");');
    expect(help).toMatchObject({ line: 2, text: expect.not.stringContaining('a.csv') });
  });
});

describe('errors outside index.php', () => {
  test('marks the line that includes a file with a syntax error, and names the file', async () => {
    const workspace = { files: { 'parts/header.php': '<?php\n\n\n\necho 1\necho 2;' } };
    const help = await getHelp('<?php\nrequire "parts/header.php";', { workspace });
    expect(help).toMatchObject({
      line: 2,
      text: expect.stringContaining('`parts/header.php`, on line 6'),
    });
  });

  test('marks the call that leads to an error in another file', async () => {
    const workspace = { files: { 'maths.php': '<?php function share($n) { return 6 / $n; }' } };
    const help = await getHelp('<?php\nrequire "maths.php";\nshare(0);', { workspace });
    expect(help.line).toBe(3);
  });

  test('marks the second require of a file that declares a function', async () => {
    const workspace = { files: { 'prices.php': '<?php function getPrice() {}' } };
    const help = await getHelp('<?php\nrequire "prices.php";\nrequire "prices.php";', {
      workspace,
    });
    expect(help).toMatchObject({ line: 3, title: 'This file is loaded twice' });
  });

  test('does not mark the require for a warning that a later call may have raised', async () => {
    const workspace = { files: { 'rows.php': '<?php function printRow($row) { echo $row[0]; }' } };
    const help = await getHelp('<?php\nrequire "rows.php";\nprintRow([]);', { workspace });
    expect(help.line).toBeNull();
  });

  test('marks a misspelt declaration that a test case calls by its right name', async () => {
    const help = await getHelp('<?php\nfunction adTax() {}', { testCode: 'addTax();' });
    expect(help).toMatchObject({ line: 2, text: expect.stringContaining('Rename `adTax`') });
  });

  test('marks a variable that a test case reads as a constant', async () => {
    const help = await getHelp('<?php\n$NIGHT = 18;', { testCode: 'echo NIGHT;' });
    expect(help).toMatchObject({ line: 2, text: expect.stringContaining('`const NIGHT =`') });
  });

  test('marks a misspelt constant that a test case reads by its right name', async () => {
    const help = await getHelp('<?php\nconst NIHGT = 18;', { testCode: 'echo NIGHT;' });
    expect(help).toMatchObject({ line: 2, text: expect.stringContaining('Rename `NIHGT`') });
  });

  test('marks no line when a test case calls a function that is not there', async () => {
    const help = await getHelp('<?php\necho 1;', { testCode: 'addTax();' });
    expect(help).toMatchObject({ line: null, text: expect.stringContaining('test case') });
  });
});

describe('timeouts', () => {
  test.each([
    ['<?php\nwhile (true) {}', 2, 'never ends'],
    ['<?php\n$i = 0;\nwhile ($i < 3); {\n$i++;\n}', 3, 'The `;`'],
    ['<?php\nwhile ($i < 3) { $i++; }\ndo {\n$j++;\n} while ($i < 9);', 5, 'never ends'],
    ['<?php\nfor ($i = 0; $i < 3; $i++) {\nfor ($j = 0; $j < 3; $i++) {}\n}', 3, 'never ends'],
    ['<?php\necho 1;\nsleep(10);', 3, '`sleep()`'],
    [
      '<?php\nfunction fib($n) {\nreturn $n < 2 ? 1 : fib($n - 1) + fib($n - 2);\n}',
      3,
      'calls itself',
    ],
  ])('finds the cause in %j', (code, line, text) => {
    expect(explainRun(code, TIMED_OUT)).toMatchObject({
      line,
      text: expect.stringContaining(text),
    });
  });
});

describe('explainRun', () => {
  test('offers a repair that runs', async () => {
    const { repairedCode } = await getHelp('<?php\n$i\u00a0= 3;\n$i—;\necho “It’s $i";');
    expect(await runner.run(repairedCode)).toMatchObject({ stdout: 'It’s 2', stderr: '' });
  });

  test('explains STDIN in a web request', async () => {
    const code = '<?php echo fgets(STDIN);';
    const { result } = await runner.request(code, { method: 'GET', path: '/' });
    expect(explainRun(code, result).title).toBe('A web page has no STDIN');
  });

  test.each(['<?php\n$a = 1\necho $a;', '<?php\n\necho “Hi”;\n', 'echo 1;\necho 2;'])(
    'gives the same help for %j with CRLF and a byte-order mark',
    async code => {
      const pastedCode = `\ufeff${code.replaceAll('\n', '\r\n')}`;
      expect(await getHelp(pastedCode)).toEqual(await getHelp(code));
    },
  );

  test.each(['a`b', '`` **bold** [link](x) `', '<b>{name}</b> $&'])(
    'keeps the key %j as text in the Markdown',
    async key => {
      const { text } = await getHelp(`<?php $list = []; echo $list['${key}'];`);
      const [{ children }] = new MarkdownIt({ html: true }).parseInline(text, {});
      expect(children.filter(({ type }) => type !== 'text').map(({ content }) => content)).toEqual([
        'print_r()',
        `$array['${key}'] ?? 0`,
      ]);
    },
  );

  test('marks an existing line for any code that PHP cannot parse', async () => {
    const fragments = [
      'echo ',
      'if ',
      'function ',
      '$a',
      'b',
      '<<<A\n',
      '?>',
      '=>',
      ...'"\'“(){}[];,.=:1\n ',
    ];
    const codeArbitrary = fc
      .array(fc.constantFrom(...fragments), { maxLength: 20, size: 'max' })
      .map(parts => ({ code: `<?php ${parts.join('')}` }));
    const rejected = await findParseErrors(
      runner,
      fc.sample(codeArbitrary, { seed: 1, numRuns: 600 }),
    );
    expect(rejected.length).toBeGreaterThan(400);
    for (const { code, result } of rejected) {
      expect(code.split('\n')[explainRun(code, result).line - 1], code).toBeDefined();
    }
  });
});
