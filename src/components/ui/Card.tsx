import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

const borders = { divider: 'border-divider', accent: 'border-accent', error: 'border-error' };

type CardProps = {
  border?: keyof typeof borders;
  /** Layout and padding; a card has no padding of its own. */
  className?: string;
  children: ReactNode;
} & ({ onPress: () => void; label: string } | { onPress?: never; label?: never });

export function Card({ border = 'divider', className = '', onPress, label, children }: CardProps) {
  const classes = `overflow-hidden rounded-xl border bg-card ${borders[border]} ${className}`;
  if (!onPress) return <View className={classes}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`${classes} active:bg-raised`}
    >
      {children}
    </Pressable>
  );
}
