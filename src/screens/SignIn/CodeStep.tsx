import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as v from 'valibot';
import { CODE_LIFETIME_MINUTES } from '../../../core/api/limits';
import { SIGN_IN_CODE_LENGTH, signInCodeSchema } from '../../../core/records';
import { getFailureMessage } from '../../components/account/accountMessages';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { TextField } from '../../components/ui/TextField';
import { showToast } from '../../components/ui/Toast';
import { BackendError, type BackendErrorCode } from '../../services/backend/backendError';
import { signIn } from '../../state/account/accountActions';
import { ResendButton } from './ResendButton';
import { SignInLayout } from './SignInLayout';
import type { SentCode } from './useSendCode';

const formSchema = v.object({ code: signInCodeSchema });

function hasErrorCode(error: Error | null, ...codes: BackendErrorCode[]): boolean {
  return error instanceof BackendError && codes.includes(error.code);
}

interface CodeStepProps {
  sentCode: SentCode;
  onResent: (sentCode: SentCode) => void;
  onBack: () => void;
  onSignedIn: () => void;
}

export function CodeStep({ sentCode, onResent, onBack, onSignedIn }: CodeStepProps) {
  const { email, challengeId } = sentCode;
  const [isAccountMissing, setIsAccountMissing] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { code: '' },
  });
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: signIn,
    onSuccess: () => showToast(`Signed in as ${email}`),
    onError(signInError) {
      if (!hasErrorCode(signInError, 'no_account')) return;
      Keyboard.dismiss();
      setIsAccountMissing(true);
    },
  });

  const submitForm = handleSubmit(({ code }) => {
    if (!isPending)
      mutate({ challengeId, code, create: isAccountMissing }, { onSuccess: onSignedIn });
  });
  const failureMessage =
    error && !hasErrorCode(error, 'no_account') ? getFailureMessage(error) : undefined;

  return (
    <SignInLayout
      title="Check your email"
      message={`We sent a code to ${email}. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
      onBack={onBack}
      footer={
        <Button
          label={isAccountMissing ? 'Create account' : 'Sign in'}
          loading={isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <Controller
        control={control}
        name="code"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={`${SIGN_IN_CODE_LENGTH}-digit code`}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            value={field.value}
            onChangeText={text => {
              field.onChange(text);
              if (hasErrorCode(error, 'wrong_code')) reset();
            }}
            onSubmitEditing={() => void submitForm()}
            error={fieldState.error?.message ?? failureMessage}
          />
        )}
      />
      {isAccountMissing && !failureMessage ? (
        <>
          <Notice
            tone="info"
            title="There is no account for this address"
            message="Your code is right. Create an account to carry on."
          />
          <Button label="Use another address" tone="plain" size="small" onPress={onBack} />
        </>
      ) : (
        <ResendButton
          sentCode={sentCode}
          isCodeUnusable={hasErrorCode(error, 'code_expired', 'too_many_attempts')}
          onSent={onResent}
        />
      )}
    </SignInLayout>
  );
}
