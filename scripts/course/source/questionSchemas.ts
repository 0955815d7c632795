import * as v from 'valibot';
import type { ConstructRule } from '../../../core/course/types';
import { requestStepSchema, requestStepsSchema } from './requestSchema';
import { proseSchema, textListSchema, textSchema } from './sourceFiles';
import { workspaceSchema } from './workspaceSource';

const MAX_TITLE_LENGTH = 32;

const flagSchema = v.optional(v.boolean(), false);
const slugSchema = v.pipe(
  v.string(),
  v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'A slug is lower-case words joined by hyphens.'),
);
const titleSchema = v.pipe(
  proseSchema,
  v.maxLength(MAX_TITLE_LENGTH, `A title has at most ${MAX_TITLE_LENGTH} characters.`),
);

const optionSchema = v.pipe(
  v.strictObject({
    text: v.optional(proseSchema),
    output: v.optional(v.pipe(textSchema, v.trimEnd(), v.nonEmpty('Use text for no output.'))),
    correct: flagSchema,
    feedback: v.optional(proseSchema),
  }),
  v.check(
    option => (option.text === undefined) !== (option.output === undefined),
    'An option needs either text or output.',
  ),
  v.check(
    option => option.correct || option.feedback !== undefined,
    'A wrong option needs feedback.',
  ),
);

const runEntries = {
  ...workspaceSchema.entries,
  stdin: v.optional(textSchema),
  request: v.optional(requestStepSchema),
};

const choiceEntries = {
  ...runEntries,
  format: v.literal('choice'),
  code: v.optional(v.string(), ''),
  fails: flagSchema,
  options: v.pipe(
    v.array(optionSchema),
    v.minLength(2, 'A choice needs at least 2 options.'),
    v.check(
      options => options.filter(option => option.correct).length === 1,
      'Exactly one option must be correct.',
    ),
  ),
};

const blankEntries = {
  ...runEntries,
  format: v.literal('blank'),
  code: v.string(),
  blanks: v.pipe(v.array(v.pipe(textListSchema, v.nonEmpty())), v.nonEmpty()),
  wrongChips: v.optional(v.array(textSchema), []),
  output: textSchema,
};

const constructRuleSchema = v.pipe(
  v.strictObject({ any: v.pipe(textListSchema, v.nonEmpty()), message: proseSchema }),
  v.transform((rule): ConstructRule => ({ patterns: rule.any, message: rule.message })),
);

const caseSchema = v.pipe(
  v.strictObject({
    name: proseSchema,
    stdin: v.optional(textSchema),
    given: v.optional(proseSchema),
    call: v.optional(proseSchema),
    after: v.optional(proseSchema),
    output: v.optional(textSchema),
    requests: v.optional(requestStepsSchema),
    files: workspaceSchema.entries.files,
    env: workspaceSchema.entries.env,
    sql: v.optional(proseSchema),
  }),
  v.check(
    keys => (keys.output === undefined) !== (keys.requests === undefined),
    'A case needs either output or requests.',
  ),
  v.check(
    keys => !keys.requests || !(keys.stdin || keys.given || keys.call || keys.after),
    'A case with requests takes no stdin, given, call or after.',
  ),
);

const codeEntries = {
  ...workspaceSchema.entries,
  explanation: proseSchema,
  require: v.optional(v.array(constructRuleSchema), []),
  forbid: v.optional(v.array(constructRuleSchema), []),
  noWarnings: flagSchema,
  printOnly: flagSchema,
  cases: v.pipe(v.array(caseSchema), v.nonEmpty()),
};

const questionEntries = { slug: slugSchema, prompt: proseSchema, explanation: proseSchema };
const exerciseEntries = { ...questionEntries, title: titleSchema, hint: proseSchema };
const quizEntries = { ...questionEntries, lesson: slugSchema };

export const exerciseSchema = v.variant('format', [
  v.strictObject({ ...exerciseEntries, ...choiceEntries }),
  v.strictObject({ ...exerciseEntries, ...blankEntries }),
  v.strictObject({ ...exerciseEntries, ...codeEntries, format: v.picklist(['fix', 'write']) }),
]);

export const quizQuestionSchema = v.variant('format', [
  v.strictObject({ ...quizEntries, ...choiceEntries }),
  v.strictObject({ ...quizEntries, ...blankEntries }),
]);

export const challengeSchema = v.strictObject({
  ...codeEntries,
  title: titleSchema,
  hints: v.pipe(v.array(proseSchema), v.nonEmpty()),
});

type KeysOf<Entries extends v.ObjectEntries> = v.InferOutput<v.ObjectSchema<Entries, undefined>>;

export type ChoiceKeys = KeysOf<typeof choiceEntries>;
export type BlankKeys = KeysOf<typeof blankEntries>;
export type CodeKeys = KeysOf<typeof codeEntries>;
