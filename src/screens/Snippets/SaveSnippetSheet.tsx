import { View } from 'react-native';
import * as v from 'valibot';
import { formatNumber } from '../../../core/format';
import { countCharacters, snippetCodeSchema, type Snippet } from '../../../core/records';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { showToast } from '../../components/ui/Toast';
import {
  addSnippet,
  findSnippet,
  renameSnippet,
  saveSnippetCode,
  type SnippetResult,
} from '../../state/snippetActions';
import { TitleField, useTitleForm } from './TitleField';

interface SaveSnippetSheetProps {
  code: string;
  /** The snippet that `code` was opened from, which the sheet offers to update. */
  openedSnippet: Snippet | null;
  defaultTitle?: string;
  message?: string;
  onSaved?: (snippet: Snippet) => void;
  /** Adds a button that carries on without saving. */
  onDiscard?: () => void;
  onClose: () => void;
}

function getCodeError(code: string): string | undefined {
  const { issues } = v.safeParse(snippetCodeSchema, code);
  if (!issues) return undefined;
  const length = formatNumber(countCharacters(code));
  return `${issues[0].message} This code has ${length}, so shorten it to save it.`;
}

export function SaveSnippetSheet({
  code,
  openedSnippet,
  defaultTitle = '',
  message,
  onSaved,
  onDiscard,
  onClose,
}: SaveSnippetSheetProps) {
  const initialTitle = openedSnippet
    ? (findSnippet(openedSnippet.id) ?? openedSnippet).title
    : defaultTitle;
  const { control, handleSubmit, setError, formState } = useTitleForm(initialTitle);
  const codeError = getCodeError(code);
  const error = codeError ?? formState.errors.root?.message;
  const isDisabled = codeError !== undefined;

  function handleResult(result: SnippetResult) {
    if (!result.ok) return setError('root', { message: result.message });
    showToast(`Saved “${result.snippet.title}”`);
    onClose();
    onSaved?.(result.snippet);
  }

  function saveAsNew() {
    void handleSubmit(({ title }) => handleResult(addSnippet(title, code)))();
  }

  function updateSnippet(snippet: Snippet) {
    void handleSubmit(({ title }) => {
      const result = saveSnippetCode(snippet, code);
      const needsRename = result.ok && title !== initialTitle;
      handleResult(needsRename ? renameSnippet(result.snippet.id, title) : result);
    })();
  }

  const submitForm = openedSnippet ? () => updateSnippet(openedSnippet) : saveAsNew;
  return (
    <Sheet title={onDiscard ? 'Save your code first?' : 'Save snippet'} onClose={onClose}>
      {message ? (
        <Text variant="label" color="body">
          {message}
        </Text>
      ) : null}
      {error ? <Notice tone="error" message={error} /> : null}
      <TitleField control={control} onSubmit={submitForm} />
      <View className="flex-row gap-2.5">
        {openedSnippet && (
          <Button
            label="Save as new"
            tone="secondary"
            className="flex-1"
            disabled={isDisabled}
            onPress={saveAsNew}
          />
        )}
        <Button
          label={openedSnippet ? 'Update' : 'Save'}
          className="flex-1"
          disabled={isDisabled}
          onPress={submitForm}
        />
      </View>
      {onDiscard && (
        <Button label="Discard changes" tone="secondary" size="small" onPress={onDiscard} />
      )}
    </Sheet>
  );
}
