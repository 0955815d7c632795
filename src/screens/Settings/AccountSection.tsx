import { useState } from 'react';
import { ACCOUNTS_UNAVAILABLE, describeSyncStatus } from '../../components/account/accountMessages';
import { SignOutDialog } from '../../components/account/SignOutDialog';
import { Button } from '../../components/ui/Button';
import { ListGroup, ListRow } from '../../components/ui/ListGroup';
import { useAppNavigation } from '../../navigation/routes';
import { useSessionStatus } from '../../state/account/session';
import { useLearnerStore } from '../../state/learnerStore';
import { syncNow } from '../../state/sync/syncScheduler';
import { useSyncStatus } from '../../state/sync/useSyncStatus';

function SyncRow() {
  const { icon, text } = describeSyncStatus(useSyncStatus());
  return (
    <ListRow label="Sync" detail={text} icon={icon}>
      <Button label="Sync now" tone="plain" size="small" className="-mr-3" onPress={syncNow} />
    </ListRow>
  );
}

export function AccountSection() {
  const navigation = useAppNavigation();
  const status = useSessionStatus();
  const email = useLearnerStore(state => state.account?.email);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const openSignIn = () => navigation.navigate('SignIn');

  return (
    <>
      <ListGroup caption="Account">
        {status === 'unavailable' && (
          <ListRow
            label={ACCOUNTS_UNAVAILABLE.title}
            detail={ACCOUNTS_UNAVAILABLE.message}
            icon="cloudSlash"
          />
        )}
        {status === 'guest' && (
          <ListRow
            label="Sign in"
            detail="Sync your progress and earn the certificate"
            icon="signIn"
            onPress={openSignIn}
          />
        )}
        {status === 'expired' && (
          <ListRow
            label="Sign in again"
            detail={`Sync is paused for ${email}. Your work is safe on this phone.`}
            icon="cloudSlash"
            onPress={openSignIn}
          />
        )}
        {status === 'active' && <ListRow label="Signed in" detail={email} icon="user" />}
        {status === 'active' && <SyncRow />}
        {(status === 'active' || status === 'expired') && (
          <ListRow label="Sign out" icon="signOut" onPress={() => setIsSignOutOpen(true)} />
        )}
      </ListGroup>
      {isSignOutOpen && <SignOutDialog onClose={() => setIsSignOutOpen(false)} />}
    </>
  );
}
