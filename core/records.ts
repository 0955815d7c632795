import * as v from 'valibot';
import { formatNumber } from './format';

export const MAX_TITLE_LENGTH = 60;
const MAX_SNIPPET_CODE_LENGTH = 20_000;
const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 80;
const MAX_EMAIL_LENGTH = 254;
export const SIGN_IN_CODE_LENGTH = 8;
export const MIN_FONT_SIZE = 10;
export const MAX_FONT_SIZE = 24;
/** About 55 years of daily study. */
export const MAX_STUDY_DATE_COUNT = 20_000;
/** The number of most recent branches that a snippet's `versions` keeps. */
export const MAX_BRANCH_COUNT = 100;

/** Counts code points, so that an emoji is one character and not two. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Composes accents, turns each run of spaces and control characters into one space, and trims. */
function normalizeLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();
}

/** Normalising a run of combining marks takes quadratic time, so longer input is refused first. */
const MAX_RAW_LINE_LENGTH = 1000;

function createLineSchema(maxLength: number, tooLongMessage: string) {
  return v.pipe(
    v.string(),
    v.maxLength(MAX_RAW_LINE_LENGTH, tooLongMessage),
    v.transform(normalizeLine),
    v.check(line => countCharacters(line) <= maxLength, tooLongMessage),
  );
}

export const snippetTitleSchema = v.pipe(
  createLineSchema(MAX_TITLE_LENGTH, `A title can have up to ${MAX_TITLE_LENGTH} characters.`),
  v.nonEmpty('Give your snippet a title.'),
);

export const snippetCodeSchema = v.pipe(
  v.string(),
  v.check(
    code =>
      code.length <= MAX_SNIPPET_CODE_LENGTH || countCharacters(code) <= MAX_SNIPPET_CODE_LENGTH,
    `A snippet can hold up to ${formatNumber(MAX_SNIPPET_CODE_LENGTH)} characters.`,
  ),
);

export const printedNameSchema = v.pipe(
  createLineSchema(MAX_NAME_LENGTH, `A name can have up to ${MAX_NAME_LENGTH} characters.`),
  v.check(
    name => countCharacters(name) >= MIN_NAME_LENGTH,
    `Enter a name with at least ${MIN_NAME_LENGTH} characters.`,
  ),
);

const EMAIL_FORMAT_MESSAGE = 'Enter an email address like name@example.com.';

export const emailSchema = v.pipe(
  v.string('Enter your email address.'),
  // Contact apps wrap a copied address in invisible direction marks.
  v.transform(text => text.normalize('NFKC').replace(/\p{Cf}/gu, '')),
  v.transform(text => text.replace(/’/g, "'")),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty('Enter your email address.'),
  v.maxLength(MAX_EMAIL_LENGTH, 'That email address is too long.'),
  v.regex(/^[\s!-~]*$/, 'Use an email address without accents or non-Latin letters.'),
  v.rfcEmail(EMAIL_FORMAT_MESSAGE),
  v.check(email => email.includes('.', email.indexOf('@')), EMAIL_FORMAT_MESSAGE),
);

const CODE_FORMAT_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`;

export const signInCodeSchema = v.pipe(
  v.string(CODE_FORMAT_MESSAGE),
  v.transform(text => text.normalize('NFKC').replace(/[\s\p{Cf}-]/gu, '')),
  v.regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), CODE_FORMAT_MESSAGE),
);

export function createIntegerSchema(min: number, max: number) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export const uuidSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());

/** Exactly the output of `Date.toISOString()`, so timestamps compare correctly as strings. */
export const timestampSchema = v.pipe(
  v.string(),
  v.check(
    text => text.length === 24 && new Date(text).toJSON() === text,
    'Expected a UTC timestamp such as 2027-01-31T09:30:00.000Z.',
  ),
);

/** One record per course item, identified by `itemId`. */
export const progressSchema = v.object({
  itemId: v.pipe(v.string(), v.regex(/^[a-z0-9][\w./:-]{0,159}$/i)),
  status: v.picklist(['not_started', 'in_progress', 'done']),
  bestScore: createIntegerSchema(0, 100),
  attempts: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
  xpAwarded: v.boolean(),
  completedAt: v.nullable(timestampSchema),
  updatedAt: timestampSchema,
});
export type Progress = v.InferOutput<typeof progressSchema>;

/** XP, level and streak are derived from records, and the store alone decides on premium. */
export const profileSchema = v.object({
  /** Local calendar dates (`2027-01-31`), ascending. */
  studyDates: v.pipe(v.array(v.pipe(v.string(), v.isoDate())), v.maxLength(MAX_STUDY_DATE_COUNT)),
  /** A high-water mark, so that a content update never locks a unit that was open. */
  openUnitCount: createIntegerSchema(1, 100),
  fontSize: createIntegerSchema(MIN_FONT_SIZE, MAX_FONT_SIZE),
  /** Local time of day (`19:30`). */
  reminderTime: v.nullable(v.pipe(v.string(), v.isoTime())),
  /**
   * When `fontSize` or `reminderTime` last changed. The other fields must not advance it, or
   * studying on one device would revert a setting changed on another.
   */
  updatedAt: timestampSchema,
});
export type Profile = v.InferOutput<typeof profileSchema>;

/** Stamped with the epoch, so that a new device never overrides an account's settings. */
export const DEFAULT_PROFILE: Profile = {
  studyDates: [],
  openUnitCount: 1,
  fontSize: 13,
  reminderTime: null,
  updatedAt: new Date(0).toISOString(),
};

const branchIdSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,36}\.[\w-]{1,12}$/));

/**
 * A version vector: for each branch, the time (epoch ms) of its last edit that this record was
 * made from or merged with. A branch is one writer's run of consecutive edits.
 * Only core/sync/ reads or writes it.
 */
const versionsSchema = v.pipe(
  v.record(branchIdSchema, v.pipe(v.number(), v.safeInteger())),
  v.maxEntries(MAX_BRANCH_COUNT),
);
export type Versions = v.InferOutput<typeof versionsSchema>;

/** Create, edit and delete snippets only through core/sync/snippetEdits.ts. */
export const snippetSchema = v.object({
  id: uuidSchema,
  isDeleted: v.literal(false),
  title: snippetTitleSchema,
  code: snippetCodeSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** The branch that wrote this text. */
  branchId: branchIdSchema,
  versions: versionsSchema,
});
export type Snippet = v.InferOutput<typeof snippetSchema>;

export const snippetTombstoneSchema = v.object({
  id: uuidSchema,
  isDeleted: v.literal(true),
  updatedAt: timestampSchema,
  versions: versionsSchema,
});
export type SnippetTombstone = v.InferOutput<typeof snippetTombstoneSchema>;

export const snippetRecordSchema = v.variant('isDeleted', [snippetSchema, snippetTombstoneSchema]);
export type SnippetRecord = Snippet | SnippetTombstone;

export const contentVersionSchema = createIntegerSchema(1, 1_000_000_000);

export const certificateSchema = v.object({
  id: uuidSchema,
  serial: v.pipe(v.string(), v.nonEmpty()),
  printedName: printedNameSchema,
  issuedAt: timestampSchema,
  contentVersion: contentVersionSchema,
});
export type Certificate = v.InferOutput<typeof certificateSchema>;

export const accountSchema = v.object({ id: uuidSchema, email: emailSchema });
export type Account = v.InferOutput<typeof accountSchema>;
