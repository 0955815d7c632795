import { Pressable } from 'react-native';
import type { ColorName } from '../../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'strong',
  size = 22,
  disabled,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-lg active:opacity-50 ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}
