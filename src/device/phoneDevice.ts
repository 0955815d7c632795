import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance } from 'react-native';
import { createHttpBackend } from '../services/backend/httpBackend';
import type { Device } from '../services/device';
import { createServerAds } from '../services/serverAds';
import { phoneBilling } from './billing';
import { serverUrl } from './config';
import { phoneDocuments } from './documents';
import { phoneHaptics } from './haptics';
import { subscribeToKeyboard } from './keyboard';
import { PhoneGradient } from './PhoneGradient';
import { PhonePager } from './PhonePager';
import { PhoneTimePicker } from './PhoneTimePicker';
import { PhoneWebFrame } from './PhoneWebFrame';
import { phoneReminders } from './reminders';
import { hideSplash } from './splash';
import { phoneStorage } from './storage';
import { phoneTokenStore } from './tokenStore';

const backend = serverUrl === null ? null : createHttpBackend(serverUrl);

export const phoneDevice: Device = {
  storage: phoneStorage,
  tokenStore: phoneTokenStore,
  backend,
  billing: phoneBilling,
  ads: createServerAds(backend),
  reminders: phoneReminders,
  documents: phoneDocuments,
  clipboard: Clipboard,
  haptics: phoneHaptics,
  subscribeToKeyboard,
  hideSplash,
  setNativeAppearance: appearance =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  WebFrame: PhoneWebFrame,
  Pager: PhonePager,
  Gradient: PhoneGradient,
  TimePicker: PhoneTimePicker,
};
