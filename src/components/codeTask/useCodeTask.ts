import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { CodeQuestion, Item } from '../../../core/course/types';
import { buildCaseOptions } from '../../../core/grading/caseOptions';
import { gradeCode } from '../../../core/grading/gradeCode';
import type { CaseResult, CodeGrade } from '../../../core/grading/types';
import { explainRun } from '../../../core/help/explainRun';
import type { ErrorHelp } from '../../../core/help/types';
import { RunnerError } from '../../../core/runner/runnerError';
import { useItemFlow } from '../../hooks/useItemFlow';
import { useKeyboardInset } from '../../hooks/useKeyboardInset';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { course } from '../../services/course';
import { usePhpRunner } from '../../services/runner/runnerContext';
import { getDraftKey } from '../../state/draftKeys';
import { useItemProgress } from '../../state/progressHooks';
import { useWorkbench } from '../editor/useWorkbench';

interface Submission {
  code: string;
  /** Grows as the cases finish. */
  caseResults: CaseResult[];
  isGrading: boolean;
  grade: CodeGrade | null;
  firstFailure: CaseResult | null;
  help: ErrorHelp | null;
  xpEarned: number;
  /** Why the tests could not finish. This does not count as an attempt. */
  runnerMessage: string | null;
}

const NO_SUBMISSION: Submission = {
  code: '',
  caseResults: [],
  isGrading: false,
  grade: null,
  firstFailure: null,
  help: null,
  xpEarned: 0,
  runnerMessage: null,
};

/** The editor and the grading of a code exercise or challenge. Run uses the first case's input. */
export function useCodeTask(item: Item, question: CodeQuestion) {
  const runner = usePhpRunner();
  const { submitAttempt, openNextScreen } = useItemFlow(item);
  const progress = useItemProgress(item.id);
  const [testCases] = useState(() => course.getTestCases(item.id));
  const [firstCase] = testCases;
  const [scriptOptions] = useState(() => firstCase && buildCaseOptions(question, firstCase));
  const workbench = useWorkbench({
    draftKey: getDraftKey('item', item.id),
    starterCode: question.starterCode,
    scriptOptions,
    // Only the first request is sent, which leaves the rest of the visit to the learner.
    requests: firstCase?.requests?.slice(0, 1),
    initialTab: item.kind === 'exercise' ? 'custom' : 'output',
    startsCollapsed: true,
  });
  const [submission, setSubmission] = useState(NO_SUBMISSION);
  const isCodeUnchanged = useStore(workbench.editor.store, state => state.code === submission.code);
  const isTyping = useKeyboardInset() > 0;
  const singleFlight = useSingleFlight();

  useEffect(
    () => () => {
      if (singleFlight.isPending()) runner.stop();
    },
    [runner, singleFlight],
  );

  async function gradeCurrentCode(): Promise<void> {
    workbench.stopRun();
    const code = await workbench.readCode();
    setSubmission({ ...NO_SUBMISSION, code, isGrading: true });
    try {
      const grade = await gradeCode(runner, question, testCases, code, caseResult =>
        setSubmission(current => ({
          ...current,
          caseResults: [...current.caseResults, caseResult],
        })),
      );
      const firstFailure = grade.cases.find(({ status }) => status === 'failed') ?? null;
      const help = firstFailure?.result
        ? explainRun(code, firstFailure.result, firstFailure.testCase.setupCode)
        : null;
      workbench.markLine(help?.line ?? null);
      setSubmission({
        ...NO_SUBMISSION,
        code,
        caseResults: grade.cases,
        grade,
        firstFailure,
        help,
        xpEarned: submitAttempt(grade),
      });
    } catch (error) {
      if (!(error instanceof RunnerError)) throw error;
      setSubmission({ ...NO_SUBMISSION, runnerMessage: error.message });
    }
  }

  function runTests(): void {
    singleFlight.startAction(gradeCurrentCode);
  }

  function repairAndRunTests(): void {
    workbench.editor.repairTypography();
    runTests();
  }

  return {
    ...submission,
    question,
    testCases,
    workbench,
    isTyping,
    passedCount: submission.caseResults.filter(({ status }) => status === 'passed').length,
    attemptCount: progress?.attempts ?? 0,
    isDone: progress?.status === 'done',
    /** The code now in the editor has just passed. */
    isSolved: isCodeUnchanged && submission.grade?.passed === true,
    runTests,
    repairAndRunTests,
    openNextScreen,
  };
}

export type CodeTask = ReturnType<typeof useCodeTask>;
