import { valibotResolver } from '@hookform/resolvers/valibot';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as v from 'valibot';
import { printedNameSchema } from '../../../core/records';
import { BackendError } from '../../services/backend/backendError';
import {
  UnprintableNameError,
  type CertificateBuilder,
} from '../../services/certificate/certificateBuilder';
import { useDevice } from '../../services/device';
import { isUnauthorized } from '../../state/account/session';
import { issueCertificate } from '../../state/certificateActions';

export const BUILD_FAILURE_MESSAGE = 'We could not make the PDF. Please try again.';

const nameFormSchema = v.object({ name: printedNameSchema });

export type NameForm = ReturnType<typeof useNameForm>;

/** `issuedName` is the name on the current certificate, or '' before the first issue. */
export function useNameForm(issuedName: string, builder: CertificateBuilder) {
  const { haptics } = useDevice();
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: valibotResolver(nameFormSchema),
    // A certificate may arrive by sync while the form is open. Typed text is kept then.
    values: { name: issuedName },
    resetOptions: { keepDirtyValues: true },
  });
  const { field, fieldState } = useController({ control, name: 'name' });

  async function submitName({ name }: { name: string }): Promise<void> {
    try {
      // Typesetting comes first, so that a name that cannot be printed is never issued.
      await builder.typesetName(name);
      await issueCertificate(name);
      reset({ name }, { keepDirtyValues: false });
      Keyboard.dismiss();
      haptics.play('success');
    } catch (error) {
      // After a 401 the screen offers sign-in, and no error should outlast that.
      if (isUnauthorized(error)) return;
      if (error instanceof UnprintableNameError) {
        setError('name', { message: error.message }, { shouldFocus: true });
      } else {
        const message = error instanceof BackendError ? error.message : BUILD_FAILURE_MESSAGE;
        setError('root', { message });
      }
    }
  }

  return {
    inputProps: {
      ref: field.ref,
      value: field.value,
      error: fieldState.error?.message,
      onChangeText: field.onChange,
      onBlur: field.onBlur,
    },
    isEdited: field.value !== issuedName,
    isSubmitting: formState.isSubmitting,
    submitError: formState.errors.root?.message,
    submitForm: () => {
      if (!formState.isSubmitting) void handleSubmit(submitName)();
    },
    discardEdit: () => {
      reset({ name: issuedName }, { keepDirtyValues: false });
      Keyboard.dismiss();
    },
  };
}
