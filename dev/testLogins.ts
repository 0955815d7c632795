import type { SignInRequest } from '../core/api/auth';
import { takePushBatch } from '../core/sync/pushBatch';
import { course } from '../src/services/course';
import { signIn, signOut } from '../src/state/account/accountActions';
import { createSampleRecords } from './sampleRecords';
import { devBackend, useLastMail } from './standIns/backend';

export const TEST_LOGINS = [
  { name: 'New', doneFraction: 0 },
  { name: 'Halfway', doneFraction: 0.5 },
  { name: 'Graduate', doneFraction: 1 },
] as const;

export type TestLogin = (typeof TEST_LOGINS)[number];

async function createSignInRequest(email: string): Promise<SignInRequest> {
  const { challengeId } = await devBackend.requestCode(email);
  const { mail } = useLastMail.getState();
  if (!mail) throw new Error(`No code was mailed to ${email}.`);
  return { challengeId, code: mail.code, create: true };
}

/** Creates an account through the ordinary API, erases this phone's data and signs in to it. */
export async function signInWithTestLogin({ name, doneFraction }: TestLogin): Promise<void> {
  // A new address each time, because one address gets only a few mails an hour.
  const email = `${name.toLowerCase()}-${crypto.randomUUID().slice(0, 6)}@example.test`;
  const { token } = await devBackend.signIn(await createSignInRequest(email));

  const doneCount = Math.round(course.items.length * doneFraction);
  let records = createSampleRecords(course.items.slice(0, doneCount));
  while (records.length > 0) {
    const batch = takePushBatch(records);
    await devBackend.push(token, batch);
    records = records.slice(batch.length);
  }
  await devBackend.signOut(token);

  await signOut();
  await signIn(await createSignInRequest(email));
}
