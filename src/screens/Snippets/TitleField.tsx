import { valibotResolver } from '@hookform/resolvers/valibot';
import { Controller, useForm, type Control } from 'react-hook-form';
import * as v from 'valibot';
import { snippetTitleSchema } from '../../../core/records';
import { TextField } from '../../components/ui/TextField';

const titleFormSchema = v.object({ title: snippetTitleSchema });

export function useTitleForm(defaultTitle: string) {
  return useForm({
    resolver: valibotResolver(titleFormSchema),
    defaultValues: { title: defaultTitle },
  });
}

/** Has no `maxLength`, which would cut a pasted title without a word. */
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
          autoFocus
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
