import { useSessionStatus } from '../../state/account/session';
import { useLearnerStore } from '../../state/learnerStore';
import { useIsCourseDone } from '../../state/progressHooks';
import { EarnedCertificate } from './EarnedCertificate';
import { LockedCertificate } from './LockedCertificate';

export function CertificateScreen() {
  // An issued certificate stays valid when the course grows or the session expires.
  const isIssued = useLearnerStore(state => state.certificate !== null);
  const isCourseDone = useIsCourseDone();
  const sessionStatus = useSessionStatus();
  const hasAccount = sessionStatus === 'active' || sessionStatus === 'expired';
  return isIssued || (isCourseDone && hasAccount) ? <EarnedCertificate /> : <LockedCertificate />;
}
