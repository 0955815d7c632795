import axios from 'axios';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Backend } from '../../src/services/backend/backend';
import { BackendError } from '../../src/services/backend/backendError';
import { createHttpBackend } from '../../src/services/backend/httpBackend';
import { course } from '../../src/services/course';
import { createMemoryBackend } from './memoryBackend';

interface MailedCode {
  to: string;
  code: string;
}

export const DELAY_SECONDS = 3;
export const hasServer = import.meta.env.VITE_HAS_SERVER === 'true';

/** Persisted, so that the app can be restarted while offline. */
export const useBackendSwitches = create(
  persist(() => ({ isOffline: false, isDelayed: false, isFailing: false, refusesTokens: false }), {
    name: 'trunkline-dev:backend-switches',
  }),
);

const memoryInbox: MailedCode[] = [];

const backend = hasServer
  ? createHttpBackend('/api')
  : createMemoryBackend({
      course,
      storage: localStorage,
      onMail: mail => memoryInbox.unshift(mail),
    });

/** Newest first. */
async function getMailedCodes(): Promise<MailedCode[]> {
  return hasServer ? (await axios.get<MailedCode[]>('/api/dev/mail')).data : memoryInbox;
}

/** The code that this page last asked for. */
export const useLastMail = create<{ mail: MailedCode | null }>(() => ({ mail: null }));

async function applySwitches<Reply>(call: () => Promise<Reply>): Promise<Reply> {
  const { isOffline, isDelayed, isFailing } = useBackendSwitches.getState();
  if (isOffline) throw new BackendError('offline');
  if (isDelayed) await new Promise(resolve => setTimeout(resolve, DELAY_SECONDS * 1000));
  if (isFailing) throw new BackendError('internal_error');
  return call();
}

function applyTokenSwitches<Reply>(call: () => Promise<Reply>): Promise<Reply> {
  return applySwitches(() => {
    if (useBackendSwitches.getState().refusesTokens) throw new BackendError('unauthorized');
    return call();
  });
}

export const devBackend: Backend = {
  async requestCode(email) {
    const challenge = await applySwitches(() => backend.requestCode(email));
    const mails = await getMailedCodes();
    useLastMail.setState({ mail: mails.find(mail => mail.to === email) ?? null });
    return challenge;
  },
  signIn: request => applySwitches(() => backend.signIn(request)),
  signOut: token => applySwitches(() => backend.signOut(token)),
  push: (token, records) => applyTokenSwitches(() => backend.push(token, records)),
  pull: (token, since) => applyTokenSwitches(() => backend.pull(token, since)),
  issueCertificate: (token, request) =>
    applyTokenSwitches(() => backend.issueCertificate(token, request)),
  deleteAccount: token => applyTokenSwitches(() => backend.deleteAccount(token)),
  getAds: () => applySwitches(() => backend.getAds()),
};
