import type { ChoiceQuestion } from '../../../core/course/types';
import { Markdown } from '../markdown/Markdown';
import { Text } from '../ui/Text';

export function OptionLabel({ question, option }: { question: ChoiceQuestion; option: string }) {
  const isOutput = question.optionIsOutput[question.options.indexOf(option)];
  if (!isOutput) return <Markdown text={option} color="strong" />;
  return (
    <Text variant="label" font="mono">
      {option.trimEnd()}
    </Text>
  );
}
