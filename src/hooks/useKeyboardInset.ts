import { useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Android sends only the "did" events.
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

let keyboardHeight = 0;

function subscribeToKeyboard(onChange: () => void): () => void {
  const setHeight = (height: number) => {
    keyboardHeight = height;
    onChange();
  };
  const subscriptions = [
    Keyboard.addListener(SHOW_EVENT, event => setHeight(event.endCoordinates.height)),
    Keyboard.addListener(HIDE_EVENT, () => setHeight(0)),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** How much of the window's bottom the keyboard covers; 0 while it is closed. */
export function useKeyboardInset(): number {
  const height = useSyncExternalStore(subscribeToKeyboard, () => keyboardHeight);
  const { bottom } = useSafeAreaInsets();
  // Android's height leaves out the navigation bar, which an edge-to-edge window extends under.
  return height > 0 && Platform.OS === 'android' ? height + bottom : height;
}
