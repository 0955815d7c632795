import { useState } from 'react';
import { formatCount } from '../../../core/format';
import type { QuizScore } from '../../../core/grading/quiz';
import { QUIZ_PASS_SCORE } from '../../../core/progress/itemProgress';
import { ResultView } from '../../components/effects/ResultView';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { MissedAnswers } from './MissedAnswers';

export interface QuizOutcome extends QuizScore {
  previousBestScore: number;
  xpEarned: number;
}

function describeOutcome({
  passed,
  score,
  correctCount,
  results,
  previousBestScore,
}: QuizOutcome): string {
  const scoreText = `${correctCount} of ${results.length} correct`;
  if (!passed)
    return `${scoreText}. You need ${QUIZ_PASS_SCORE}%, and you can try as often as you like.`;
  return score > previousBestScore ? `${scoreText}, your best so far.` : `${scoreText}.`;
}

interface QuizResultProps {
  outcome: QuizOutcome;
  onRetake: () => void;
  onContinue: () => void;
  onClose: () => void;
}

export function QuizResult({ outcome, onRetake, onContinue, onClose }: QuizResultProps) {
  const { passed, score, results, previousBestScore, xpEarned } = outcome;
  const missedResults = results.filter(result => !result.isCorrect);
  const [isReviewing, setIsReviewing] = useState(false);
  const mainButton = passed ? (
    <Button label="Continue" onPress={onContinue} />
  ) : (
    <Button label="Try again" onPress={onRetake} />
  );

  if (isReviewing) {
    return (
      <Screen footer={mainButton}>
        <ScreenHeader
          leading="back"
          title="Missed answers"
          onLeadingPress={() => setIsReviewing(false)}
        />
        <MissedAnswers results={missedResults} />
      </Screen>
    );
  }

  const footer = (
    <>
      {mainButton}
      {missedResults.length > 0 && (
        <Button
          label={`Review ${formatCount(missedResults.length, 'missed answer')}`}
          tone="secondary"
          onPress={() => setIsReviewing(true)}
        />
      )}
    </>
  );

  return (
    <Screen footer={footer} plainFooter>
      <ScreenHeader leading="close" title="Quiz" onLeadingPress={onClose}>
        {passed && <Button label="Retake" tone="plain" size="small" onPress={onRetake} />}
      </ScreenHeader>
      <ResultView
        icon={passed ? 'trophy' : 'arrowsClockwise'}
        isSuccess={passed}
        title={passed ? 'Quiz passed' : 'Not passed yet'}
        message={describeOutcome(outcome)}
        statistics={[
          xpEarned > 0
            ? { label: 'XP earned', prefix: '+', value: xpEarned }
            : { label: 'Best score', value: Math.max(score, previousBestScore), suffix: '%' },
          { label: 'Score', value: score, suffix: '%' },
        ]}
      />
    </Screen>
  );
}
