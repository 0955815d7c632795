import type { Question } from '../../../core/course/types';
import { CodeWindow } from '../code/CodeWindow';
import { HighlightedCode } from '../code/HighlightedCode';
import { InputSections } from '../code/InputSections';

export function QuestionCode({ question }: { question: Question }) {
  if (question.starterCode === '') return null;
  return (
    <CodeWindow>
      <HighlightedCode code={question.starterCode} hasLineNumbers />
      <InputSections stdin={question.stdin} workspace={question.workspace} />
    </CodeWindow>
  );
}
