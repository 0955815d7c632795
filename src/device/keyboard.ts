import { Keyboard, Platform } from 'react-native';

// Android sends only the "did" events.
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

export function subscribeToKeyboard(onHeightChange: (height: number) => void): () => void {
  const subscriptions = [
    Keyboard.addListener(SHOW_EVENT, event => onHeightChange(event.endCoordinates.height)),
    Keyboard.addListener(HIDE_EVENT, () => onHeightChange(0)),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}
