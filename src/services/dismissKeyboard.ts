import { Keyboard } from 'react-native';

const listeners = new Set<() => void>();

/** `Keyboard.dismiss()` blurs only native fields, so each WebView with fields also subscribes. */
export function dismissKeyboard(): void {
  Keyboard.dismiss();
  listeners.forEach(listener => listener());
}

/**
 * Also calls `blurPage` when the system hides the keyboard: on iOS, a tap on a field that has kept
 * its focus would not bring the keyboard back.
 */
export function subscribeToKeyboardDismissal(blurPage: () => void): () => void {
  const subscription = Keyboard.addListener('keyboardDidHide', blurPage);
  listeners.add(blurPage);
  return () => {
    subscription.remove();
    listeners.delete(blurPage);
  };
}
