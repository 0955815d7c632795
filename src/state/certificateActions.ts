import { course } from '../services/course';
import { useLearnerStore } from './learnerStore';
import { saveCertificate } from './profileActions';
import { callAfterSync } from './sync/runSync';

/**
 * The first issue needs the server, which assigns the serial and the date; it rejects with a
 * BackendError. A reissue changes only the name, so it takes effect at once, also offline.
 */
export async function issueCertificate(printedName: string): Promise<void> {
  const serverReply = callAfterSync((backend, token) =>
    backend.issueCertificate(token, { printedName, contentVersion: course.contentVersion }),
  );
  const { certificate } = useLearnerStore.getState();
  if (!certificate) {
    saveCertificate(await serverReply);
    return;
  }
  saveCertificate({ ...certificate, printedName });
  // The server's copy of the name is only the initial value on another device.
  serverReply.catch(() => undefined);
}
