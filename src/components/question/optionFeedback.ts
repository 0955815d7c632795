import type { QuizQuestion } from '../../../core/grading/quiz';

/** Why the chosen option is wrong; empty for a correct option and for blanks. */
export function getOptionFeedback(question: QuizQuestion, [option = '']: string[]): string {
  if (question.type !== 'choice') return '';
  return question.optionFeedback[question.options.indexOf(option)] ?? '';
}
