import { View } from 'react-native';
import { version as appVersion } from '../../../package.json';
import { ListGroup, ListRow } from '../../components/ui/ListGroup';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useAppNavigation } from '../../navigation/routes';
import { course } from '../../services/course';
import { updateDeviceSettings, useDeviceStore } from '../../state/deviceStore';
import { AccountSection } from './AccountSection';
import { DeleteDataSection } from './DeleteDataSection';
import { FontSizeSection } from './FontSizeSection';
import { PremiumSection } from './PremiumSection';
import { ReminderSection } from './ReminderSection';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

function AppearanceSection() {
  const appearance = useDeviceStore(state => state.appearance);
  return (
    <ListGroup caption="Appearance">
      <View className="p-2">
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={value => updateDeviceSettings({ appearance: value })}
        />
      </View>
    </ListGroup>
  );
}

function AboutSection() {
  const navigation = useAppNavigation();
  return (
    <ListGroup caption="About">
      <ListRow icon="shieldCheck" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      <ListRow
        icon="fileCode"
        label="Open-source licences"
        onPress={() => navigation.navigate('Licenses')}
      />
      <ListRow icon="info" label="App version" value={appVersion} />
      <ListRow icon="bookOpen" label="Course version" value={String(course.contentVersion)} />
    </ListGroup>
  );
}

export function SettingsScreen() {
  return (
    <Screen>
      <ScreenHeader leading="back" title="Settings" />
      <ScreenScroll className="gap-5">
        <AccountSection />
        <ReminderSection />
        <FontSizeSection />
        <AppearanceSection />
        <PremiumSection />
        <AboutSection />
        <DeleteDataSection />
      </ScreenScroll>
    </Screen>
  );
}
