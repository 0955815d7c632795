import { ResultView } from '../../components/effects/ResultView';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useOpenNextItem } from '../../hooks/useItemFlow';
import type { ScreenProps } from '../../navigation/routes';
import { course } from '../../services/course';
import { useLevelProgress } from '../../state/progressHooks';
import { describeMilestone } from './describeMilestone';

export function CelebrationScreen({ route, navigation }: ScreenProps<'Celebration'>) {
  const { itemId, milestones } = route.params;
  const [milestone, nextMilestone, ...laterMilestones] = milestones;
  const openNextItem = useOpenNextItem();
  const levelProgress = useLevelProgress();
  const item = course.findItem(itemId);
  if (!item) throw new Error(`No item has itemId "${itemId}".`);
  const description = describeMilestone(milestone, item, levelProgress);

  const openNextScreen = () => {
    if (!navigation.isFocused()) return;
    if (nextMilestone)
      navigation.replace('Celebration', {
        itemId,
        milestones: [nextMilestone, ...laterMilestones],
      });
    else if (milestone.type === 'unit') navigation.popTo('Tabs', { screen: 'Path' });
    else openNextItem(item);
  };

  return (
    <Screen footer={<Button label="Keep going" onPress={openNextScreen} />} plainFooter>
      <ResultView isSuccess {...description} />
    </Screen>
  );
}
