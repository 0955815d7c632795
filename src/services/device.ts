import { createContext, useContext, type ComponentType, type ReactNode } from 'react';
import type { AdSlot } from './ads';
import type { Backend } from './backend/backend';
import type { Billing } from './billing';
import type { Documents } from './documents';
import type { Reminders } from './reminders';
import type { KeyValueStorage } from './storage';
import type { TimePickerProps } from './timePicker';
import type { TokenStore } from './tokenStore';
import type { WebFrameProps } from './webFrame';

export interface Haptics {
  play(effect: 'success' | 'error' | 'key'): void;
}

export interface PagerProps {
  pages: ReactNode[];
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

/** Fills its parent, behind the siblings that follow it. */
export interface GradientProps {
  colors: [string, string];
  direction: 'right' | 'bottom';
}

/** Everything that differs between a phone and a browser. The entry point builds it. */
export interface Device {
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  /** Null in a build with no server address. */
  backend: Backend | null;
  billing: Billing;
  ads: AdSlot;
  reminders: Reminders;
  documents: Documents;
  clipboard: { setString(text: string): void };
  haptics: Haptics;
  /** Reports the soft keyboard's height, 0 once it closes. Returns a function that unsubscribes. */
  subscribeToKeyboard: (onHeightChange: (height: number) => void) => () => void;
  hideSplash: () => void;
  /** Makes the keyboard, pickers and system bars follow the learner's choice. */
  setNativeAppearance: (appearance: 'system' | 'light' | 'dark') => void;
  WebFrame: ComponentType<WebFrameProps>;
  Pager: ComponentType<PagerProps>;
  Gradient: ComponentType<GradientProps>;
  TimePicker: ComponentType<TimePickerProps>;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('useDevice() was called outside DeviceContext.');
  return device;
}
