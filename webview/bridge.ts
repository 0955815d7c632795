declare global {
  interface Window {
    ReactNativeWebView: { postMessage(text: string): void };
  }
}

/** A page only answers: it sends nothing before the app's first message. */
export function sendToApp<Message>(message: Message): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function listenToApp<Message>(handleMessage: (message: Message) => void): void {
  // Android dispatches on `document` and iOS on `window`; the capture phase on `window` sees both.
  window.addEventListener(
    'message',
    (event: MessageEvent<string>) => {
      // The app dispatches synthetic events. A trusted one came from a frame's postMessage().
      if (!event.isTrusted) handleMessage(JSON.parse(event.data) as Message);
    },
    { capture: true },
  );
}
