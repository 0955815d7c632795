import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import type { QuizItem } from '../../../core/course/types';
import {
  drawQuiz,
  getQuizQuestion,
  restoreQuiz,
  scoreQuiz,
  setQuizAnswer,
  type QuizScore,
} from '../../../core/grading/quiz';
import { ItemHeader } from '../../components/course/ItemHeader';
import { isAnswerComplete, QuestionView } from '../../components/question/QuestionView';
import { Button } from '../../components/ui/Button';
import { ProgressSegments } from '../../components/ui/ProgressSegments';
import { Screen } from '../../components/ui/Screen';
import { course } from '../../services/course';
import { useDevice } from '../../services/device';
import { getDraftKey } from '../../state/draftKeys';
import { clearDraft, getDraft, saveDraft } from '../../state/draftStore';

/** One attempt. It is stored as a draft after each answer, so a closed app resumes it. */
export function QuizQuestions({
  quiz,
  onFinish,
}: {
  quiz: QuizItem;
  onFinish: (score: QuizScore) => void;
}) {
  const { Pager } = useDevice();
  const bank = course.getQuestions(quiz.id);
  const draftKey = getDraftKey('quiz', quiz.id);
  const [attempt, setAttempt] = useState(
    () => restoreQuiz(bank, getDraft(draftKey)) ?? drawQuiz(bank, Math.random),
  );
  const answeredFlags = attempt.entries.map(entry =>
    isAnswerComplete(getQuizQuestion(bank, entry), entry.answers),
  );
  const firstUnansweredIndex = answeredFlags.indexOf(false);
  const lastIndex = attempt.entries.length - 1;
  const [pageIndex, setPageIndex] = useState(
    firstUnansweredIndex >= 0 ? firstUnansweredIndex : lastIndex,
  );
  const canFinish = pageIndex === lastIndex && answeredFlags.slice(0, lastIndex).every(Boolean);

  function saveAnswers(entryIndex: number, answers: string[]) {
    const updatedAttempt = setQuizAnswer(attempt, entryIndex, answers);
    setAttempt(updatedAttempt);
    saveDraft(draftKey, JSON.stringify(updatedAttempt));
  }

  function openNextPage() {
    Keyboard.dismiss();
    // Swiping can skip a question; the last page then leads back to it.
    setPageIndex(pageIndex < lastIndex ? pageIndex + 1 : firstUnansweredIndex);
  }

  function finishAttempt() {
    onFinish(scoreQuiz(bank, attempt));
    clearDraft(draftKey);
  }

  const footer = (
    <View className="flex-row gap-2.5">
      {pageIndex > 0 && (
        <Button label="Previous" tone="secondary" onPress={() => setPageIndex(pageIndex - 1)} />
      )}
      <Button
        label={canFinish ? 'Finish' : 'Next'}
        className="flex-1"
        disabled={!answeredFlags[pageIndex]}
        onPress={canFinish ? finishAttempt : openNextPage}
      />
    </View>
  );

  const pages = attempt.entries.map(
    (entry, index) =>
      // Only the visible page and its neighbours are rendered.
      Math.abs(index - pageIndex) <= 1 && (
        <QuestionView
          key={entry.questionId}
          question={getQuizQuestion(bank, entry)}
          options={entry.options}
          answers={entry.answers}
          onChange={answers => saveAnswers(index, answers)}
          verdict={null}
        />
      ),
  );

  return (
    <Screen footer={footer}>
      <ProgressSegments count={pages.length} currentIndex={pageIndex} />
      <ItemHeader item={quiz} title={`Question ${pageIndex + 1} of ${pages.length}`} />
      <Pager pages={pages} pageIndex={pageIndex} onPageChange={setPageIndex} />
    </Screen>
  );
}
