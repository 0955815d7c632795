import path from 'node:path';
import * as v from 'valibot';

const MIN_SECRET_LENGTH = 32;

function createUrlSchema(protocolPattern: RegExp, example: string) {
  const message = `must be a URL such as ${example}`;
  return v.pipe(v.string(), v.regex(protocolPattern, message));
}

function createIntegerSchema(min: number, max: number, defaultValue: number) {
  const message = `must be an integer from ${min} to ${max}`;
  return v.optional(
    v.pipe(
      v.string(),
      v.digits(message),
      v.transform(Number),
      v.minValue(min, message),
      v.maxValue(max, message),
    ),
    String(defaultValue),
  );
}

const LOG_LEVELS = ['silent', 'error', 'warn', 'info'];

const settingsSchema = v.object(
  {
    DATABASE_URL: createUrlSchema(/^postgres(ql)?:\/\//, 'postgres://user:password@host/database'),
    SMTP_URL: createUrlSchema(/^smtps?:\/\/./, 'smtps://user:password@host'),
    MAIL_FROM: v.pipe(
      v.string(),
      v.regex(/^.+@.+$/, 'must be a sender such as "Trunkline <hello@example.com>"'),
    ),
    AUTH_SECRET: v.pipe(
      v.string(),
      v.minLength(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
    ),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: createIntegerSchema(0, 65_535, 3000),
    TRUST_PROXY: v.optional(
      v.pipe(
        v.string(),
        v.check(
          proxies => !/^(true|false|\d+)$/i.test(proxies),
          'must list the IP addresses or CIDR ranges of the proxies',
        ),
      ),
    ),
    ADS_FILE: v.optional(v.string(), path.join(__dirname, 'ads/ads.json')),
    CODES_PER_IP_PER_HOUR: createIntegerSchema(1, 1_000_000_000, 60),
    REQUESTS_PER_IP_PER_MINUTE: createIntegerSchema(1, 1_000_000_000, 1200),
    LOG_LEVEL: v.optional(
      v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`),
      'info',
    ),
  },
  'is not set',
);
export type Settings = v.InferOutput<typeof settingsSchema>;

/** Throws one error that names every missing or invalid setting, and never quotes a value. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const nonEmptyEntries = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()] as const)
    .filter(([, value]) => value);
  const result = v.safeParse(settingsSchema, Object.fromEntries(nonEmptyEntries), {
    abortPipeEarly: true,
  });
  if (result.success) return result.output;

  const lines = result.issues.map(issue => `  ${v.getDotPath(issue)} ${issue.message}`);
  throw new Error(['Invalid settings (see docs/server.md):', ...lines].join('\n'));
}
