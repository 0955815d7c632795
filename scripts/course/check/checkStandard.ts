import { flattenBlocks } from '../../../core/course/examples';
import type { CalloutKind } from '../../../core/course/lessonBlocks';
import type { ChoiceQuestion, ExerciseFormat, Question } from '../../../core/course/types';
import { locateMessages, type Problem } from '../problems';
import { countProseWords } from '../proseWords';
import type { UnitLayout } from '../source/courseLayout';
import { getExercisesFile, getQuizFile } from '../source/readQuestions';
import { listUnitQuestions } from '../source/readUnit';
import type { LessonSource, UnitSource } from '../source/types';

const LESSON_COUNT = 12;
const MIN_PROSE_WORDS = 350;
const MAX_PROSE_WORDS = 700;
const MIN_EXAMPLES = 3;
const MIN_EXERCISE_CASES = 3;
const MIN_CHALLENGE_CASES = 6;
const MIN_QUIZ_QUESTIONS = 20;
const MIN_DIAGRAMS = 3;
const MAX_LONGEST_ANSWER_PERCENT = 40;
const REQUIRED_CALLOUTS: CalloutKind[] = ['mistake', 'recap'];
const REQUIRED_FORMATS: ExerciseFormat[] = ['choice', 'blank', 'fix', 'write'];

function checkMinimum(subject: string, count: number, minimum: number): string[] {
  return count < minimum ? [`Expected at least ${minimum} ${subject}, found ${count}.`] : [];
}

function checkWordCount(lesson: LessonSource): string[] {
  const wordCount = countProseWords(lesson.blocks);
  return wordCount < MIN_PROSE_WORDS || wordCount > MAX_PROSE_WORDS
    ? [`Expected ${MIN_PROSE_WORDS} to ${MAX_PROSE_WORDS} words of prose, found ${wordCount}.`]
    : [];
}

function checkExercises(lesson: LessonSource): Problem[] {
  const formatMessages = REQUIRED_FORMATS.filter(
    format => !lesson.exercises.some(exercise => exercise.format === format),
  ).map(format => `The lesson has no ${format} exercise.`);
  const caseProblems = lesson.exercises.flatMap(exercise => {
    if (exercise.type !== 'code' || exercise.printOnly) return [];
    const messages = checkMinimum('cases', exercise.testCases.length, MIN_EXERCISE_CASES);
    return locateMessages(exercise.location, messages);
  });
  return [...locateMessages({ file: getExercisesFile(lesson) }, formatMessages), ...caseProblems];
}

/** Checks the countable parts of a lesson against "The standard" in docs/writing-lessons.md. */
export function checkLessonStandard(lesson: LessonSource): Problem[] {
  const missingCallouts = REQUIRED_CALLOUTS.filter(
    kind => !lesson.blocks.some(block => block.type === 'callout' && block.kind === kind),
  );
  const messages = [
    ...checkWordCount(lesson),
    ...checkMinimum('runnable examples', lesson.examples.length, MIN_EXAMPLES),
    ...missingCallouts.map(kind => `The lesson has no :::${kind} call-out.`),
  ];
  return [...locateMessages(lesson.location, messages), ...checkExercises(lesson)];
}

/** Two questions repeat each other if they have the same answer to the same code or prompt. */
function getFingerprint({ starterCode, prompt, answer }: Question): string {
  return JSON.stringify([starterCode || prompt, answer].map(text => text.replace(/\s/g, '')));
}

function checkQuiz(unit: UnitSource, lessonIds: string[]): Problem[] {
  const exerciseIdsByFingerprint = new Map(
    unit.lessons
      .flatMap(lesson => lesson.exercises)
      .map(({ question }) => [getFingerprint(question), question.id]),
  );
  const problems = locateMessages(
    { file: getQuizFile(unit) },
    checkMinimum('quiz questions', unit.quiz.length, MIN_QUIZ_QUESTIONS),
  );
  const uncoveredIds = lessonIds.filter(id =>
    unit.quiz.every(({ question }) => question.lessonId !== id),
  );
  if (uncoveredIds.length > 0) {
    const message = `No question covers these lessons: ${uncoveredIds.join(', ')}.`;
    problems.push({ location: { file: getQuizFile(unit) }, message });
  }
  for (const { question, location } of unit.quiz) {
    if (!lessonIds.some(id => id === question.lessonId)) {
      problems.push({ location, message: `The unit has no lesson "${question.lessonId}".` });
    }
    const exerciseId = exerciseIdsByFingerprint.get(getFingerprint(question));
    if (exerciseId) problems.push({ location, message: `It repeats the exercise ${exerciseId}.` });
  }
  return problems;
}

function isAnswerLongest({ options, answer }: ChoiceQuestion): boolean {
  return options.every(option => option === answer || option.length < answer.length);
}

function checkAnswerLengths(unit: UnitSource): string[] {
  const choices = listUnitQuestions(unit)
    .map(source => source.question)
    .filter(question => question.type === 'choice');
  const ids = choices.filter(isAnswerLongest).map(question => question.id);
  if (100 * ids.length <= MAX_LONGEST_ANSWER_PERCENT * choices.length) return [];
  return [
    `The correct option is the longest in ${ids.length} of ${choices.length} choice questions, ` +
      `over ${MAX_LONGEST_ANSWER_PERCENT}%: ${ids.join(', ')}.`,
  ];
}

function checkChallenge({ challenge, directory }: UnitSource): Problem[] {
  if (!challenge) return locateMessages({ file: directory }, ['The unit has no challenge.']);
  const messages = checkMinimum('cases', challenge.testCases.length, MIN_CHALLENGE_CASES);
  return locateMessages(challenge.location, messages);
}

export function checkUnitStandard(unit: UnitSource, layout: UnitLayout): Problem[] {
  const diagrams = unit.lessons
    .flatMap(lesson => flattenBlocks(lesson.blocks))
    .filter(block => block.type === 'diagram');
  const lessonCount = unit.lessons.length;
  const messages = [
    ...(lessonCount === LESSON_COUNT
      ? []
      : [`Expected ${LESSON_COUNT} lessons, found ${lessonCount}.`]),
    ...checkMinimum('diagrams', diagrams.length, MIN_DIAGRAMS),
    ...checkAnswerLengths(unit),
  ];
  const lessonIds = layout.lessons.map(lesson => lesson.id);
  return [
    ...locateMessages({ file: unit.directory }, messages),
    ...checkQuiz(unit, lessonIds),
    ...checkChallenge(unit),
  ];
}
