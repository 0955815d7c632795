import { useState } from 'react';
import { View } from 'react-native';
import type { ChallengeItem, CodeQuestion } from '../../../core/course/types';
import { CodeTaskFooter } from '../../components/codeTask/CodeTaskFooter';
import { CodeTaskHeader } from '../../components/codeTask/CodeTaskHeader';
import { TestResults } from '../../components/codeTask/TestResults';
import { useCodeTask, type CodeTask } from '../../components/codeTask/useCodeTask';
import { Workbench } from '../../components/editor/Workbench';
import { Markdown } from '../../components/markdown/Markdown';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { CONTENT_COLUMN, Screen, ScreenScroll } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ScreenProps } from '../../navigation/routes';
import { course } from '../../services/course';
import { dismissKeyboard } from '../../services/dismissKeyboard';

const SECTIONS = [
  { value: 'task', label: 'Task' },
  { value: 'code', label: 'Code' },
  { value: 'tests', label: 'Tests' },
] as const;

function TestSummary({ task: { grade, isGrading, passedCount, testCases } }: { task: CodeTask }) {
  const score = `${passedCount} of ${testCases.length} tests pass`;
  useAnnouncement(grade && score);
  return (
    <>
      <Text role="heading" variant="title">
        {grade || isGrading ? score : `${testCases.length} tests to pass`}
      </Text>
      <ProgressBar percent={(100 * passedCount) / testCases.length} label="Tests passed" />
    </>
  );
}

function Challenge({ challenge, question }: { challenge: ChallengeItem; question: CodeQuestion }) {
  const task = useCodeTask(challenge, question);
  const { workbench, isTyping } = task;
  const [section, setSection] = useState<(typeof SECTIONS)[number]['value']>('task');

  function selectSection(newSection: typeof section) {
    dismissKeyboard();
    setSection(newSection);
  }

  function runTests() {
    selectSection('tests');
    task.runTests();
  }

  function goToLine(line: number) {
    setSection('code');
    workbench.goToLine(line);
  }

  const action =
    section === 'task'
      ? { label: 'Write the code', onPress: () => setSection('code') }
      : { label: 'Run tests', onPress: runTests };

  return (
    <Screen
      footer={
        !isTyping && (
          <CodeTaskFooter
            task={task}
            hints={challenge.hints}
            canRun={section === 'code'}
            action={action}
          />
        )
      }
    >
      <CodeTaskHeader item={challenge} task={task} canReset={section === 'code'} action={action} />
      <View className={`${CONTENT_COLUMN} pb-2.5`}>
        <SegmentedControl
          label="Challenge sections"
          options={SECTIONS}
          value={section}
          onChange={selectSection}
        />
      </View>
      <View className="flex-1">
        {/* The other sections cover the editor, since a WebView that was hidden may stop responding. */}
        <View className="flex-1" collapsable={false} aria-hidden={section !== 'code'}>
          <Workbench workbench={workbench} />
        </View>
        {section !== 'code' && (
          <View key={section} className="absolute inset-0 bg-page">
            <ScreenScroll className="gap-2.5">
              {section === 'task' && <Markdown text={challenge.body} />}
              {section === 'tests' && <TestSummary task={task} />}
              {section === 'tests' && <TestResults task={task} onGoToLine={goToLine} />}
            </ScreenScroll>
          </View>
        )}
      </View>
    </Screen>
  );
}

export function ChallengeScreen({ route }: ScreenProps<'Challenge'>) {
  const challenge = course.getItem(route.params.itemId, 'challenge');
  const [question] = course.getQuestions(challenge.id);
  if (question?.type !== 'code')
    throw new Error(`Challenge "${challenge.id}" has no code question.`);
  return <Challenge challenge={challenge} question={question} />;
}
