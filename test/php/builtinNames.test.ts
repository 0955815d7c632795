import { describe, expect, test } from 'vitest';
import {
  PHP_CLASSES,
  PHP_CONSTANTS,
  PHP_FUNCTIONS,
  PHP_SUPERGLOBALS,
} from '../../core/php/builtinNames';
import { PHP_CLASS_MEMBERS } from '../../core/php/classMembers';
import { runner } from '../support/phpRunner';

function listMembers(kind) {
  return [...PHP_CLASS_MEMBERS].flatMap(([className, members]) =>
    members[kind].map(name => `${className}::${name}`),
  );
}

describe.each([
  ['functions', PHP_FUNCTIONS.filter(name => name !== 'getallheaders'), 'function_exists($name)'],
  ['classes', PHP_CLASSES, 'new ReflectionClass($name)->name === $name'],
  ['constants', PHP_CONSTANTS, 'eval("return $name !== null;")'],
  ['methods', listMembers('methods'), 'method_exists(...explode("::", $name))'],
  ['class constants', listMembers('constants'), 'defined($name)'],
  [
    'superglobals',
    PHP_SUPERGLOBALS,
    'eval("{$name}[0] = 1; return (function () { return isset({$name}[0]); })();")',
  ],
])('built-in %s', (_, names, existsExpression) => {
  test('all exist in the interpreter', async () => {
    const printMissingNames = `<?php
      foreach (json_decode(fgets(STDIN)) as $name) {
          if (!(${existsExpression})) echo "$name ";
      }`;
    const result = await runner.run(printMissingNames, { stdin: JSON.stringify(names) });
    expect(result).toMatchObject({ stdout: '', stderr: '', exitOk: true });
  });

  test('are listed once each', () => {
    expect(names).toEqual([...new Set(names)]);
  });
});

test('getallheaders exists in a web request', async () => {
  const code = '<?php var_export(function_exists("getallheaders"));';
  const { response } = await runner.request(code, { method: 'GET', path: '/' });
  expect(response.body).toBe('true');
});
