import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { tokenizePhp } from '../../core/php/tokenize';
import { readHelpFixtures } from '../support/helpFixtures';
import { runner } from '../support/phpRunner';

function describeTokens(code) {
  return tokenizePhp(code, { startInPhp: true })
    .filter(token => token.kind !== 'whitespace')
    .map(token => `${token.kind} ${token.text}`);
}

const PRINT_PHP_TOKENS = `<?php
echo json_encode(array_map(
    fn($token) => [$token->getTokenName(), $token->text, $token->line],
    PhpToken::tokenize(stream_get_contents(STDIN)),
));`;
const KINDS_BY_PHP_TOKEN = {
  T_VARIABLE: 'variable',
  T_COMMENT: 'comment',
  T_LNUMBER: 'number',
  T_DNUMBER: 'number',
  T_INLINE_HTML: 'html',
  T_OPEN_TAG: 'tag',
  T_OPEN_TAG_WITH_ECHO: 'tag',
  T_CLOSE_TAG: 'tag',
  T_CONSTANT_ENCAPSED_STRING: 'string',
  T_ENCAPSED_AND_WHITESPACE: 'string',
  T_START_HEREDOC: 'string',
  T_END_HEREDOC: 'string',
  '"': 'string',
};

/** Labels each visible character, since PHP splits strings and casts differently. */
function labelCharacters(kind, text, line) {
  const label = Object.values(KINDS_BY_PHP_TOKEN).includes(kind) ? kind : 'code';
  return text
    .split('\n')
    .flatMap((part, index) =>
      [...part.replace(/ /g, '')].map(character => `${line + index} ${label} ${character}`),
    );
}

describe('tokenizePhp', () => {
  test.each(readHelpFixtures('programs'))('agrees with PHP on $name', async ({ text: code }) => {
    const { stdout } = await runner.run(PRINT_PHP_TOKENS, { stdin: code });
    const expected = JSON.parse(stdout).flatMap(([name, text, line]) =>
      labelCharacters(KINDS_BY_PHP_TOKEN[name], text, line),
    );
    const tokens = tokenizePhp(code);
    expect(tokens.flatMap(({ kind, text, line }) => labelCharacters(kind, text, line))).toEqual(
      expected,
    );
  });

  test('covers any input with consecutive tokens', () => {
    const fragments = [
      '<?php ',
      '?>',
      '<<<A\n',
      '\nA',
      '/*',
      '*/',
      '{$a',
      ...'"\'`\\$#{}[]a1.é😀\r\n ',
    ];
    const codeArbitrary = fc.array(fc.constantFrom(...fragments), { maxLength: 40, size: 'max' });
    fc.assert(
      fc.property(codeArbitrary, fc.boolean(), (parts, startInPhp) => {
        let coveredText = '';
        for (const token of tokenizePhp(parts.join(''), { startInPhp })) {
          expect(token.start).toBe(coveredText.length);
          coveredText += token.text;
        }
        expect(coveredText).toBe(parts.join(''));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  test.each(['|>', '?->', '??=', '<=>', '===', '...', '**=', '#['])(
    'reads %s as one operator',
    text => {
      expect(describeTokens(text)).toEqual([`operator ${text}`]);
    },
  );

  test('reads a keyword in any case', () => {
    expect(describeTokens('ECHO total')).toEqual(['keyword ECHO', 'name total']);
  });

  test('reads a reserved word after an arrow as a name', () => {
    expect(describeTokens('$a->list').at(-1)).toBe('name list');
  });

  test('gives a variable in double quotes its own token', () => {
    expect(describeTokens('"Hi $name!"')).toEqual(['string "Hi ', 'variable $name', 'string !"']);
  });

  test('runs an unterminated string to the end', () => {
    expect(describeTokens("'tea;\necho 1;")).toEqual(["string 'tea;\necho 1;"]);
  });

  test('counts CRLF as one line break', () => {
    expect(tokenizePhp('<?php\r\n// a\r\n$a').at(-1).line).toBe(3);
  });

  test('reads an XML declaration as HTML', () => {
    expect(tokenizePhp('<?xml version="1.0"?>').map(token => token.kind)).toEqual(['html']);
  });
});
