import { format } from 'date-fns/format';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../../core/format';
import { buildHeatMap, DAYS_PER_WEEK, type HeatMapWeek } from '../../../core/progress/heatMap';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useToday } from '../../hooks/useToday';
import { useLearnerStore } from '../../state/learnerStore';
import { useRecentActivity } from '../../state/progressHooks';
import { useTheme } from '../../theme/theme';

/** A 16-point cell and its gap. */
const MIN_COLUMN_WIDTH = 19;
const INTENSITY_OPACITIES = [0, 0.35, 0.65, 1];
const WEEKDAY_LABELS = ['M', '', 'W', '', 'F', '', 'S'];

function AxisLabel({ text, className }: { text: string; className?: string }) {
  return (
    <Text
      variant="tiny"
      font="regular"
      color="muted"
      maxFontSizeMultiplier={1}
      className={className}
    >
      {text}
    </Text>
  );
}

function DayCell({ intensity, isToday }: { intensity: number; isToday?: boolean }) {
  const { colors } = useTheme();
  return (
    <View className="h-4 w-4 rounded-xs bg-raised">
      {intensity > 0 && (
        <View
          className="flex-1 rounded-xs"
          style={{ backgroundColor: colors.accent, opacity: INTENSITY_OPACITIES[intensity] }}
        />
      )}
      {isToday && <View className="absolute inset-0 rounded-xs border border-strong" />}
    </View>
  );
}

function WeekColumn({ week, today }: { week: HeatMapWeek; today: string }) {
  const isFirstOfMonth = week.monday.getDate() <= DAYS_PER_WEEK;
  return (
    <View className="w-4 gap-[3px]">
      <AxisLabel text={isFirstOfMonth ? format(week.monday, 'MMM') : ''} className="h-4 w-7" />
      {week.days.map(({ date, intensity }) => (
        <DayCell key={date} intensity={intensity} isToday={date === today} />
      ))}
    </View>
  );
}

export function HeatMapCard() {
  const today = useToday();
  const studyDates = useLearnerStore(state => state.profile.studyDates);
  const activities = useRecentActivity(Infinity);
  const [gridWidth, setGridWidth] = useState(0);
  const weekCount = Math.floor(gridWidth / MIN_COLUMN_WIDTH);
  const weeks = useMemo(
    () => buildHeatMap({ studyDates, activities, today, weekCount }),
    [studyDates, activities, today, weekCount],
  );
  const shownStudyDays = weeks.flatMap(week => week.days).filter(day => day.intensity > 0);

  return (
    <Card className="gap-2 p-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" font="bold">
          Study days
        </Text>
        <Text variant="caption" color="muted">
          {formatCount(studyDates.length, 'day')} in all
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={`You studied on ${formatCount(shownStudyDays.length, 'day')} in the last ${weekCount} weeks`}
        className="flex-row"
      >
        <View className="w-4 gap-[3px] pt-[19px]">
          {WEEKDAY_LABELS.map((label, index) => (
            <AxisLabel key={index} text={label} className="h-4" />
          ))}
        </View>
        <View
          className="flex-1 flex-row justify-between"
          onLayout={event => setGridWidth(event.nativeEvent.layout.width)}
        >
          {weeks.map(week => (
            <WeekColumn key={week.monday.getTime()} week={week} today={today} />
          ))}
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 pt-1">
        <Text variant="caption" color={studyDates.includes(today) ? 'accent' : 'muted'}>
          {studyDates.includes(today) ? 'Studied today' : 'Not yet today'}
        </Text>
        <View aria-hidden className="flex-row items-center gap-[3px]">
          <AxisLabel text="Less" className="pr-0.5" />
          {INTENSITY_OPACITIES.map((_, intensity) => (
            <DayCell key={intensity} intensity={intensity} />
          ))}
          <AxisLabel text="More" className="pl-0.5" />
        </View>
      </View>
    </Card>
  );
}
