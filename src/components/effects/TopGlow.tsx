import { View } from 'react-native';
import { useDevice } from '../../services/device';
import { useTheme } from '../../theme/theme';
import type { ColorName } from '../../theme/tokens';

/** Tints the top of a Screen, fading into the page. Render it as the first child. */
export function TopGlow({ color }: { color: ColorName }) {
  const { Gradient } = useDevice();
  const { colors } = useTheme();
  return (
    <View className="absolute inset-x-0 top-0 h-80">
      <Gradient colors={[colors[color], colors.page]} direction="bottom" />
    </View>
  );
}
