import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import { describe, expect, it } from 'vitest';
import { explainRun } from '../../core/help/explainRun';
import { readHelpFixtures, setUpPhp } from '../support/helpFixtures';
import { findParseErrors } from '../support/phpMutations';

const php = setUpPhp();
const TIMED_OUT = {
  stdout: '',
  stderr: '',
  exitOk: false,
  ms: 5000,
  timedOut: true,
  outputCapped: false,
};

describe('sound code', () => {
  it.each(readHelpFixtures('programs'))('$name gets no help', async ({ text }) => {
    expect(await php.getHelp(text)).toBeNull();
  });

  it.each([
    '',
    'Just some text, for $5.',
    '<h1>Ana’s “shop”</h1>\n<script>\nalert("Hi");\n</script>',
    '<?xml version="1.0"?>\n<feed/>',
    '<?php error_log("Warning: stock is low");',
    '<?php error_log("Fatal error: disk full in index.php on line 1");',
    '<?php fwrite(STDERR, "Fatal error: no such order\\n"); exit(1);',
    '<?php try { intdiv(1, 0); } catch (Error $error) { error_log((string) $error); }',
  ])('%j gets no help', async code => {
    expect(await php.getHelp(code)).toBeNull();
  });
});

describe('opening tags', () => {
  it.each([
    ['<p>Hi</p>\n<? echo 1; ?>', 2, 'short opening tag'],
    ['<? php\necho 1;', 1, 'not quite right'],
    ['<php\necho 1;', 1, 'not quite right'],
    ['<?phpecho 1;', 1, 'not quite right'],
    ['$name = "Ana";\necho "<p>$name</p>";', 1, 'is missing'],
    ['// Greets the visitor\necho "Hi";', 1, 'is missing'],
    ['<?php echo 1; ?>\necho 2;', 2, 'is missing'],
  ])('explains %j', async (code, line, title) => {
    expect(await php.getHelp(code)).toMatchObject({ line, title: expect.stringContaining(title) });
  });
});

describe('the choice of diagnostic', () => {
  it('explains the first warning, not the error that follows from it', async () => {
    expect((await php.getHelp('<?php\n$list = $items;\necho count($list);')).line).toBe(2);
  });

  it('explains a fatal error before an earlier deprecation', async () => {
    expect((await php.getHelp('<?php\ntrim(null);\necho 1 / 0;')).line).toBe(3);
  });

  it('explains the last exception of a chain', async () => {
    const code = `<?php
      try { intdiv(1, 0); } catch (Error $error) {
        throw new LogicException("No total", 0, $error);
      }`;
    expect(await php.getHelp(code)).toMatchObject({
      line: 3,
      title: 'Nothing caught this LogicException',
    });
  });

  it('finds a warning after unterminated output on stderr', async () => {
    expect((await php.getHelp('<?php fwrite(STDERR, "Loading");\necho $total;')).line).toBe(2);
  });

  it('takes the line from PHP, not from the message of an exception', async () => {
    const help = await php.getHelp('<?php\nthrow new Exception("Bad row in a.csv on line 9\\n");');
    expect(help).toMatchObject({ line: 2, text: expect.not.stringContaining('a.csv') });
  });
});

describe('errors outside index.php', () => {
  it('marks the line that includes a file with a syntax error, and names the file', async () => {
    const workspace = { files: { 'parts/header.php': '<?php\n\n\n\necho 1\necho 2;' } };
    const help = await php.getHelp('<?php\nrequire "parts/header.php";', { workspace });
    expect(help).toMatchObject({
      line: 2,
      text: expect.stringContaining('`parts/header.php`, on line 6'),
    });
  });

  it('marks the call that leads to an error in another file', async () => {
    const workspace = { files: { 'maths.php': '<?php function share($n) { return 6 / $n; }' } };
    const help = await php.getHelp('<?php\nrequire "maths.php";\nshare(0);', { workspace });
    expect(help.line).toBe(3);
  });

  it('marks the second require of a file that declares a function', async () => {
    const workspace = { files: { 'prices.php': '<?php function getPrice() {}' } };
    const help = await php.getHelp('<?php\nrequire "prices.php";\nrequire "prices.php";', {
      workspace,
    });
    expect(help).toMatchObject({ line: 3, title: 'This file is loaded twice' });
  });

  it('does not mark the require for a warning that a later call may have raised', async () => {
    const workspace = { files: { 'rows.php': '<?php function printRow($row) { echo $row[0]; }' } };
    const help = await php.getHelp('<?php\nrequire "rows.php";\nprintRow([]);', { workspace });
    expect(help.line).toBeNull();
  });

  it('marks a misspelt declaration that a test case calls by its right name', async () => {
    const help = await php.getHelp('<?php\nfunction adTax() {}', { testCode: 'addTax();' });
    expect(help).toMatchObject({ line: 2, text: expect.stringContaining('Rename `adTax`') });
  });

  it('marks a variable that a test case reads as a constant', async () => {
    const help = await php.getHelp('<?php\n$NIGHT = 18;', { testCode: 'echo NIGHT;' });
    expect(help).toMatchObject({ line: 2, text: expect.stringContaining('`const NIGHT =`') });
  });

  it('marks a misspelt constant that a test case reads by its right name', async () => {
    const help = await php.getHelp('<?php\nconst NIHGT = 18;', { testCode: 'echo NIGHT;' });
    expect(help).toMatchObject({ line: 2, text: expect.stringContaining('Rename `NIHGT`') });
  });

  it('marks no line when a test case calls a function that is not there', async () => {
    const help = await php.getHelp('<?php\necho 1;', { testCode: 'addTax();' });
    expect(help).toMatchObject({ line: null, text: expect.stringContaining('test case') });
  });
});

describe('timeouts', () => {
  it.each([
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
  it('offers a repair that runs', async () => {
    const { repairedCode } = await php.getHelp('<?php\n$i\u00a0= 3;\n$i—;\necho “It’s $i";');
    expect(await php.run(repairedCode)).toMatchObject({ stdout: 'It’s 2', stderr: '' });
  });

  it('explains STDIN in a web request', async () => {
    const code = '<?php echo fgets(STDIN);';
    const { result } = await php.request(code, { method: 'GET', path: '/' });
    expect(explainRun(code, result).title).toBe('A web page has no STDIN');
  });

  it.each(['<?php\n$a = 1\necho $a;', '<?php\n\necho “Hi”;\n', 'echo 1;\necho 2;'])(
    'gives the same help for %j with CRLF and a byte-order mark',
    async code => {
      const pastedCode = `\ufeff${code.replaceAll('\n', '\r\n')}`;
      expect(await php.getHelp(pastedCode)).toEqual(await php.getHelp(code));
    },
  );

  it.each(['a`b', '`` **bold** [link](x) `', '<b>{name}</b> $&'])(
    'keeps the key %j as text in the Markdown',
    async key => {
      const { text } = await php.getHelp(`<?php $list = []; echo $list['${key}'];`);
      const [{ children }] = new MarkdownIt({ html: true }).parseInline(text, {});
      expect(children.filter(({ type }) => type !== 'text').map(({ content }) => content)).toEqual([
        'print_r()',
        `$array['${key}'] ?? 0`,
      ]);
    },
  );

  it('marks an existing line for any code that PHP cannot parse', async () => {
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
      php,
      fc.sample(codeArbitrary, { seed: 1, numRuns: 600 }),
    );
    expect(rejected.length).toBeGreaterThan(400);
    for (const { code, result } of rejected) {
      expect(code.split('\n')[explainRun(code, result).line - 1], code).toBeDefined();
    }
  });
});
