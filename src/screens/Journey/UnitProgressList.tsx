import { Pressable, View } from 'react-native';
import type { UnitSummary } from '../../../core/progress/units';
import { getUnitIcon } from '../../components/course/courseIcons';
import { UNIT_STATUS_LABELS } from '../../components/course/unitStatus';
import { IconCircle } from '../../components/ui/IconCircle';
import { ListGroup } from '../../components/ui/ListGroup';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useAppNavigation } from '../../navigation/routes';

function UnitRow({ summary }: { summary: UnitSummary }) {
  const navigation = useAppNavigation();
  const { unit, status, percentage, bestQuizScore } = summary;
  const statusText = UNIT_STATUS_LABELS[status];
  const quizText = bestQuizScore === null ? 'Quiz not taken' : `Best quiz ${bestQuizScore}%`;
  return (
    <Pressable
      role="button"
      aria-label={`${unit.title}: ${statusText}, ${percentage}%. ${quizText}`}
      onPress={() => navigation.navigate('Unit', { unitId: unit.id })}
      className="flex-row items-center gap-3 px-3.5 py-3 active:bg-raised"
    >
      <IconCircle
        icon={status === 'done' ? 'check' : getUnitIcon(unit.id)}
        tone={status === 'locked' ? 'neutral' : 'accent'}
      />
      <View aria-hidden className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <Text variant="label" font="semibold" className="flex-1">
            {unit.title}
          </Text>
          <Text variant="caption" font="bold" color={percentage > 0 ? 'accent' : 'muted'}>
            {percentage}%
          </Text>
        </View>
        <ProgressBar percent={percentage} label={unit.title} height={4} />
        <Text variant="caption" color="muted">
          {statusText} · {quizText}
        </Text>
      </View>
    </Pressable>
  );
}

export function UnitProgressList({ summaries }: { summaries: UnitSummary[] }) {
  return (
    <ListGroup caption="Units">
      {summaries.map(summary => (
        <UnitRow key={summary.unit.id} summary={summary} />
      ))}
    </ListGroup>
  );
}
