import { parse as parseHtml } from 'node-html-parser';
import type { Capture, RequestStep, ResponseExpectation } from '../course/types';
import type { HttpExchange, HttpRequest } from '../runner/types';
import { getJsonValue, isJsonContainer, parseJson } from './json';

/** Values by capture name. A value read from JSON keeps its type; the others are strings. */
export type CapturedValues = Map<string, unknown>;

const PLACEHOLDER = /\{\{(\w+)\}\}/g;
const WHOLE_PLACEHOLDER = /^\{\{(\w+)\}\}$/;

const MISSING_CAPTURE_MESSAGES: Record<Capture['source'], (key: string) => string> = {
  field: key => `The page should have an input named “${key}” with a value.`,
  json: key => `The response should be JSON with a value at “${key}”.`,
  cookie: key => `The response should set a cookie named “${key}”.`,
  header: key => `The response should have the header “${key}”.`,
};

function findInputValue(html: string, inputName: string): string | undefined {
  return parseHtml(html)
    .getElementsByTagName('input')
    .find(input => input.getAttribute('name') === inputName)
    ?.getAttribute('value');
}

function readCapture({ source, key }: Capture, { response, cookies }: HttpExchange): unknown {
  switch (source) {
    case 'field':
      return findInputValue(response.body, key);
    case 'json':
      return getJsonValue(parseJson(response.body), key);
    case 'cookie':
      return cookies.find(cookie => cookie.name === key)?.value;
    case 'header':
      return response.headers[key.toLowerCase()]?.[0];
  }
}

/** Adds the step's captures to `values`. Returns a message if `exchange` lacks one, or else null. */
export function storeCaptures(
  step: RequestStep,
  exchange: HttpExchange,
  values: CapturedValues,
): string | null {
  for (const capture of step.captures) {
    const value = readCapture(capture, exchange);
    if (value === undefined) return MISSING_CAPTURE_MESSAGES[capture.source](capture.key);
    values.set(capture.name, value);
  }
  return null;
}

/** A `{{name}}` that was never captured is ordinary text, and stays. */
function fillText(text: string, values: CapturedValues, encode = (raw: string) => raw): string {
  return text.replace(PLACEHOLDER, (placeholder, name: string) => {
    const value = values.get(name);
    if (value === undefined) return placeholder;
    return encode(typeof value === 'string' ? value : JSON.stringify(value));
  });
}

function mapValues<Value>(
  record: Record<string, Value>,
  transform: (value: Value) => Value,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, transform(value)]));
}

/** A string that is only a placeholder takes the captured value's type, so an id stays a number. */
function fillJson(data: unknown, values: CapturedValues): unknown {
  if (typeof data === 'string') {
    const name = WHOLE_PLACEHOLDER.exec(data)?.[1];
    return name !== undefined && values.has(name) ? values.get(name) : fillText(data, values);
  }
  if (Array.isArray(data)) return data.map(element => fillJson(element, values));
  return isJsonContainer(data) ? mapValues(data, value => fillJson(value, values)) : data;
}

function fillBody(body: string, values: CapturedValues): string {
  const filledText = fillText(body, values);
  // A body without placeholders keeps its exact bytes, which a signature may cover.
  if (filledText === body) return body;
  const data = parseJson(body);
  return data === undefined ? filledText : JSON.stringify(fillJson(data, values));
}

/** Encodes values in the query only, so that a captured Location can serve as the whole path. */
function fillPath(path: string, values: CapturedValues): string {
  const queryIndex = path.includes('?') ? path.indexOf('?') : path.length;
  const query = fillText(path.slice(queryIndex), values, encodeURIComponent);
  return fillText(path.slice(0, queryIndex), values) + query;
}

function fillRequest(request: HttpRequest, values: CapturedValues): HttpRequest {
  const fillPlaceholders = (text: string) => fillText(text, values);
  return {
    ...request,
    path: fillPath(request.path, values),
    headers: request.headers && mapValues(request.headers, fillPlaceholders),
    body: request.body && fillBody(request.body, values),
    form: request.form?.map(([name, value]) => [name, fillPlaceholders(value)]),
  };
}

function fillExpectation(
  expected: ResponseExpectation,
  values: CapturedValues,
): ResponseExpectation {
  const fillPlaceholders = (text: string) => fillText(text, values);
  const { headers, headersContain, body, bodyContains, bodyOmits, json } = expected;
  return {
    ...expected,
    headers: headers && mapValues(headers, fillPlaceholders),
    headersContain:
      headersContain && mapValues(headersContain, parts => parts.map(fillPlaceholders)),
    body: body && fillPlaceholders(body),
    bodyContains: bodyContains?.map(fillPlaceholders),
    bodyOmits: bodyOmits?.map(fillPlaceholders),
    json: fillJson(json, values),
  };
}

/** Replaces each `{{name}}` in the step's request and expectation. */
export function fillStep(step: RequestStep, values: CapturedValues): RequestStep {
  return {
    ...step,
    request: fillRequest(step.request, values),
    expected: fillExpectation(step.expected, values),
  };
}
