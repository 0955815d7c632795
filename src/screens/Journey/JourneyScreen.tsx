import { View } from 'react-native';
import { formatCount } from '../../../core/format';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useOpenItem } from '../../hooks/useOpenItem';
import { useAppNavigation } from '../../navigation/routes';
import {
  useContinueItem,
  useRecentActivity,
  useStreak,
  useUnitSummaries,
} from '../../state/progressHooks';
import { CertificateCard } from './CertificateCard';
import { HeatMapCard } from './HeatMapCard';
import { LevelCard } from './LevelCard';
import { RecentActivity } from './RecentActivity';
import { StatCard } from './StatCard';
import { UnitProgressList } from './UnitProgressList';

const RECENT_ACTIVITY_COUNT = 5;

function EmptyJourneyCard() {
  const continueItem = useContinueItem();
  const openItem = useOpenItem();
  return (
    <Card>
      <EmptyState
        title="Your journey starts here"
        message="One short lesson earns your first XP, starts your streak and colours in today."
      >
        {continueItem && (
          <Button
            label="Earn your first XP"
            icon="play"
            size="small"
            onPress={() => openItem(continueItem.id)}
          />
        )}
      </EmptyState>
    </Card>
  );
}

export function JourneyScreen() {
  const navigation = useAppNavigation();
  const streak = useStreak();
  const summaries = useUnitSummaries();
  const activities = useRecentActivity(RECENT_ACTIVITY_COUNT);
  const doneUnitCount = summaries.filter(summary => summary.status === 'done').length;

  return (
    <Screen>
      <ScreenHeader title="My Journey">
        <View className="-mr-2.5">
          <IconButton
            icon="gear"
            label="Settings"
            size={24}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      </ScreenHeader>
      <ScreenScroll>
        {activities.length === 0 && <EmptyJourneyCard />}
        <LevelCard />
        <View className="flex-row gap-3">
          <StatCard
            icon="fire"
            iconColor={streak > 0 ? 'gold' : 'muted'}
            value={formatCount(streak, 'day')}
            label="Streak"
          />
          <StatCard
            icon="flagCheckered"
            iconColor={doneUnitCount > 0 ? 'accent' : 'muted'}
            value={`${doneUnitCount} of ${summaries.length}`}
            label="Units done"
          />
        </View>
        <HeatMapCard />
        <CertificateCard remainingUnitCount={summaries.length - doneUnitCount} />
        <View className="mt-2 gap-5">
          {activities.length > 0 && <RecentActivity activities={activities} />}
          <UnitProgressList summaries={summaries} />
        </View>
      </ScreenScroll>
    </Screen>
  );
}
