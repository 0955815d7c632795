import { saveLocalFields, useLearnerStore } from './learnerStore';
import { saveCertificate } from './profileActions';
import { requestCertificate } from './sync/certificateSync';
import { runSync } from './sync/runSync';

/**
 * The first issue needs the server, which assigns the serial and the date; it rejects with a
 * BackendError. A reissue changes only the name, so it takes effect at once and is synced later.
 */
export async function issueCertificate(printedName: string): Promise<void> {
  const { certificate } = useLearnerStore.getState();
  if (certificate) {
    saveLocalFields({
      certificate: { ...certificate, printedName },
      hasUnsentCertificateName: true,
    });
    return;
  }
  // The server checks completion from synced progress.
  await runSync();
  saveCertificate(await requestCertificate(printedName));
}
