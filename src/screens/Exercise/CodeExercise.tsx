import { useState } from 'react';
import { ScrollView } from 'react-native';
import type { CodeQuestion, ExerciseItem } from '../../../core/course/types';
import { CodeTaskFooter } from '../../components/codeTask/CodeTaskFooter';
import { CodeTaskHeader } from '../../components/codeTask/CodeTaskHeader';
import { TestResults } from '../../components/codeTask/TestResults';
import { useCodeTask } from '../../components/codeTask/useCodeTask';
import { Workbench } from '../../components/editor/Workbench';
import { Markdown } from '../../components/markdown/Markdown';
import { VerdictHeading } from '../../components/question/VerdictPanel';
import { Screen } from '../../components/ui/Screen';
import { dismissKeyboard } from '../../services/dismissKeyboard';
import { PresetVariables } from './PresetVariables';
import { TaskPanel } from './TaskPanel';

export function CodeExercise({
  exercise,
  question,
}: {
  exercise: ExerciseItem;
  question: CodeQuestion;
}) {
  const task = useCodeTask(exercise, question);
  const { workbench, grade, isTyping } = task;
  const [isTaskCollapsed, setIsTaskCollapsed] = useState(false);
  // The task and the output pane are never expanded together, to leave height for the editor.
  const isTaskExpanded = !isTaskCollapsed && !isTyping && !workbench.pane.isOpen;
  const setupCode = task.testCases[0]?.setupCode;

  function toggleTask() {
    setIsTaskCollapsed(isTaskExpanded);
    workbench.pane.setHeightFraction(0);
    dismissKeyboard();
  }

  function checkCode() {
    workbench.selectTab('custom');
    task.runTests();
  }

  const action = { label: 'Check', onPress: checkCode };
  const tests = (
    <ScrollView
      key={task.attemptCount}
      tabIndex={0}
      contentContainerClassName="gap-2.5 px-4 pb-4 pt-1"
    >
      {grade?.passed === false && <VerdictHeading verdict="incorrect" />}
      <TestResults task={task} onGoToLine={workbench.goToLine} />
      {grade?.passed === false && <Markdown text={`**Hint.** ${question.hint}`} variant="label" />}
    </ScrollView>
  );

  return (
    <Screen
      footer={
        !isTyping && <CodeTaskFooter task={task} hints={[question.hint]} canRun action={action} />
      }
    >
      <CodeTaskHeader item={exercise} task={task} canReset action={action} />
      <TaskPanel prompt={question.prompt} isExpanded={isTaskExpanded} onToggle={toggleTask} />
      {setupCode ? <PresetVariables setupCode={setupCode} isCompact={isTyping} /> : null}
      <Workbench
        workbench={workbench}
        customTab={{
          label: 'Tests',
          status: grade ? `${task.passedCount}/${task.testCases.length} pass` : undefined,
          content: tests,
        }}
      />
    </Screen>
  );
}
