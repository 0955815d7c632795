import { useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';
import { splitIntoChunks } from '../../../core/editor/outputChunks';
import { collapseRepeatedWarnings } from '../../../core/editor/repeatedWarnings';
import type { ErrorHelp } from '../../../core/help/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOpenItem } from '../../hooks/useOpenItem';
import { course } from '../../services/course';
import { Markdown } from '../markdown/Markdown';
import { Text } from '../ui/Text';

export interface HelpActions {
  onGoToLine?: (line: number) => void;
  onRepair?: () => void;
}

function HelpLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-11 max-w-full justify-center active:opacity-60"
    >
      <Text variant="label" font="bold" color="info">
        {label}
      </Text>
    </Pressable>
  );
}

function Explanation({ help, onGoToLine, onRepair }: HelpActions & { help: ErrorHelp }) {
  const openItem = useOpenItem();
  const { title, text, line, lessonId, repairedCode } = help;
  const lesson = lessonId === null ? undefined : course.findItem(lessonId);
  useAnnouncement(title);
  return (
    <View role="alert" className="gap-0.5 rounded-lg bg-error-tint px-3.5 pt-3">
      <Text font="bold" color="error">
        {title}
      </Text>
      <Markdown text={text} variant="label" color="body" />
      <View className="min-h-2.5 flex-row flex-wrap gap-x-5">
        {repairedCode !== undefined && onRepair && (
          <HelpLink label="Fix it for me" onPress={onRepair} />
        )}
        {line !== null && onGoToLine && (
          <HelpLink label={`Go to line ${line}`} onPress={() => onGoToLine(line)} />
        )}
        {lesson && (
          <HelpLink label={`Lesson: ${lesson.title}`} onPress={() => openItem(lesson.id)} />
        )}
      </View>
    </View>
  );
}

/** Reveals one chunk at a time, since `stderr` can hold 64 KB. */
function PhpMessages({ stderr }: { stderr: string }) {
  const chunks = useMemo(() => splitIntoChunks(collapseRepeatedWarnings(stderr.trim())), [stderr]);
  const [visibleCount, setVisibleCount] = useState(1);
  return (
    <View>
      {chunks.slice(0, visibleCount).map((chunk, index) => (
        <Text key={index} selectable variant="codeSmall" color="muted">
          {chunk}
        </Text>
      ))}
      {chunks.length > visibleCount && (
        <HelpLink label="Show more messages" onPress={() => setVisibleCount(visibleCount + 1)} />
      )}
    </View>
  );
}

/** What went wrong in plain words, with PHP's own message beneath. */
export function ErrorHelpCard({
  help,
  stderr,
  ...actions
}: HelpActions & { help: ErrorHelp | null; stderr: string }) {
  if (!help && stderr === '') return null;
  return (
    <View className="gap-2.5">
      {help && <Explanation help={help} {...actions} />}
      {stderr !== '' && <PhpMessages stderr={stderr} />}
    </View>
  );
}
