import { Pressable, ScrollView, View } from 'react-native';
import { Markdown } from '../../components/markdown/Markdown';
import { splitPrompt } from '../../components/question/Prompt';
import { Icon } from '../../components/ui/Icon';
import { CONTENT_COLUMN } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';

interface TaskPanelProps {
  prompt: string;
  isExpanded: boolean;
  onToggle: () => void;
}

export function TaskPanel({ prompt, isExpanded, onToggle }: TaskPanelProps) {
  const { heading, details } = splitPrompt(prompt);
  return (
    <View className="max-h-[36%] border-b border-divider">
      <Pressable
        role="button"
        aria-label={`Task: ${heading}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        className={`${CONTENT_COLUMN} min-h-11 flex-row items-center gap-2 pb-1 active:opacity-60`}
      >
        <View className="flex-1">
          <Markdown text={heading} variant={isExpanded ? 'title' : 'label'} color="strong" />
        </View>
        {!isExpanded && (
          <Text variant="caption" font="bold" color="accent">
            Task
          </Text>
        )}
        <Icon name={isExpanded ? 'caretUp' : 'caretDown'} size={18} color="accent" />
      </Pressable>
      {isExpanded && (
        <ScrollView
          tabIndex={0}
          persistentScrollbar
          contentContainerClassName={`${CONTENT_COLUMN} pb-3`}
        >
          <Markdown text={details} variant="label" />
        </ScrollView>
      )}
    </View>
  );
}
