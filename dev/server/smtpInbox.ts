import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { SIGN_IN_CODE_LENGTH } from '../../core/records';
import type { Mail } from '../../server/mail/mailer';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface SmtpInbox {
  url: string;
  /** Newest first. */
  mails: (Mail & { code: string })[];
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It keeps every mail in memory and relays none. */
export async function startSmtpInbox(options: SMTPServerOptions = {}): Promise<SmtpInbox> {
  const mails: SmtpInbox['mails'] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const code = CODE_PATTERN.exec(text)?.[0] ?? '';
        for (const { address } of envelope.rcptTo) {
          mails.unshift({ to: address, subject, text, html: html || '', code });
        }
        done();
      }, done);
    },
    ...options,
  });
  smtpServer.on('error', error => console.warn(`SMTP inbox: ${error.message}`));

  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
