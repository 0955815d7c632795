import { useMutation } from '@tanstack/react-query';
import { useAppNavigation } from '../../navigation/routes';
import { deleteAccount, signOut } from '../../state/account/accountActions';
import { isUnauthorized, useSessionStatus } from '../../state/account/session';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { showToast } from '../ui/Toast';
import { getFailureMessage } from './accountMessages';

const LOCAL_TEXTS = {
  title: 'Delete your data?',
  message: 'This deletes your progress, snippets and drafts from this phone. It cannot be undone.',
  actionLabel: 'Delete everything',
  confirmation: 'Your data has been deleted.',
};

const TEXTS_BY_STATUS = {
  unavailable: LOCAL_TEXTS,
  guest: LOCAL_TEXTS,
  active: {
    ...LOCAL_TEXTS,
    message:
      'This deletes your account, progress, snippets, drafts and certificate, from this phone and from our server. It cannot be undone.',
    confirmation: 'Your account and data have been deleted.',
  },
  expired: {
    title: 'Sign in to delete your account',
    message:
      'You have been signed out, and your account may be gone already. Sign in again to make sure, or erase just this phone.',
    actionLabel: 'Erase just this phone',
    confirmation: 'Your data has been erased from this phone.',
  },
};

export function DeleteDataDialog({ onClose }: { onClose: () => void }) {
  const navigation = useAppNavigation();
  const status = useSessionStatus();
  const texts = TEXTS_BY_STATUS[status];
  const deletion = useMutation({
    async mutationFn() {
      await (status === 'active' ? deleteAccount() : signOut());
      showToast(texts.confirmation);
    },
  });

  function openSignIn() {
    onClose();
    navigation.navigate('SignIn');
  }

  // A request that has been sent cannot be cancelled, so the dialog stays to show its outcome.
  function closeUnlessPending() {
    if (!deletion.isPending) onClose();
  }

  return (
    <Dialog
      title={texts.title}
      message={texts.message}
      actions={[
        ...(status === 'expired' ? [{ label: 'Sign in again', onPress: openSignIn }] : []),
        {
          label: texts.actionLabel,
          tone: 'danger',
          loading: deletion.isPending,
          onPress: deletion.mutate,
        },
      ]}
      onClose={closeUnlessPending}
    >
      <Text variant="caption" color="muted">
        A Premium purchase stays with your store account and can be restored.
      </Text>
      {deletion.error && !isUnauthorized(deletion.error) && (
        <Notice
          tone="error"
          title="Your data is still here"
          message={getFailureMessage(deletion.error)}
        />
      )}
    </Dialog>
  );
}
