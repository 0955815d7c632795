import type { ReactNode } from 'react';
import { View } from 'react-native';

interface BrowserWindowProps {
  toolbar: ReactNode;
  /** Layout classes only. */
  className?: string;
  children: ReactNode;
}

export function BrowserWindow({ toolbar, className = '', children }: BrowserWindowProps) {
  return (
    <View className={`overflow-hidden rounded-xl border border-control bg-card ${className}`}>
      <View className="h-11 flex-row items-center bg-raised">{toolbar}</View>
      {children}
    </View>
  );
}
