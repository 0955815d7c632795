import { Pressable, View } from 'react-native';
import type { BlankQuestion } from '../../../core/course/types';
import { Text } from '../ui/Text';

interface ChipTrayProps {
  question: BlankQuestion;
  chips: string[];
  answers: string[];
  disabled: boolean;
  onSelect: (chip: string) => void;
}

export function ChipTray({ question, chips, answers, disabled, onSelect }: ChipTrayProps) {
  /** A chip that fits two blanks stays in the tray until it has been used twice. */
  function isUsedUp(chip: string): boolean {
    const fittingBlankCount = question.acceptedAnswers.filter(accepted =>
      accepted.includes(chip),
    ).length;
    return answers.filter(answer => answer === chip).length >= Math.max(1, fittingBlankCount);
  }
  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      {chips.map(chip => (
        <Pressable
          key={chip}
          role="button"
          aria-label={chip}
          disabled={disabled || isUsedUp(chip)}
          onPress={() => onSelect(chip)}
          className={`min-h-11 min-w-14 max-w-full items-center justify-center rounded-md border px-3 active:opacity-60 ${isUsedUp(chip) ? 'border-raised bg-raised' : 'border-control bg-card'}`}
        >
          <Text
            variant="label"
            font="mono"
            className={isUsedUp(chip) ? 'opacity-0' : 'opacity-100'}
          >
            {chip}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
