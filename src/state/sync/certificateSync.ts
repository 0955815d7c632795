import type { Certificate } from '../../../core/records';
import { BackendError } from '../../services/backend/backendError';
import { course } from '../../services/course';
import { callWithToken, isUnauthorized } from '../account/session';
import { useLearnerStore } from '../learnerStore';
import { saveCertificate } from '../profileActions';

export function requestCertificate(printedName: string): Promise<Certificate> {
  return callWithToken((backend, token) =>
    backend.issueCertificate(token, { printedName, contentVersion: course.contentVersion }),
  );
}

function isRefusal(error: unknown): boolean {
  return error instanceof BackendError && !error.isTransient && !isUnauthorized(error);
}

/** Sends the name of a reissue, if one is unsent. A refused name leaves the queue. */
export async function pushCertificateName(): Promise<void> {
  const { certificate, hasUnsentCertificateName } = useLearnerStore.getState();
  if (!certificate || !hasUnsentCertificateName) return;

  const issued = await requestCertificate(certificate.printedName).catch((error: unknown) => {
    if (isRefusal(error)) return certificate;
    throw error;
  });
  // A different object means another reissue during the request, which stays unsent.
  if (useLearnerStore.getState().certificate === certificate) saveCertificate(issued);
}
