import * as v from 'valibot';
import type { Capture, RequestStep } from '../../../core/course/types';
import type { HttpRequest, Upload } from '../../../core/runner/types';
import { textListSchema, textSchema } from './sourceFiles';

const CAPTURE_SOURCES = ['field', 'json', 'cookie', 'header'] as const;

const headerNameSchema = v.pipe(v.string(), v.toLowerCase());

const uploadSchema = v.pipe(
  v.strictObject({
    field: v.string(),
    fileName: textSchema,
    contentType: v.string(),
    text: v.optional(textSchema),
    base64: v.optional(v.pipe(v.string(), v.trim(), v.base64())),
  }),
  v.check(
    upload => (upload.text === undefined) !== (upload.base64 === undefined),
    'An upload needs either text or base64.',
  ),
  v.transform(({ text = '', base64, ...upload }): Upload => ({
    ...upload,
    base64: base64 ?? Buffer.from(text).toString('base64'),
  })),
);

const expectationSchema = v.strictObject({
  status: v.optional(v.number()),
  headers: v.optional(v.record(headerNameSchema, textSchema)),
  headersContain: v.optional(v.record(headerNameSchema, textListSchema)),
  headersAbsent: v.optional(v.array(headerNameSchema)),
  body: v.optional(textSchema),
  bodyContains: v.optional(textListSchema),
  bodyOmits: v.optional(textListSchema),
  json: v.optional(v.unknown()),
});

const stepKeysSchema = v.strictObject({
  method: v.optional(v.pipe(v.string(), v.toUpperCase())),
  path: v.pipe(v.string(), v.regex(/^(\/|\{\{)/, 'A path starts with / or a {{capture}}.')),
  headers: v.optional(v.record(v.string(), textSchema)),
  form: v.optional(v.record(v.string(), textListSchema)),
  uploads: v.optional(v.array(uploadSchema)),
  json: v.optional(v.unknown()),
  body: v.optional(textSchema),
  newVisitor: v.optional(v.boolean(), false),
  capture: v.optional(v.record(v.string(), v.record(v.picklist(CAPTURE_SOURCES), textSchema)), {}),
  expect: v.optional(expectationSchema, {}),
});

type StepKeys = v.InferOutput<typeof stepKeysSchema>;

function countBodies({ form, uploads, json, body }: StepKeys): number {
  return [form ?? uploads, json, body].filter(value => value !== undefined).length;
}

function buildRequest(keys: StepKeys): HttpRequest {
  const request: HttpRequest = {
    method: keys.method ?? (countBodies(keys) > 0 ? 'POST' : 'GET'),
    path: keys.path,
    headers: keys.headers,
    body: keys.body,
    uploads: keys.uploads,
  };
  if (keys.form) {
    request.form = Object.entries(keys.form).flatMap(([name, values]) =>
      values.map((value): [string, string] => [name, value]),
    );
  }
  if (keys.json !== undefined) {
    request.body = JSON.stringify(keys.json);
    const hasContentType = Object.keys(keys.headers ?? {}).some(name =>
      /^content-type$/i.test(name),
    );
    if (!hasContentType) request.headers = { 'Content-Type': 'application/json', ...keys.headers };
  }
  return request;
}

function buildCaptures(keys: StepKeys): Capture[] {
  return Object.entries(keys.capture).flatMap(([name, keyBySource]) =>
    CAPTURE_SOURCES.flatMap(source => {
      const key = keyBySource[source];
      return key === undefined ? [] : { name, source, key };
    }),
  );
}

export const requestStepSchema = v.pipe(
  stepKeysSchema,
  v.check(keys => countBodies(keys) <= 1, 'A request takes only one of form, json and body.'),
  v.transform((keys): RequestStep => ({
    request: buildRequest(keys),
    newVisitor: keys.newVisitor,
    captures: buildCaptures(keys),
    expected: keys.expect,
  })),
);

export const requestStepsSchema = v.pipe(v.array(requestStepSchema), v.nonEmpty());
