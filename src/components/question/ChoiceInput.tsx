import { Pressable, View } from 'react-native';
import type { ChoiceQuestion } from '../../../core/course/types';
import { VerdictMotion } from '../../animations/VerdictMotion';
import { Icon } from '../ui/Icon';
import { OptionLabel } from './OptionLabel';
import { QuestionCode } from './QuestionCode';
import type { AnswerInputProps } from './types';

const OPTION_STATES = {
  idle: { classes: 'border-divider bg-card', icon: 'circle', color: 'muted' },
  selected: { classes: 'border-info bg-info-tint', icon: 'radioButton', color: 'info' },
  correct: { classes: 'border-accent bg-accent-tint', icon: 'checkCircle', color: 'accent' },
  incorrect: { classes: 'border-error bg-error-tint', icon: 'xCircle', color: 'error' },
} as const;

export function ChoiceInput({
  question,
  options,
  answers,
  onChange,
  verdict,
}: AnswerInputProps<ChoiceQuestion>) {
  return (
    <>
      <QuestionCode question={question} />
      <View role="radiogroup" aria-label="Answers" className="gap-2.5">
        {options.map(option => {
          const isSelected = option === answers[0];
          const { classes, icon, color } =
            OPTION_STATES[isSelected ? (verdict ?? 'selected') : 'idle'];
          return (
            <VerdictMotion key={option} verdict={isSelected ? verdict : null}>
              <Pressable
                role="radio"
                aria-checked={isSelected}
                testID={`option:${option}`}
                disabled={verdict === 'correct'}
                onPress={() => onChange([option])}
                className={`min-h-14 flex-row items-center gap-3 rounded-xl border px-4 py-3 active:opacity-70 ${classes}`}
              >
                <Icon name={icon} color={color} weight={isSelected ? 'fill' : 'regular'} />
                <View className="flex-1">
                  <OptionLabel question={question} option={option} />
                </View>
              </Pressable>
            </VerdictMotion>
          );
        })}
      </View>
    </>
  );
}
