import { useState } from 'react';
import type { QuizScore } from '../../../core/grading/quiz';
import { useInterstitial } from '../../components/ads/useInterstitial';
import { useItemFlow } from '../../hooks/useItemFlow';
import type { ScreenProps } from '../../navigation/routes';
import { course } from '../../services/course';
import { useAreDraftsLoaded } from '../../state/draftStore';
import { useItemProgress } from '../../state/progressHooks';
import { QuizQuestions } from './QuizQuestions';
import { QuizResult, type QuizOutcome } from './QuizResult';

export function QuizScreen({ route, navigation }: ScreenProps<'Quiz'>) {
  const quiz = course.getItem(route.params.itemId, 'quiz');
  const { submitAttempt, openNextScreen } = useItemFlow(quiz);
  const showInterstitial = useInterstitial();
  const bestScore = useItemProgress(quiz.id)?.bestScore ?? 0;
  const areDraftsLoaded = useAreDraftsLoaded();
  const [outcome, setOutcome] = useState<QuizOutcome | null>(null);

  function finishQuiz(quizScore: QuizScore) {
    const newOutcome = {
      ...quizScore,
      previousBestScore: bestScore,
      xpEarned: submitAttempt(quizScore),
    };
    // The second tap of a double tap earns nothing and must not replace the first one's outcome.
    setOutcome(current => current ?? newOutcome);
  }

  if (outcome) {
    return (
      <QuizResult
        outcome={outcome}
        onRetake={() => setOutcome(null)}
        onContinue={() => showInterstitial(openNextScreen)}
        onClose={() => showInterstitial(() => navigation.pop())}
      />
    );
  }
  return areDraftsLoaded ? <QuizQuestions quiz={quiz} onFinish={finishQuiz} /> : null;
}
