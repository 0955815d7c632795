import { parseSource } from '../../core/help/source';

const selectTokenStarts =
  (...texts) =>
  token =>
    texts.includes(token.text) ? [token.start] : [];

/** For each kind of mutation, the offsets in a token of the characters to delete. */
const DELETIONS = {
  semicolon: selectTokenStarts(';'),
  comma: selectTokenStarts(','),
  dot: selectTokenStarts('.'),
  dollar: token => (token.kind === 'variable' ? [token.start] : []),
  quote: token =>
    /^["']/.test(token.text) ? [token.start, token.start + token.text.length - 1] : [],
  bracket: selectTokenStarts('(', ')', '[', ']'),
  brace: selectTokenStarts('{', '}'),
};

export const MUTATION_KINDS = Object.keys(DELETIONS);

/** Every copy of `code` that lacks one character of `kind`, with the lines that count as right. */
export function listMutations(code, kind) {
  return parseSource(code).tokens.flatMap(token =>
    DELETIONS[kind](token).map(offset => {
      const line = code.slice(0, offset).split('\n').length;
      const expectedLines = [line, token.line];
      // A bracket may be restored straight after the previous token, or be marked at its opener.
      if (/^[()[\]{}]$/.test(token.text)) expectedLines.push(token.previous.endLine);
      if (/^[)\]}]$/.test(token.text)) expectedLines.push(token.opener.line);
      return { code: code.slice(0, offset) + code.slice(offset + 1), expectedLines };
    }),
  );
}

const PRINT_PARSE_ERRORS = `<?php
foreach (json_decode(stream_get_contents(STDIN)) as $code) {
    try {
        @token_get_all($code, TOKEN_PARSE);
        $errors[] = null;
    } catch (CompileError $error) {
        $errors[] = [$error->getMessage(), $error->getLine()];
    }
}
echo json_encode($errors, JSON_INVALID_UTF8_SUBSTITUTE);`;
const BATCH_SIZE = 200;

/** Parses `programs` with real PHP, many to a run, and returns those it rejects with their result. */
export async function findParseErrors(runner, programs) {
  const rejected = [];
  for (let start = 0; start < programs.length; start += BATCH_SIZE) {
    const batch = programs.slice(start, start + BATCH_SIZE);
    const stdin = JSON.stringify(batch.map(({ code }) => code));
    const batchResult = await runner.run(PRINT_PARSE_ERRORS, { stdin });
    JSON.parse(batchResult.stdout).forEach((error, index) => {
      if (!error) return;
      const stderr = `Parse error: ${error[0]} in index.php on line ${error[1]}\n`;
      rejected.push({
        ...batch[index],
        result: { ...batchResult, stdout: '', stderr, exitOk: false },
      });
    });
  }
  return rejected;
}
