import type { ReactElement } from 'react';
import { CircularProgress } from 'react-native-circular-progress';
import { useTheme } from '../../theme/theme';

export function ProgressRing({
  percent,
  size,
  children,
}: {
  percent: number;
  size: number;
  children: ReactElement;
}) {
  const { colors } = useTheme();
  return (
    <CircularProgress
      size={size}
      width={4}
      fill={percent}
      rotation={0}
      tintColor={colors.mint}
      backgroundColor={colors.control}
    >
      {() => children}
    </CircularProgress>
  );
}
