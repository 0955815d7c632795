import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import type { ColorName } from '../../theme/tokens';
import { icons, type IconName } from './icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  weight?: 'regular' | 'bold' | 'fill';
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'muted', weight = 'regular' }: IconProps) {
  const { colors } = useTheme();
  const Glyph = icons[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} weight={weight} />
    </View>
  );
}
