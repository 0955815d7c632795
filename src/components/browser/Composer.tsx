import { valibotResolver } from '@hookform/resolvers/valibot';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import {
  canHaveBody,
  createRequestDraft,
  METHODS,
  requestDraftSchema,
  type Method,
} from '../../../core/browser/composer';
import type { HttpRequest } from '../../../core/runner/types';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

type ComposerForm = ReturnType<typeof useComposerForm>;

/** The sheet's parent holds the form, so that typed text outlasts the sheet. */
export function useComposerForm() {
  return useForm({
    resolver: valibotResolver(requestDraftSchema),
    defaultValues: createRequestDraft({ method: 'GET', path: '/' }),
  });
}

function MethodPicker({ value, onChange }: { value: Method; onChange: (method: Method) => void }) {
  return (
    <View role="radiogroup" aria-label="Method" className="flex-row flex-wrap gap-1.5">
      {METHODS.map(method => {
        const isSelected = method === value;
        return (
          <Pressable
            key={method}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(method)}
            className={`min-h-11 min-w-11 grow items-center justify-center rounded-md border px-1.5 active:opacity-60 ${isSelected ? 'border-accent bg-accent-tint' : 'border-control bg-card'}`}
          >
            <Text variant="caption" font="bold" color={isSelected ? 'accent' : 'body'}>
              {method}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

interface DraftFieldProps {
  form: ComposerForm;
  name: 'path' | 'headers' | 'body';
  label: string;
  placeholder: string;
}

function DraftField({ form, name, ...props }: DraftFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TextField
      ref={ref}
      isCode
      multiline={name !== 'path'}
      inputMode={name === 'path' ? 'url' : 'text'}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
}

export function ComposerFields({ form }: { form: ComposerForm }) {
  const { value: method, onChange } = useController({
    control: form.control,
    name: 'method',
  }).field;
  return (
    <>
      <MethodPicker value={method} onChange={onChange} />
      <DraftField form={form} name="path" label="Path" placeholder="/books/1" />
      {canHaveBody(method) && (
        <DraftField form={form} name="body" label="Body" placeholder='{"title": "Emma"}' />
      )}
      <DraftField
        form={form}
        name="headers"
        label="Headers, one per line"
        placeholder="Authorization: Bearer abc123"
      />
    </>
  );
}

interface ComposerButtonsProps {
  form: ComposerForm;
  onSend: (request: HttpRequest) => void;
}

export function ComposerButtons({ form, onSend }: ComposerButtonsProps) {
  const { control } = form;
  const method = useWatch({ control, name: 'method' });
  const { errors } = useFormState({ control });

  function submitDraft({ allowInvalidJson }: { allowInvalidJson: boolean }): void {
    form.setValue('allowInvalidJson', allowInvalidJson);
    void form.handleSubmit(request => onSend(request))();
  }

  return (
    <View className="flex-row gap-2.5">
      {errors.body && canHaveBody(method) && (
        <Button
          label="Send anyway"
          tone="secondary"
          className="flex-1"
          onPress={() => submitDraft({ allowInvalidJson: true })}
        />
      )}
      <Button
        label="Send"
        icon="paperPlaneTilt"
        className="flex-1"
        onPress={() => submitDraft({ allowInvalidJson: false })}
      />
    </View>
  );
}
