import type { Ref } from 'react';

/** A directory under webview/. */
export type WebPageName = 'runner' | 'editor' | 'browser' | 'lettering';

export interface WebFrameHandle {
  postMessage(text: string): void;
  /** Gives the frame native focus, which Android needs before a page can raise the keyboard. */
  requestFocus(): void;
}

/** Shows one of the app's bundled pages, filling its parent. */
export interface WebFrameProps {
  ref?: Ref<WebFrameHandle>;
  page: WebPageName;
  accessibilityLabel: string;
  /** The page's scripts have run and it accepts messages. The app always sends the first one. */
  onLoad: () => void;
  onMessage: (text: string) => void;
  /** The system ended the page's process. Remount the frame with a new `key`. */
  onCrash: () => void;
}
