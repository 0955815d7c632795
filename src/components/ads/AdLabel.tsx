import { View } from 'react-native';
import { Text } from '../ui/Text';

export function AdLabel() {
  return (
    <View className="rounded-sm border border-control px-1.5">
      <Text variant="overline" color="body">
        Ad
      </Text>
    </View>
  );
}
