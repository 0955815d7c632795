import { create } from 'zustand';

/** About the share of the screen that a phone's keyboard takes. */
const KEYBOARD_HEIGHT_FRACTION = 0.4;
const FOCUS_POLL_MS = 100;

export const useKeyboardSimulation = create(() => ({ isEnabled: false }));

function isTextFocused({ activeElement }: Document): boolean {
  const frameDocument = (activeElement as HTMLIFrameElement | null)?.contentDocument;
  if (frameDocument) return isTextFocused(frameDocument);
  return activeElement?.matches('input:read-write, textarea, [contenteditable]') ?? false;
}

/** Covers the bottom of the app while text has focus. It polls, since focus events stay in their frame. */
export function subscribeToKeyboard(onHeightChange: (height: number) => void): () => void {
  const timer = setInterval(() => {
    const isOpen = useKeyboardSimulation.getState().isEnabled && isTextFocused(document);
    const height = isOpen ? Math.round(document.body.clientHeight * KEYBOARD_HEIGHT_FRACTION) : 0;
    document.getElementById('keyboard')?.style.setProperty('height', `${height}px`);
    onHeightChange(height);
  }, FOCUS_POLL_MS);
  return () => clearInterval(timer);
}
