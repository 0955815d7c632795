import { type PropsWithChildren, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { PhpRunnerContext, RunnerStatusContext } from '../../services/runner/runnerContext';
import { createRunnerHost, INITIAL_HOST_STATE } from '../../services/runner/runnerHost';
import type { WebFrameHandle } from '../../services/webFrame';
import { HiddenWebFrame } from '../ui/HiddenWebFrame';

/** Starts PHP behind `children`. Mount it at the root: iOS suspends a WebView outside a window. */
export function RunnerProvider({ children }: PropsWithChildren) {
  const frameRef = useRef<WebFrameHandle>(null);
  const [{ status, frameKey }, setHostState] = useState(INITIAL_HOST_STATE);
  const [host] = useState(() => createRunnerHost(setHostState));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      host.setAppActive(appState === 'active'),
    );
    return () => {
      subscription.remove();
      host.runner.stop();
    };
  }, [host]);

  return (
    <PhpRunnerContext value={host.runner}>
      {frameKey !== null && (
        <HiddenWebFrame
          key={frameKey}
          ref={frameRef}
          page="runner"
          accessibilityLabel="PHP runner"
          onLoad={() => host.handleLoad(frameKey, text => frameRef.current?.postMessage(text))}
          onMessage={text => host.handleMessage(frameKey, text)}
          onCrash={() => host.handleCrash(frameKey)}
        />
      )}
      <RunnerStatusContext value={status}>{children}</RunnerStatusContext>
    </PhpRunnerContext>
  );
}
