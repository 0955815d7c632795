import * as v from 'valibot';
import type { BlankQuestion, ChoiceQuestion, Question } from '../course/types';
import { QUIZ_PASS_SCORE } from '../progress/itemProgress';
import { gradeBlanks } from './gradeBlanks';
import { shuffleValues, type RandomSource } from './shuffle';

export const QUIZ_LENGTH = 10;

const quizEntrySchema = v.object({
  questionId: v.string(),
  /** The question's options or chips, in the order to show them. */
  options: v.array(v.string()),
  /** Choice: the chosen option alone. Blank: the text of each blank. Empty until answered. */
  answers: v.array(v.string()),
});

const quizAttemptSchema = v.object({
  version: v.literal(1),
  entries: v.pipe(v.array(quizEntrySchema), v.nonEmpty()),
});

export type QuizEntry = v.InferOutput<typeof quizEntrySchema>;
/** Plain data: store it with `JSON.stringify` and read it back with `restoreQuiz`. */
export type QuizAttempt = v.InferOutput<typeof quizAttemptSchema>;
export type QuizQuestion = ChoiceQuestion | BlankQuestion;

export interface QuizAnswerResult {
  question: QuizQuestion;
  answers: string[];
  isCorrect: boolean;
}

export interface QuizScore {
  /** A percentage. */
  score: number;
  passed: boolean;
  correctCount: number;
  results: QuizAnswerResult[];
}

/** Shuffles `bank` so that no lesson has a second question before every lesson has a first. */
function interleaveByLesson(bank: Question[], random: RandomSource): Question[] {
  const lessonIds = shuffleValues([...new Set(bank.map(question => question.lessonId))], random);
  return lessonIds
    .flatMap(lessonId => {
      const questions = bank.filter(question => question.lessonId === lessonId);
      return shuffleValues(questions, random).map((question, round) => ({ question, round }));
    })
    .sort((a, b) => a.round - b.round)
    .map(({ question }) => question);
}

export function drawQuiz(bank: Question[], random: RandomSource): QuizAttempt {
  const entries = interleaveByLesson(bank, random)
    .slice(0, QUIZ_LENGTH)
    .map(question => ({
      questionId: question.id,
      options: shuffleValues(question.options, random),
      answers: [],
    }));
  return { version: 1, entries };
}

/** Throws when `bank` has no choice or blank question for `entry`. */
export function getQuizQuestion(bank: Question[], entry: QuizEntry): QuizQuestion {
  const question = bank.find(candidate => candidate.id === entry.questionId);
  if (!question || question.type === 'code') {
    throw new Error(`No quiz question has questionId "${entry.questionId}".`);
  }
  return question;
}

export function setQuizAnswer(
  attempt: QuizAttempt,
  entryIndex: number,
  answers: string[],
): QuizAttempt {
  const entries = attempt.entries.map((entry, index) =>
    index === entryIndex ? { ...entry, answers } : entry,
  );
  return { ...attempt, entries };
}

function isEntryCurrent(bank: Question[], entry: QuizEntry): boolean {
  const options = bank.find(question => question.id === entry.questionId)?.options;
  return (
    options?.length === entry.options.length &&
    options.every(option => entry.options.includes(option))
  );
}

/** Parses a stored attempt. Returns null if it is invalid or its questions have changed since. */
export function restoreQuiz(bank: Question[], json: string | null | undefined): QuizAttempt | null {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), quizAttemptSchema), json);
  if (!parsed.success) return null;
  return parsed.output.entries.every(entry => isEntryCurrent(bank, entry)) ? parsed.output : null;
}

export function isCorrectAnswer(question: QuizQuestion, answers: string[]): boolean {
  return question.type === 'choice'
    ? answers[0] === question.answer
    : gradeBlanks(question, answers).every(Boolean);
}

export function scoreQuiz(bank: Question[], attempt: QuizAttempt): QuizScore {
  const results = attempt.entries.map(entry => {
    const question = getQuizQuestion(bank, entry);
    const { answers } = entry;
    return { question, answers, isCorrect: isCorrectAnswer(question, answers) };
  });
  const correctCount = results.filter(result => result.isCorrect).length;
  const score = Math.floor((100 * correctCount) / results.length);
  return { score, passed: score >= QUIZ_PASS_SCORE, correctCount, results };
}
