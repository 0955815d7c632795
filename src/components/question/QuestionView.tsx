import { View } from 'react-native';
import type { QuizQuestion } from '../../../core/grading/quiz';
import { ScreenScroll } from '../ui/Screen';
import { BlankInput } from './BlankInput';
import { ChoiceInput } from './ChoiceInput';
import { Prompt } from './Prompt';
import type { AnswerInputProps } from './types';

export function isAnswerComplete(question: QuizQuestion, answers: string[]): boolean {
  if (question.type === 'choice') return answers.length > 0;
  return question.acceptedAnswers.every((_, index) => answers[index]?.trim());
}

/** A choice or blank question, as exercises and quizzes both show it. */
export function QuestionView({ question, ...inputProps }: AnswerInputProps<QuizQuestion>) {
  return (
    <ScreenScroll>
      <View testID={`question:${question.id}`} className="gap-3">
        <Prompt prompt={question.prompt} />
        {question.type === 'choice' ? (
          <ChoiceInput question={question} {...inputProps} />
        ) : (
          <BlankInput question={question} {...inputProps} />
        )}
      </View>
    </ScreenScroll>
  );
}
