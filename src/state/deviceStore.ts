import * as v from 'valibot';
import { create } from 'zustand';
import { DEVICE_ROW_KEY } from './storage/rowKeys';
import { getRowStore } from './storage/rowStore';

export const deviceSettingsSchema = v.object({
  appearance: v.picklist(['system', 'light', 'dark']),
  /** The last entitlement that the store reported. */
  isPremium: v.boolean(),
  remindersAllowed: v.boolean(),
  /** Milliseconds since the epoch. */
  lastInterstitialAt: v.nullable(v.number()),
});

export type DeviceSettings = v.InferOutput<typeof deviceSettingsSchema>;

/** Settings of this phone. They are never synced, and they survive sign-out and deletion. */
export const useDeviceStore = create<DeviceSettings>(() => ({
  appearance: 'system',
  isPremium: false,
  remindersAllowed: false,
  lastInterstitialAt: null,
}));

export function updateDeviceSettings(patch: Partial<DeviceSettings>): void {
  useDeviceStore.setState(patch);
  getRowStore().writeRow(DEVICE_ROW_KEY, useDeviceStore.getState());
}
