import { createContext, useContext } from 'react';

export const KeyboardInsetContext = createContext(0);

/** How much of the window's bottom the keyboard covers; 0 while it is closed. */
export function useKeyboardInset(): number {
  return useContext(KeyboardInsetContext);
}
