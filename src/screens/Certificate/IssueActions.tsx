import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useAppNavigation } from '../../navigation/routes';
import { useSessionStatus } from '../../state/account/session';
import type { NameForm } from './useNameForm';

export function IssueActions({ form, isReissue }: { form: NameForm; isReissue: boolean }) {
  const navigation = useAppNavigation();
  const isSessionExpired = useSessionStatus() === 'expired';

  if (isSessionExpired && !isReissue) {
    return (
      <>
        <Notice tone="warning" message="You have been signed out. Sign in to get your serial." />
        <Button label="Sign in again" onPress={() => navigation.navigate('SignIn')} />
      </>
    );
  }
  return (
    <>
      {form.submitError ? <Notice tone="error" message={form.submitError} /> : null}
      <View className="flex-row gap-2.5">
        {isReissue && <Button label="Cancel" tone="secondary" onPress={form.discardEdit} />}
        <Button
          label={isReissue ? 'Issue again' : 'Generate certificate'}
          icon="sealCheck"
          className="flex-1"
          loading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </View>
    </>
  );
}
