import type { Problem, SourceLocation } from './problems';
import type { UnitLayout } from './source/courseLayout';
import { getQuizFile, getQuizId } from './source/readQuestions';
import type { QuestionSource } from './source/types';

interface IdDeclaration {
  id: string;
  location: SourceLocation;
}

function findDuplicates(declarations: IdDeclaration[]): Problem[] {
  const seenIds = new Set<string>();
  const problems: Problem[] = [];
  for (const { id, location } of declarations) {
    if (seenIds.has(id)) problems.push({ location, message: `The id "${id}" is not unique.` });
    seenIds.add(id);
  }
  return problems;
}

/** Finds ids that two units share, and ids that two items or questions share. */
export function findDuplicateIds(units: UnitLayout[], questions: QuestionSource[]): Problem[] {
  const lessons = units.flatMap(unit => unit.lessons);
  return [
    ...findDuplicates(units.map(({ id, directory }) => ({ id, location: { file: directory } }))),
    ...findDuplicates([
      ...lessons.map(({ id, directory }) => ({ id, location: { file: directory } })),
      ...units.map(unit => ({ id: getQuizId(unit), location: { file: getQuizFile(unit) } })),
      ...questions.map(({ question, location }) => ({ id: question.id, location })),
    ]),
  ];
}
