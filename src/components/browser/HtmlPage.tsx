import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { PageAction, PageEvent, PageRequest } from '../../../core/browser/messages';
import { listStylesheets } from '../../../core/browser/responseBody';
import type { RecordedExchange } from '../../../core/course/lessonBlocks';
import type { Workspace } from '../../../core/runner/types';
import { useDevice } from '../../services/device';
import { subscribeToKeyboardDismissal } from '../../services/dismissKeyboard';
import type { WebFrameHandle } from '../../services/webFrame';
import { MAX_FONT_SCALE } from '../ui/Text';
import { StatusStrip } from './StatusStrip';

interface HtmlPageProps {
  /** A new `exchange` replaces the page; a new `entry` scrolls to its fragment. */
  entry: { exchange: RecordedExchange; fragment: string | null };
  workspace: Workspace | undefined;
  /** Without it the page takes no touches, so that its parent scrolls. */
  onAction?: (action: PageAction) => void;
  /** Without it the page fills its parent. */
  height?: number;
  onContentHeightChange?: (contentHeight: number) => void;
}

function sendRequest(frame: WebFrameHandle | null, request: PageRequest): void {
  frame?.postMessage(JSON.stringify(request));
}

export function HtmlPage({
  entry,
  workspace,
  onAction,
  height,
  onContentHeightChange,
}: HtmlPageProps) {
  const { WebFrame } = useDevice();
  const frameRef = useRef<WebFrameHandle>(null);
  const [loadCount, setLoadCount] = useState(0);
  const [crashCount, setCrashCount] = useState(0);
  const [omissions, setOmissions] = useState({ hasScripts: false, hasBlockedResources: false });
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const isInteractive = onAction !== undefined;
  const { exchange } = entry;

  useEffect(() => {
    if (loadCount === 0) return;
    const content = {
      html: exchange.response.body,
      path: exchange.request.path,
      stylesheets: listStylesheets(workspace),
    };
    sendRequest(frameRef.current, { type: 'showPage', content, fontScale, isInteractive });
  }, [loadCount, exchange, workspace, fontScale, isInteractive]);

  useEffect(() => {
    if (loadCount === 0) return;
    sendRequest(frameRef.current, { type: 'scrollToFragment', fragment: entry.fragment });
  }, [loadCount, entry]);

  useEffect(
    () => subscribeToKeyboardDismissal(() => sendRequest(frameRef.current, { type: 'blur' })),
    [],
  );

  function handleMessage(text: string): void {
    const event = JSON.parse(text) as PageEvent;
    if (event.type === 'pageShown') setOmissions(event);
    else if (event.type === 'heightChanged') onContentHeightChange?.(event.height);
    else onAction?.(event);
  }

  return (
    <>
      <View
        className={`bg-paper ${height === undefined ? 'flex-1' : ''}`}
        style={{ height, pointerEvents: isInteractive ? 'auto' : 'none' }}
      >
        <WebFrame
          key={crashCount}
          ref={frameRef}
          page="browser"
          accessibilityLabel="Web page"
          onLoad={() => setLoadCount(count => count + 1)}
          onMessage={handleMessage}
          onCrash={() => setCrashCount(count => count + 1)}
        />
      </View>
      {omissions.hasScripts && (
        <StatusStrip
          tone="warning"
          icon="shieldWarning"
          message="A script in this page was not run."
        />
      )}
      {omissions.hasBlockedResources && !omissions.hasScripts && (
        <StatusStrip tone="neutral" icon="info" message="Linked images and files are not loaded." />
      )}
    </>
  );
}
