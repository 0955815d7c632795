import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { WebView } from 'react-native-webview';
import type { WebFrameProps } from '../services/webFrame';

function getPagesUrl(): string {
  return Platform.OS === 'android'
    ? 'file:///android_asset/webview/'
    : encodeURI(`file://${BlobUtil.fs.dirs.MainBundleDir}/webview/`);
}

/** Matches by suffix because iOS reports the bundle both with and without a /private prefix. */
function isPageUrl(url: string, page: string): boolean {
  const isInlineFrame = url === 'about:srcdoc' || url === 'about:blank';
  return (
    isInlineFrame || (url.startsWith('file:///') && url.endsWith(`/webview/${page}/index.html`))
  );
}

export function PhoneWebFrame({
  ref,
  page,
  accessibilityLabel,
  onLoad,
  onMessage,
  onCrash,
}: WebFrameProps) {
  const webView = useRef<WebView>(null);
  useImperativeHandle(
    ref,
    () => ({
      postMessage: text => webView.current?.postMessage(text),
      requestFocus: () => webView.current?.requestFocus(),
    }),
    [],
  );
  const pagesUrl = getPagesUrl();
  return (
    <WebView
      ref={webView}
      accessibilityLabel={accessibilityLabel}
      source={{ uri: `${pagesUrl}${page}/index.html` }}
      allowingReadAccessToURL={pagesUrl}
      // A URL outside this list opens in the system browser, so the callback filters URLs instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => isPageUrl(request.url, page)}
      onLoad={() => onLoad()}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onRenderProcessGone={() => onCrash()}
      onContentProcessDidTerminate={() => onCrash()}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      // Each page scrolls inside itself and applies the font scale that the app sends it.
      scrollEnabled={false}
      textZoom={100}
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      overScrollMode="never"
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
