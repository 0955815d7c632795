import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import type { WebFrameProps } from '../../src/services/webFrame';

const CRASH_EVENT = 'webviewcrash';

/** An iframe that exchanges messages with its page as react-native-webview does on iOS. */
export function BrowserWebFrame({ ref, page, accessibilityLabel, ...handlers }: WebFrameProps) {
  const iframe = useRef<HTMLIFrameElement>(null);
  const latestHandlers = useRef(handlers);
  useLayoutEffect(() => {
    latestHandlers.current = handlers;
  });

  useLayoutEffect(() => {
    const reportCrash = () => latestHandlers.current.onCrash();
    window.addEventListener(CRASH_EVENT, reportCrash);
    return () => window.removeEventListener(CRASH_EVENT, reportCrash);
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: data =>
        queueMicrotask(() =>
          iframe.current?.contentWindow?.dispatchEvent(new MessageEvent('message', { data })),
        ),
      requestFocus: () => iframe.current?.contentWindow?.focus(),
    }),
    [],
  );

  function connectPage() {
    const postMessage = (text: string) =>
      queueMicrotask(() => latestHandlers.current.onMessage(text));
    Object.assign(iframe.current?.contentWindow ?? {}, { ReactNativeWebView: { postMessage } });
    handlers.onLoad();
  }

  return (
    <iframe
      ref={iframe}
      title={accessibilityLabel}
      src={`/webview/${page}/index.html`}
      onLoad={connectPage}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
    />
  );
}

/** Acts as Android does when it ends the renderer process that all WebViews share. */
export function crashWebFrames(): void {
  window.dispatchEvent(new Event(CRASH_EVENT));
}
