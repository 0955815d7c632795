import { CODE_LIFETIME_MINUTES } from '../../core/api/limits';
import { loadTemplate } from '../templates';
import type { Mail } from './mailer';

const WORDING_BY_PURPOSE = {
  signIn: {
    subject: 'Your Trunkline sign-in code',
    heading: 'Your sign-in code',
    instruction: 'Enter this code in the Trunkline app to sign in.',
    footer: 'Didn’t ask for it? You can ignore this email. Nobody can sign in without the code.',
  },
  deleteAccount: {
    subject: 'Your code to delete your Trunkline account',
    heading: 'Delete your account',
    instruction: 'Enter this code on the web page to delete your Trunkline account for good.',
    footer: 'Didn’t ask for it? You can ignore this email. Nothing is deleted without the code.',
  },
};
export type CodePurpose = keyof typeof WORDING_BY_PURPOSE;

const VALIDITY_NOTE = `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes. Please don’t share it with anyone.`;

const renderHtml = loadTemplate<Record<string, string>>(__dirname, 'codeMail.html');

export function composeCodeMail(to: string, code: string, purpose: CodePurpose): Mail {
  const wording = WORDING_BY_PURPOSE[purpose];
  return {
    to,
    subject: wording.subject,
    text: [wording.instruction, code, VALIDITY_NOTE, wording.footer, 'Trunkline\n'].join('\n\n'),
    html: renderHtml({ ...wording, code, validityNote: VALIDITY_NOTE }),
  };
}
