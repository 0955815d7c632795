import type { Verdict } from '../../animations/VerdictMotion';

export interface AnswerInputProps<Question> {
  question: Question;
  /** The question's options or chips, in the order to show them. */
  options: string[];
  /** Choice: the chosen option alone. Blank: the text of each blank. */
  answers: string[];
  onChange: (answers: string[]) => void;
  /** Null until the answers have been checked. */
  verdict: Verdict | null;
}
