import { existsSync, readFileSync } from 'node:fs';
import * as v from 'valibot';
import { isPair, isScalar, parseDocument, visit, type Document } from 'yaml';
import { SourceError, type SourceLocation } from '../problems';

/** Reads `file` with LF line ends and no byte-order mark. */
export function readText(file: string): string {
  if (!existsSync(file)) throw new SourceError({ file }, 'The file does not exist.');
  return new TextDecoder().decode(readFileSync(file)).replaceAll('\r\n', '\n');
}

/** Keeps plain scalars such as `1.50`, `007` and `null` as written, except under a `json` key. */
function preserveScalarText(document: Document): void {
  visit(document, {
    Scalar(_key, scalar, ancestors) {
      const isJsonData = ancestors.some(
        node => isPair(node) && isScalar(node.key) && node.key.value === 'json',
      );
      if (isJsonData || !scalar.source || typeof scalar.value === 'string') return;
      if (scalar.value === null || JSON.stringify(scalar.value) !== scalar.source) {
        scalar.value = scalar.source;
      }
    },
  });
}

export function parseYaml(text: string, location: SourceLocation): unknown {
  const document = parseDocument(text, { merge: true });
  const [error] = [...document.errors, ...document.warnings];
  if (error) throw new SourceError(location, `Invalid YAML: ${error.message.trimEnd()}`);
  preserveScalarText(document);
  try {
    return document.toJS({ maxAliasCount: -1 });
  } catch (aliasError) {
    throw new SourceError(location, `Invalid YAML: ${String(aliasError)}`);
  }
}

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const key = v.getDotPath(issue);
  if (key === null) return issue.message;
  if (issue.expected === 'never') return `Unknown key "${key}".`;
  if (issue.received === 'undefined') return `Missing key "${key}".`;
  return `${key}: ${issue.message}`;
}

export function validateSource<Schema extends v.GenericSchema>(
  schema: Schema,
  data: unknown,
  location: SourceLocation,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, data);
  if (!result.success) throw new SourceError(location, result.issues.map(describeIssue).join('\n'));
  return result.output;
}

export function readYaml<Schema extends v.GenericSchema>(
  schema: Schema,
  file: string,
): v.InferOutput<Schema> {
  return validateSource(schema, parseYaml(readText(file), { file }), { file });
}

/** Text that YAML may have read as a number or a boolean. */
export const textSchema = v.pipe(
  v.union([v.string(), v.number(), v.boolean()]),
  v.transform(String),
);

export const proseSchema = v.pipe(textSchema, v.trim(), v.nonEmpty('The text is empty.'));

/** One text or a list of them, as a list. */
export const textListSchema = v.pipe(
  v.union([textSchema, v.array(textSchema)]),
  v.transform(value => [value].flat()),
);
