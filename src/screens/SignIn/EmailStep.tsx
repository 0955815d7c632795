import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as v from 'valibot';
import { emailSchema } from '../../../core/records';
import { getFailureMessage } from '../../components/account/accountMessages';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { Text } from '../../components/ui/Text';
import { TextField, VERBATIM_INPUT_PROPS } from '../../components/ui/TextField';
import { isOwnedByAnotherAddress } from '../../state/account/accountActions';
import { useLearnerStore } from '../../state/learnerStore';
import { SignInLayout } from './SignInLayout';
import { useSendCode, type SentCode } from './useSendCode';

const formSchema = v.object({ email: emailSchema });

const GUEST_TEXTS = {
  title: 'Keep your progress',
  message: 'Sign in or create an account to sync between devices and earn your certificate.',
};
const EXPIRED_TEXTS = {
  title: 'Please sign in again',
  message: 'You have been signed out. Your work is safe on this phone, and you can keep studying.',
};

interface EmailStepProps {
  initialEmail: string;
  onSent: (sentCode: SentCode) => void;
}

export function EmailStep({ initialEmail, onSent }: EmailStepProps) {
  const ownerEmail = useLearnerStore(state => state.account?.email);
  const [emailToConfirm, setEmailToConfirm] = useState<string | null>(null);
  const sendMutation = useSendCode(onSent);
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { email: initialEmail },
  });

  const submitForm = handleSubmit(({ email }) => {
    if (sendMutation.isPending) return;
    if (isOwnedByAnotherAddress(email)) setEmailToConfirm(email);
    else sendMutation.mutate(email);
  });

  function confirmEmail(email: string) {
    setEmailToConfirm(null);
    sendMutation.mutate(email);
  }

  return (
    <SignInLayout
      {...(ownerEmail ? EXPIRED_TEXTS : GUEST_TEXTS)}
      footer={
        <Button
          label="Send code"
          loading={sendMutation.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            {...VERBATIM_INPUT_PROPS}
            ref={field.ref}
            label="Email address"
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
            enterKeyHint="send"
            value={field.value}
            onChangeText={text => {
              field.onChange(text);
              if (sendMutation.isError) sendMutation.reset();
            }}
            onSubmitEditing={() => void submitForm()}
            error={
              fieldState.error?.message ??
              (sendMutation.error ? getFailureMessage(sendMutation.error) : undefined)
            }
          />
        )}
      />
      <Text variant="caption" color="muted">
        No password needed. We email you a code, and use your address for nothing else.
      </Text>
      {emailToConfirm !== null && (
        <Dialog
          title="Switch account?"
          message={`The work on this phone belongs to ${ownerEmail}. Signing in as ${emailToConfirm} erases it here, including drafts and anything that has not synced.`}
          actions={[
            {
              label: 'Erase and switch',
              tone: 'danger',
              onPress: () => confirmEmail(emailToConfirm),
            },
          ]}
          onClose={() => setEmailToConfirm(null)}
        />
      )}
    </SignInLayout>
  );
}
