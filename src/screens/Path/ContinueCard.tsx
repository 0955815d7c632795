import { Pressable, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useDevice } from '../../services/device';
import { useTheme } from '../../theme/theme';

interface ContinueCardProps {
  caption: string;
  title: string;
  icon: 'play' | 'certificate';
  onPress: () => void;
}

export function ContinueCard({ caption, title, icon, onPress }: ContinueCardProps) {
  const { Gradient } = useDevice();
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={`${caption}: ${title}`}
      onPress={onPress}
      className="flex-row items-center gap-3 overflow-hidden rounded-xl bg-primary p-4 active:opacity-80"
    >
      <Gradient colors={[colors.primaryPressed, colors.primary]} direction="right" />
      <View className="flex-1">
        <Text variant="caption" color="onPrimary">
          {caption}
        </Text>
        <Text variant="title" color="onPrimary">
          {title}
        </Text>
      </View>
      <View className="h-11 w-11 items-center justify-center rounded-full bg-paper">
        <Icon name={icon} color="primaryPressed" weight="fill" />
      </View>
    </Pressable>
  );
}
