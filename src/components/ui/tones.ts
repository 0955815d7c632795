import type { ColorName } from '../../theme/tokens';

export type Tone = 'neutral' | 'accent' | 'info' | 'warning' | 'error' | 'violet';

/** A text colour and the tinted background that it is legible on. */
export const tones: Record<Tone, { color: ColorName; background: string }> = {
  neutral: { color: 'muted', background: 'bg-raised' },
  accent: { color: 'accent', background: 'bg-accent-tint' },
  info: { color: 'info', background: 'bg-info-tint' },
  warning: { color: 'warning', background: 'bg-warning-tint' },
  error: { color: 'error', background: 'bg-error-tint' },
  violet: { color: 'violet', background: 'bg-violet-tint' },
};
