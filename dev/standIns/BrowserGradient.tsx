import type { GradientProps } from '../../src/services/device';

export function BrowserGradient({ colors, direction }: GradientProps) {
  const background = `linear-gradient(to ${direction}, ${colors.join(', ')})`;
  return <div style={{ position: 'absolute', inset: 0, background }} />;
}
