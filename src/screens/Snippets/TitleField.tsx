import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect } from 'react';
import { Controller, useForm, type Control } from 'react-hook-form';
import * as v from 'valibot';
import { snippetTitleSchema } from '../../../core/records';
import { TextField } from '../../components/ui/TextField';

const titleFormSchema = v.object({ title: snippetTitleSchema });

/** On Android, `autoFocus` fires before a Modal's window can take focus, and no keyboard opens. */
const FOCUS_DELAY_MS = 300;

export function useTitleForm(defaultTitle: string) {
  const form = useForm({
    resolver: valibotResolver(titleFormSchema),
    defaultValues: { title: defaultTitle },
  });
  const { setFocus } = form;
  useEffect(() => {
    const timer = setTimeout(() => setFocus('title'), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [setFocus]);
  return form;
}

/** Has no `maxLength`, which would silently truncate a pasted title. */
export function TitleField({
  control,
  onSubmit,
}: {
  control: Control<{ title: string }>;
  onSubmit: () => void;
}) {
  return (
    <Controller
      control={control}
      name="title"
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label="Title"
          selectTextOnFocus
          returnKeyType="done"
          submitBehavior="submit"
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          onSubmitEditing={() => onSubmit()}
        />
      )}
    />
  );
}
