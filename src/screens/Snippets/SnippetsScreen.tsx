import { useCallback, useState } from 'react';
import type { Snippet } from '../../../core/records';
import { Dialog } from '../../components/ui/Dialog';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAppNavigation } from '../../navigation/routes';
import { deleteSnippet } from '../../state/snippetActions';
import {
  closeSnippet,
  getOpenedSnippet,
  getUnsavedCode,
  openInEditor,
  type EditorSource,
} from '../Editor/editorDocument';
import { RenameSnippetSheet } from './RenameSnippetSheet';
import { SaveSnippetSheet } from './SaveSnippetSheet';
import { SnippetList } from './SnippetList';

/** A source that opens once the learner has saved or discarded `unsavedCode`. */
interface PendingOpen {
  source: EditorSource;
  unsavedCode: string;
}

export function SnippetsScreen() {
  const navigation = useAppNavigation();
  const [pendingOpen, setPendingOpen] = useState<PendingOpen | null>(null);
  const [snippetToRename, setSnippetToRename] = useState<Snippet | null>(null);
  const [snippetToDelete, setSnippetToDelete] = useState<Snippet | null>(null);

  const openSource = useCallback(
    (source: EditorSource) => {
      setPendingOpen(null);
      openInEditor(source);
      navigation.popTo('Tabs', { screen: 'Editor' });
    },
    [navigation],
  );
  const requestOpen = useCallback(
    (source: EditorSource) => {
      const unsavedCode = getUnsavedCode();
      if (unsavedCode === null) openSource(source);
      else setPendingOpen({ source, unsavedCode });
    },
    [openSource],
  );
  const requestOpenSnippet = useCallback(
    (snippet: Snippet) => requestOpen({ kind: 'snippet', snippet }),
    [requestOpen],
  );

  function openAfterSaving(source: EditorSource, savedSnippet: Snippet) {
    const isSameSnippet = source.kind === 'snippet' && source.snippet.id === savedSnippet.id;
    openSource(isSameSnippet ? { kind: 'snippet', snippet: savedSnippet } : source);
  }

  function confirmDelete({ id }: Snippet) {
    deleteSnippet(id);
    closeSnippet(id);
    setSnippetToDelete(null);
  }

  return (
    <Screen>
      <ScreenHeader title="Snippets" leading="back" />
      <SnippetList
        onOpenStarter={starterId => requestOpen({ kind: 'starter', starterId })}
        onOpen={requestOpenSnippet}
        onRename={setSnippetToRename}
        onDelete={setSnippetToDelete}
      />
      {pendingOpen && (
        <SaveSnippetSheet
          code={pendingOpen.unsavedCode}
          openedSnippet={getOpenedSnippet()}
          message="The editor has changes that you have not saved. Opening something else replaces them."
          onSaved={snippet => openAfterSaving(pendingOpen.source, snippet)}
          onDiscard={() => openSource(pendingOpen.source)}
          onClose={() => setPendingOpen(null)}
        />
      )}
      {snippetToRename && (
        <RenameSnippetSheet snippet={snippetToRename} onClose={() => setSnippetToRename(null)} />
      )}
      {snippetToDelete && (
        <Dialog
          title="Delete this snippet?"
          message={`“${snippetToDelete.title}” will be gone for good.`}
          actions={[
            { label: 'Delete', tone: 'danger', onPress: () => confirmDelete(snippetToDelete) },
          ]}
          onClose={() => setSnippetToDelete(null)}
        />
      )}
    </Screen>
  );
}
