import { useState } from 'react';
import { View } from 'react-native';
import type { Snippet } from '../../../core/records';
import { RunButton } from '../../components/editor/RunButton';
import { useWorkbench } from '../../components/editor/useWorkbench';
import { Workbench } from '../../components/editor/Workbench';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { useAppNavigation } from '../../navigation/routes';
import { dismissKeyboard } from '../../services/dismissKeyboard';
import { EDITOR_DRAFT_KEY } from '../../state/draftKeys';
import { useDraftStore } from '../../state/draftStore';
import { useSnippet } from '../../state/snippetHooks';
import { SaveSnippetSheet } from '../Snippets/SaveSnippetSheet';
import { getSourceCode, setEditorSource, useEditorSource } from './editorDocument';

function SnippetTitleBar({ openedSnippet }: { openedSnippet: Snippet }) {
  const currentSnippet = useSnippet(openedSnippet.id);
  const isEdited = useDraftStore(state => EDITOR_DRAFT_KEY in state.drafts);
  const isOutdated = currentSnippet?.code !== openedSnippet.code;
  const savedStatus = isOutdated ? 'Changed elsewhere' : 'Saved';
  return (
    <View className="flex-row items-center gap-2 bg-code-panel px-4 py-1">
      <Icon name="file" size={14} color="codeMuted" />
      <Text variant="caption" color="codeText" numberOfLines={1} className="flex-1">
        {(currentSnippet ?? openedSnippet).title}
      </Text>
      <Text variant="caption" color="codeMuted">
        {isEdited ? 'Edited' : savedStatus}
      </Text>
    </View>
  );
}

export function EditorScreen() {
  const navigation = useAppNavigation();
  const source = useEditorSource();
  const workbench = useWorkbench({
    draftKey: EDITOR_DRAFT_KEY,
    starterCode: getSourceCode(source),
    detectsWebPages: true,
  });
  const [codeToSave, setCodeToSave] = useState<string | null>(null);
  const openedSnippet = source.kind === 'snippet' ? source.snippet : null;

  function openSnippets() {
    dismissKeyboard();
    navigation.navigate('Snippets');
  }

  function openSaveSheet() {
    dismissKeyboard();
    void workbench.readCode().then(setCodeToSave);
  }

  return (
    <Screen>
      <ScreenHeader title="Editor" fullWidth>
        <IconButton icon="folderOpen" label="Snippets" onPress={openSnippets} />
        <IconButton icon="floppyDisk" label="Save snippet" onPress={openSaveSheet} />
        <IconButton icon="arrowCounterClockwise" label="Reset" onPress={workbench.resetCode} />
        <RunButton workbench={workbench} />
      </ScreenHeader>
      {openedSnippet && <SnippetTitleBar openedSnippet={openedSnippet} />}
      <Workbench workbench={workbench} />
      {codeToSave !== null && (
        <SaveSnippetSheet
          code={codeToSave}
          openedSnippet={openedSnippet}
          onSaved={snippet => setEditorSource({ kind: 'snippet', snippet })}
          onClose={() => setCodeToSave(null)}
        />
      )}
    </Screen>
  );
}
