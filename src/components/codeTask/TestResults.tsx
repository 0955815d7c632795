import { View } from 'react-native';
import { useRunnerStatus } from '../../services/runner/runnerContext';
import { ErrorHelpCard } from '../editor/ErrorHelpCard';
import { Markdown } from '../markdown/Markdown';
import { Notice } from '../ui/Notice';
import { CaseCard } from './CaseCard';
import type { CodeTask } from './useCodeTask';

export function TestResults({
  task,
  onGoToLine,
}: {
  task: CodeTask;
  onGoToLine: (line: number) => void;
}) {
  const { firstFailure, help, testCases, caseResults, grade, isGrading, runnerMessage } = task;
  const isPhpStarting = useRunnerStatus() === 'starting';
  const expandedCase = grade || isGrading ? firstFailure?.testCase : testCases[0];
  return (
    <>
      {isGrading && isPhpStarting && (
        <Notice tone="info" message="Starting PHP. Your tests run next." />
      )}
      {runnerMessage ? <Notice tone="warning" message={runnerMessage} /> : null}
      {firstFailure?.result && (
        <ErrorHelpCard
          help={help}
          stderr={firstFailure.result.stderr}
          onGoToLine={onGoToLine}
          onRepair={task.repairAndRunTests}
        />
      )}
      {grade?.ruleMessages.map(message => (
        <View key={message} className="rounded-lg bg-warning-tint p-3">
          <Markdown text={`**The task asks for more.** ${message}`} variant="label" />
        </View>
      ))}
      {testCases.map((testCase, index) => (
        <CaseCard
          key={testCase.id}
          testCase={testCase}
          result={caseResults[index]}
          isExpandedByDefault={testCase === expandedCase}
        />
      ))}
    </>
  );
}
