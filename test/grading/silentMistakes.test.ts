import { describe, expect, test } from 'vitest';
import { gradeCase } from '../../core/grading/gradeCode';
import { describeMissingReturn } from '../../core/grading/missingReturn';
import { describeOverwrittenPreset } from '../../core/grading/overwrittenPreset';
import { runner } from '../support/phpRunner';
import { buildCase, buildQuestion } from '../support/questionBuilders';

function gradeScript(code, caseFields) {
  return gradeCase(runner, buildQuestion(), buildCase(caseFields), `<?php\n${code}`);
}

describe('an overwritten preset variable', () => {
  const setupCode = "$name = 'Ana';";

  test('is the message of the failed case', async () => {
    const { message } = await gradeScript('$name = "Bo";\necho $name;', {
      setupCode,
      expectedOutput: 'Ana',
    });
    expect(message).toBe(
      'Each test sets $name for you, so remove the value that your code gives it on line 2.',
    );
  });

  test('does not replace the message of a fatal error', async () => {
    const { message } = await gradeScript('$name = "Bo"; greet();', {
      setupCode,
      expectedOutput: 'Ana',
    });
    expect(message).toBe('Your code stopped with an error.');
  });

  test.each(['-2.5', 'true', '["a" => 1, "b" => 2]'])('is found for the literal %s', literal => {
    expect(describeOverwrittenPreset(`<?php $name = ${literal};`, '', setupCode)).toContain(
      '$name',
    );
  });

  test.each([
    ['the preset value', '$name = "Ana";'],
    ['a computed value', '$name = trim($name);'],
    ['an interpolated string', '$name = "Hi $name";'],
    ['an assignment after a read', 'echo "Hi $name"; $name = "Bo";'],
    ['an assignment in a block', 'if ($isGuest) { $name = "Guest"; }'],
    ['an assignment after a bare condition', 'if ($isGuest) $name = "Guest";'],
    ['an assignment before endif', 'if ($isGuest): echo 1; $name = "Guest"; endif;'],
    ['a comment', '// $name = "Bo";'],
    ['another variable', '$town = "Leeds";'],
  ])('is not reported for %s', (_title, code) => {
    expect(describeOverwrittenPreset(`<?php ${code}`, '', setupCode)).toBeNull();
  });

  test('is not reported when the solution overwrites it too', () => {
    expect(
      describeOverwrittenPreset('<?php $name = "B";', '<?php $name = "Bo";', setupCode),
    ).toBeNull();
  });
});

describe('a function that prints its result', () => {
  const printingFunction = 'function getPostage() { echo 3; }';

  test('is the message of the failed case', async () => {
    const { message } = await gradeScript(printingFunction, {
      callCode: 'echo 20 + getPostage();',
      expectedOutput: '23',
    });
    expect(message).toBe(
      'getPostage() prints its answer, but the call needs it handed back with return.',
    );
  });

  test.each([
    '$postage = getPostage();',
    'var_dump(getPostage());',
    'echo getPostage() * 2;',
    'echo "Postage: " . $order->getPostage();',
  ])('is found for the call %s', callCode => {
    expect(describeMissingReturn(`<?php ${printingFunction}`, buildCase({ callCode }))).toContain(
      'getPostage()',
    );
  });

  test('is found for a call in the script itself', () => {
    const code = `<?php ${printingFunction} echo 20 + getPostage();`;
    expect(describeMissingReturn(code, buildCase())).toContain('getPostage()');
  });

  test.each([
    'getPostage();',
    'echo getPostage();',
    'capture(fn() => getPostage());',
    'capture(getPostage(...));',
  ])('is not reported for the call %s', callCode => {
    expect(describeMissingReturn(`<?php ${printingFunction}`, buildCase({ callCode }))).toBeNull();
  });

  test.each(['echo "debug"; return 3;', 'echo "debug"; yield 3;', '$postage = 3;'])(
    'is not reported for the body %s',
    body => {
      const testCase = buildCase({ callCode: 'var_dump(getPostage());' });
      expect(describeMissingReturn(`<?php function getPostage() { ${body} }`, testCase)).toBeNull();
    },
  );
});
