import type { Snippet } from '../../../core/records';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { renameSnippet } from '../../state/snippetActions';
import { TitleField, useTitleForm } from './TitleField';

export function RenameSnippetSheet({
  snippet,
  onClose,
}: {
  snippet: Snippet;
  onClose: () => void;
}) {
  const { control, handleSubmit, setError } = useTitleForm(snippet.title);

  function submitForm() {
    void handleSubmit(({ title }) => {
      const result = renameSnippet(snippet.id, title);
      if (result.ok) onClose();
      else setError('title', { message: result.message });
    })();
  }

  return (
    <Sheet
      title="Rename snippet"
      onClose={onClose}
      footer={<Button label="Rename" onPress={submitForm} />}
    >
      <TitleField control={control} onSubmit={submitForm} />
    </Sheet>
  );
}
