import { Pressable, View } from 'react-native';
import type { UnitSummary } from '../../../core/progress/units';
import { getUnitIcon } from '../../components/course/courseIcons';
import { UNIT_STATUS_LABELS } from '../../components/course/unitStatus';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ProgressRing } from '../../components/ui/ProgressRing';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../components/ui/Text';
import { useAppNavigation } from '../../navigation/routes';
import { useDevice } from '../../services/device';
import { useTheme } from '../../theme/theme';
import type { ColorName } from '../../theme/tokens';
import { StartBubble } from './StartBubble';

/** Any larger, and the longest word of a title would break. */
const MAX_TITLE_FONT_SCALE = 1.6;

/** Half of the line between two units. */
function Connector({
  from,
  to,
  isVisible,
}: {
  from: ColorName;
  to: ColorName;
  isVisible: boolean;
}) {
  const { Gradient } = useDevice();
  const { colors } = useTheme();
  return (
    <View className="w-1.5 flex-1">
      {isVisible && <Gradient colors={[colors[from], colors[to]]} direction="bottom" />}
    </View>
  );
}

interface PathUnitProps {
  summary: UnitSummary;
  isCurrent: boolean;
  isLast: boolean;
}

export function PathUnit({
  summary: { unit, status, percentage },
  isCurrent,
  isLast,
}: PathUnitProps) {
  const navigation = useAppNavigation();
  const isLocked = status === 'locked';
  const isDone = status === 'done';
  const lineColor = isLocked ? 'control' : 'mint';
  const textColor = isLocked ? 'muted' : 'accent';
  const statusText = UNIT_STATUS_LABELS[status] + (isLocked ? ' · open to read' : '');
  return (
    <Pressable
      role="button"
      aria-label={`Unit ${unit.order}, ${unit.title}, ${statusText}, ${percentage}%`}
      onPress={() => navigation.navigate('Unit', { unitId: unit.id })}
      className="flex-row gap-3.5 active:opacity-70"
    >
      <View className="items-center">
        <Connector from={lineColor} to={lineColor} isVisible={unit.order > 1} />
        <View>
          <ProgressRing percent={percentage} size={70}>
            <View
              className={`h-14 w-14 items-center justify-center rounded-full ${isLocked ? 'bg-raised' : 'bg-primary'}`}
            >
              <Icon
                name={isDone ? 'star' : getUnitIcon(unit.id)}
                size={28}
                color={isLocked ? 'muted' : 'onPrimary'}
                weight={isDone ? 'fill' : 'bold'}
              />
            </View>
          </ProgressRing>
          {isCurrent && <StartBubble text={percentage > 0 ? 'Go on' : 'Start'} />}
        </View>
        <Connector from={lineColor} to={isDone ? 'mint' : 'control'} isVisible={!isLast} />
      </View>
      <Card
        border={isCurrent ? 'accent' : 'divider'}
        className="my-2 flex-1 flex-row items-center gap-2 px-3.5 py-3"
      >
        <View className="flex-1">
          <Text variant="overline" color="muted">
            Unit {unit.order}
          </Text>
          <Text variant="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {unit.title}
          </Text>
          <View className="flex-row items-center gap-1">
            {isLocked && <Icon name="lockSimple" size={12} weight="fill" />}
            <Text variant="caption" color={textColor} className="shrink">
              {statusText}
            </Text>
          </View>
        </View>
        <Text font="bold" color={textColor} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {percentage}%
        </Text>
      </Card>
    </Pressable>
  );
}
