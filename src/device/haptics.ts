import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../services/device';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  error: 'notificationError',
  key: 'impactLight',
} as const;

export const phoneHaptics: Haptics = { play: effect => trigger(FEEDBACK_TYPES[effect]) };
