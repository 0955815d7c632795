import { useState } from 'react';
import { findExample } from '../../../core/course/examples';
import { RunButton } from '../../components/editor/RunButton';
import { useWorkbench } from '../../components/editor/useWorkbench';
import { Workbench } from '../../components/editor/Workbench';
import { isWorkspaceEmpty } from '../../components/editor/WorkspaceView';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { course } from '../../services/course';
import { SaveSnippetSheet } from '../Snippets/SaveSnippetSheet';

const WORKSPACE_NOTE = 'A snippet keeps the code only, without this example’s files and database.';

export function TryItScreen({ route }: ScreenProps<'TryIt'>) {
  const { lesson, example } = findExample(course, route.params.exampleId);
  const workbench = useWorkbench({
    draftKey: `example:${example.id}`,
    starterCode: example.code,
    scriptOptions: { stdin: example.stdin, workspace: example.workspace },
  });
  const [codeToSave, setCodeToSave] = useState<string | null>(null);

  function openSaveSheet() {
    workbench.editor.blur();
    void workbench.readCode().then(setCodeToSave);
  }

  return (
    <Screen>
      <ScreenHeader title={`Try it: ${lesson.title}`} leading="back" fullWidth>
        <IconButton icon="floppyDisk" label="Save snippet" onPress={openSaveSheet} />
        <IconButton icon="arrowCounterClockwise" label="Reset" onPress={workbench.reset} />
        <RunButton workbench={workbench} />
      </ScreenHeader>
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
