import { View } from 'react-native';
import { PRIVACY_POLICY } from '../../../core/privacy';
import { Card } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';

export function PrivacyScreen() {
  return (
    <Screen>
      <ScreenHeader leading="back" title="Privacy" />
      <ScreenScroll className="gap-5">
        <Card className="flex-row items-center gap-3 p-3.5">
          <IconCircle icon="shieldCheck" size={44} />
          <Text font="semibold" className="flex-1">
            {PRIVACY_POLICY.summary}
          </Text>
        </Card>
        {PRIVACY_POLICY.sections.map(({ title, paragraphs }) => (
          <View key={title} className="gap-2">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {paragraphs.map(paragraph => (
              <Text key={paragraph} color="body">
                {paragraph}
              </Text>
            ))}
          </View>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
