export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted `mail`. Rejects with a MailError. */
  sendMail(mail: Mail): Promise<void>;
}

/** Safe to log: `message` never contains the recipient or the content. */
export class MailError extends Error {
  /** True if the mail server permanently refused the recipient's address. */
  readonly isRecipientRejected: boolean;

  constructor(message: string, isRecipientRejected: boolean) {
    super(message);
    this.name = 'MailError';
    this.isRecipientRejected = isRecipientRejected;
  }
}
