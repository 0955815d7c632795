import { formatCount } from '../../../core/format';
import { ACCOUNTS_UNAVAILABLE } from '../../components/account/accountMessages';
import { getUnitIcon } from '../../components/course/courseIcons';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { ListGroup, ListRow } from '../../components/ui/ListGroup';
import { useOpenItem } from '../../hooks/useOpenItem';
import { useAppNavigation } from '../../navigation/routes';
import { useSessionStatus } from '../../state/account/session';
import { useContinueItem, useUnitSummaries } from '../../state/progressHooks';
import { CertificateLayout } from './CertificateLayout';
import { SamplePreview } from './SamplePreview';

export function LockedCertificate() {
  const navigation = useAppNavigation();
  const openItem = useOpenItem();
  const continueItem = useContinueItem();
  const sessionStatus = useSessionStatus();
  const remainingUnits = useUnitSummaries().filter(summary => summary.status !== 'done');
  const isCourseDone = remainingUnits.length === 0;
  const canSignIn = sessionStatus === 'guest' || sessionStatus === 'expired';
  const openSignIn = () => navigation.navigate('SignIn');

  return (
    <CertificateLayout
      badge={<Badge text="Locked" tone="neutral" icon="lockSimple" />}
      preview={<SamplePreview />}
      title={
        isCourseDone ? 'One step to go' : `${formatCount(remainingUnits.length, 'unit')} to go`
      }
      message={
        isCourseDone
          ? 'You finished the course. Your certificate needs an account, which keeps its serial safe.'
          : 'Finish the course and this is yours: a PDF with your name and its own serial, ready to share.'
      }
      footer={
        continueItem ? (
          <Button label="Continue learning" onPress={() => openItem(continueItem.id)} />
        ) : (
          canSignIn && <Button label="Sign in to claim it" onPress={openSignIn} />
        )
      }
    >
      <ListGroup caption="What is left">
        {remainingUnits.map(({ unit, doneCount, itemCount }) => (
          <ListRow
            key={unit.id}
            icon={getUnitIcon(unit.id)}
            label={unit.title}
            value={`${doneCount} of ${itemCount}`}
            onPress={() => navigation.navigate('Unit', { unitId: unit.id })}
          />
        ))}
        {canSignIn && (
          <ListRow
            icon="signIn"
            label="Sign in"
            detail="All it takes is your email address"
            onPress={openSignIn}
          />
        )}
        {sessionStatus === 'unavailable' && (
          <ListRow
            icon="cloudSlash"
            label={ACCOUNTS_UNAVAILABLE.title}
            detail={ACCOUNTS_UNAVAILABLE.message}
          />
        )}
      </ListGroup>
    </CertificateLayout>
  );
}
