import { randomBytes } from 'node:crypto';

const AUTH_SECRET = randomBytes(32).toString('base64');

/** Server settings for development and tests, where every client has the same IP address. */
export function createDevEnvironment(databaseUrl: string, smtpUrl: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Trunkline <hello@trunkline.test>',
    AUTH_SECRET,
    CODES_PER_IP_PER_HOUR: '1000000',
    REQUESTS_PER_IP_PER_MINUTE: '1000000',
    LOG_LEVEL: 'warn',
  };
}
