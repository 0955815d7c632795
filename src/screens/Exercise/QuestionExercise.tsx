import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { ExerciseItem } from '../../../core/course/types';
import { gradeBlanks } from '../../../core/grading/gradeBlanks';
import { isCorrectAnswer, type QuizQuestion } from '../../../core/grading/quiz';
import { shuffleValues } from '../../../core/grading/shuffle';
import type { Verdict } from '../../animations/VerdictMotion';
import { ItemHeader } from '../../components/course/ItemHeader';
import { getOptionFeedback } from '../../components/question/optionFeedback';
import { isAnswerComplete, QuestionView } from '../../components/question/QuestionView';
import { VerdictPanel } from '../../components/question/VerdictPanel';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useItemFlow } from '../../hooks/useItemFlow';

/** A wrong option or chip is cleared. Typed answers stay, to be corrected. */
function getRetryAnswers(question: QuizQuestion, answers: string[]): string[] {
  if (question.type === 'choice') return [];
  if (question.options.length === 0) return answers;
  const blankResults = gradeBlanks(question, answers);
  return answers.map((answer, index) => (blankResults[index] ? answer : ''));
}

/** A multiple-choice or fill-in-the-blank exercise. */
export function QuestionExercise({
  exercise,
  question,
}: {
  exercise: ExerciseItem;
  question: QuizQuestion;
}) {
  const { submitAttempt, openNextScreen } = useItemFlow(exercise);
  const [options] = useState(() => shuffleValues(question.options, Math.random));
  const [answers, setAnswers] = useState<string[]>([]);
  const [result, setResult] = useState<{ verdict: Verdict; xpEarned: number } | null>(null);

  function changeAnswers(newAnswers: string[]) {
    setAnswers(newAnswers);
    setResult(null);
  }

  function checkAnswers() {
    Keyboard.dismiss();
    const passed = isCorrectAnswer(question, answers);
    setResult({ verdict: passed ? 'correct' : 'incorrect', xpEarned: submitAttempt({ passed }) });
  }

  function renderFooter() {
    if (!result)
      return (
        <Button
          label="Check"
          disabled={!isAnswerComplete(question, answers)}
          onPress={checkAnswers}
        />
      );
    if (result.verdict === 'correct') {
      return (
        <>
          <VerdictPanel {...result} feedback={question.explanation} />
          <Button label="Continue" onPress={openNextScreen} />
        </>
      );
    }
    return (
      <>
        <VerdictPanel
          {...result}
          feedback={`${getOptionFeedback(question, answers)}\n\n**Hint.** ${question.hint}`}
        />
        <Button
          label="Try again"
          onPress={() => changeAnswers(getRetryAnswers(question, answers))}
        />
      </>
    );
  }

  return (
    <Screen footer={renderFooter()}>
      <ItemHeader item={exercise} title={exercise.title} />
      <QuestionView
        question={question}
        options={options}
        answers={answers}
        onChange={changeAnswers}
        verdict={result?.verdict ?? null}
      />
    </Screen>
  );
}
