import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../services/device';

const END_POINTS = { right: { x: 1, y: 0 }, bottom: { x: 0, y: 1 } };

export function PhoneGradient({ colors, direction }: GradientProps) {
  return (
    <LinearGradient
      colors={colors}
      start={{ x: 0, y: 0 }}
      end={END_POINTS[direction]}
      style={StyleSheet.absoluteFill}
    />
  );
}
