import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';
import { MailError, type Mailer } from './mailer';

/** Short enough that the learner hears of an outage before the app's own request times out. */
const SMTP_TIMEOUT_MS = 8000;

/** RFC 5321: syntax error, mailbox unavailable, user not local, mailbox name not allowed. */
const BAD_MAILBOX_REPLY_CODES = [501, 550, 551, 553];

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** Drops nodemailer's message, which quotes the server's reply and often the recipient in it. */
function convertError({ code, command, responseCode }: SmtpFailure): MailError {
  return new MailError(
    `SMTP delivery failed: ${JSON.stringify({ code, command, responseCode })}`,
    command === 'RCPT TO' && BAD_MAILBOX_REPLY_CODES.includes(responseCode ?? 0),
  );
}

export function createSmtpMailer(settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, ...content }) {
      await transport
        .sendMail({
          ...content,
          from: settings.MAIL_FROM,
          to: { name: '', address: to },
          headers: { 'Auto-Submitted': 'auto-generated' },
        })
        .catch((failure: SmtpFailure) => {
          throw convertError(failure);
        });
    },
  };
}
