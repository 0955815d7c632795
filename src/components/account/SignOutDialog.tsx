import { useMutation, useQuery } from '@tanstack/react-query';
import { findUnsyncedWork, signOut } from '../../state/account/accountActions';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { getFailureMessage, listLosses } from './accountMessages';

export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const { data: losses } = useQuery({
    queryKey: ['unsyncedWork'],
    queryFn: findUnsyncedWork,
    select: listLosses,
    gcTime: 0,
  });
  const signOutMutation = useMutation({ mutationFn: signOut });
  const hasLosses = losses !== undefined && losses.length > 0;

  return (
    <Dialog
      title="Sign out?"
      message="Your progress and snippets are removed from this phone. Whatever has synced comes back when you sign in again."
      actions={[
        {
          label: losses ? 'Sign out' : 'Syncing first…',
          tone: hasLosses ? 'danger' : 'primary',
          loading: !losses || signOutMutation.isPending,
          onPress: signOutMutation.mutate,
        },
      ]}
      onClose={onClose}
    >
      {hasLosses && <Notice tone="warning" title="You would lose" message={losses.join('\n')} />}
      {signOutMutation.error && (
        <Notice tone="error" message={getFailureMessage(signOutMutation.error)} />
      )}
    </Dialog>
  );
}
