import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Mark } from '../../components/ui/Mark';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../navigation/routes';

export function ThankYou() {
  const navigation = useAppNavigation();
  useAnnouncement('Premium is active. Thank you.');
  return (
    <Screen footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <ScreenHeader title="Premium" leading="close" />
      <ScreenScroll className="items-center justify-center gap-3">
        <Mark size={128} />
        <Badge text="Premium is active" icon="crown" />
        <Text role="heading" variant="display" className="text-center">
          Thank you
        </Text>
        <Text color="body" className="max-w-dialog text-center">
          The ads are gone for good. On a new phone, just use Restore purchases in Settings.
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
