import { Pressable, View } from 'react-native';
import { formatCount, formatNumber } from '../../../core/format';
import { AdBanner } from '../../components/ads/AdBanner';
import { Badge } from '../../components/ui/Badge';
import { IconButton } from '../../components/ui/IconButton';
import { Mark } from '../../components/ui/Mark';
import { CONTENT_COLUMN, Screen, ScreenScroll } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useOpenItem } from '../../hooks/useOpenItem';
import { useAppNavigation } from '../../navigation/routes';
import { course } from '../../services/course';
import {
  useContinueItem,
  useLevelProgress,
  useStreak,
  useUnitSummaries,
} from '../../state/progressHooks';
import { ContinueCard } from './ContinueCard';
import { PathUnit } from './PathUnit';

function PathHeader() {
  const navigation = useAppNavigation();
  const streak = useStreak();
  const xpText = `${formatNumber(useLevelProgress().xp)} XP`;
  return (
    <View className={`${CONTENT_COLUMN} min-h-14 flex-row items-center`}>
      <Mark size={32} />
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        className="flex-1 pl-1.5"
      >
        Trunkline
      </Text>
      <Pressable
        role="button"
        aria-label={`${xpText}, streak of ${formatCount(streak, 'day')}`}
        onPress={() => navigation.navigate('Tabs', { screen: 'Journey' })}
        className="min-h-11 flex-row items-center gap-1.5 active:opacity-60"
      >
        <Badge icon="fire" text={String(streak)} tone={streak > 0 ? 'warning' : 'neutral'} />
        <Badge text={xpText} />
      </Pressable>
      <View className="-mr-3">
        <IconButton
          icon="magnifyingGlass"
          label="Search lessons"
          onPress={() => navigation.navigate('Search')}
        />
      </View>
    </View>
  );
}

export function PathScreen() {
  const navigation = useAppNavigation();
  const openItem = useOpenItem();
  const summaries = useUnitSummaries();
  const nextItem = useContinueItem();
  const verb = summaries.some(summary => summary.doneCount > 0) ? 'Continue' : 'Start';
  return (
    <Screen>
      <PathHeader />
      <ScreenScroll className="gap-4">
        {nextItem ? (
          <ContinueCard
            icon="play"
            caption={`${verb} · ${course.getUnit(nextItem.unitId).title}`}
            title={nextItem.title}
            onPress={() => openItem(nextItem.id)}
          />
        ) : (
          <ContinueCard
            icon="certificate"
            caption="Course complete"
            title="Your certificate"
            onPress={() => navigation.navigate('Certificate')}
          />
        )}
        <View>
          {summaries.map((summary, index) => (
            <PathUnit
              key={summary.unit.id}
              summary={summary}
              isCurrent={summary.unit.id === nextItem?.unitId}
              isLast={index === summaries.length - 1}
            />
          ))}
        </View>
      </ScreenScroll>
      <AdBanner placement="path" />
    </Screen>
  );
}
