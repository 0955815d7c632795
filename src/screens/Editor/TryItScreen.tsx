import { useState } from 'react';
import { View } from 'react-native';
import { getExample } from '../../../core/course/examples';
import { RunButton } from '../../components/editor/RunButton';
import { useWorkbench } from '../../components/editor/useWorkbench';
import { Workbench } from '../../components/editor/Workbench';
import { isWorkspaceEmpty } from '../../components/editor/WorkspaceView';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import type { ScreenProps } from '../../navigation/routes';
import { course } from '../../services/course';
import { dismissKeyboard } from '../../services/dismissKeyboard';
import { getDraftKey } from '../../state/draftKeys';
import { getDraft, useDraftStore } from '../../state/draftStore';
import { SaveSnippetSheet } from '../Snippets/SaveSnippetSheet';

const WORKSPACE_NOTE = 'A snippet keeps the code only, without this example’s files and database.';

export function TryItScreen({ route }: ScreenProps<'TryIt'>) {
  const { lesson, example } = getExample(course, route.params.exampleId);
  const draftKey = getDraftKey('example', example.id);
  const [hadDraft] = useState(() => getDraft(draftKey) !== null);
  const hasDraft = useDraftStore(state => draftKey in state.drafts);
  const workbench = useWorkbench({
    draftKey,
    starterCode: example.code,
    scriptOptions: { stdin: example.stdin, workspace: example.workspace },
    requests: example.requests,
  });
  const [codeToSave, setCodeToSave] = useState<string | null>(null);

  function openSaveSheet() {
    dismissKeyboard();
    void workbench.readCode().then(setCodeToSave);
  }

  return (
    <Screen>
      <ScreenHeader title={`Try it: ${lesson.title}`} leading="back" fullWidth>
        <IconButton icon="floppyDisk" label="Save snippet" onPress={openSaveSheet} />
        <IconButton icon="arrowCounterClockwise" label="Reset" onPress={workbench.resetCode} />
        <RunButton workbench={workbench} />
      </ScreenHeader>
      {hadDraft && hasDraft && (
        <View className="bg-code-panel px-4 py-1">
          <Text variant="caption" color="codeText">
            Your edits are kept. Reset restores the example.
          </Text>
        </View>
      )}
      <Workbench workbench={workbench} />
      {codeToSave !== null && (
        <SaveSnippetSheet
          code={codeToSave}
          openedSnippet={null}
          defaultTitle={lesson.title}
          message={isWorkspaceEmpty(workbench.workspace) ? undefined : WORKSPACE_NOTE}
          onClose={() => setCodeToSave(null)}
        />
      )}
    </Screen>
  );
}
