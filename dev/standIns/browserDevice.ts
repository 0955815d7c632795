import type { Device } from '../../src/services/device';
import { devAds } from './ads';
import { devBackend } from './backend';
import { devBilling } from './billing';
import { BrowserGradient } from './BrowserGradient';
import { BrowserPager } from './BrowserPager';
import { BrowserTimePicker } from './BrowserTimePicker';
import { BrowserWebFrame } from './BrowserWebFrame';
import { devDocuments } from './documents';
import { subscribeToKeyboard } from './keyboard';
import { devReminders } from './reminders';
import { devStorage } from './storage';
import { devTokenStore } from './tokenStore';

const doNothing = () => undefined;

export const browserDevice: Device = {
  storage: devStorage,
  tokenStore: devTokenStore,
  backend: devBackend,
  billing: devBilling,
  ads: devAds,
  reminders: devReminders,
  documents: devDocuments,
  clipboard: { setString: text => void navigator.clipboard.writeText(text) },
  haptics: { play: doNothing },
  subscribeToKeyboard,
  hideSplash: doNothing,
  setNativeAppearance: doNothing,
  WebFrame: BrowserWebFrame,
  Pager: BrowserPager,
  Gradient: BrowserGradient,
  TimePicker: BrowserTimePicker,
};
