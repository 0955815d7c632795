import { type PropsWithChildren, useEffect, useRef, useState } from 'react';
import { AppState, View } from 'react-native';
import { useDevice } from '../../services/device';
import { PhpRunnerContext, RunnerStatusContext } from '../../services/runner/runnerContext';
import { createRunnerHost, INITIAL_HOST_STATE } from '../../services/runner/runnerHost';
import type { WebFrameHandle } from '../../services/webFrame';

/** Starts PHP behind `children`. Mount it at the root: iOS suspends a WebView outside a window. */
export function RunnerProvider({ children }: PropsWithChildren) {
  const { WebFrame } = useDevice();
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
      <View
        aria-hidden
        className="pointer-events-none absolute left-0 top-0 h-px w-px overflow-hidden"
      >
        {frameKey !== null && (
          <WebFrame
            key={frameKey}
            ref={frameRef}
            page="runner"
            accessibilityLabel="PHP runner"
            onLoad={() => host.handleLoad(frameKey, text => frameRef.current?.postMessage(text))}
            onMessage={text => host.handleMessage(frameKey, text)}
            onCrash={() => host.handleCrash(frameKey)}
          />
        )}
      </View>
      <RunnerStatusContext value={status}>{children}</RunnerStatusContext>
    </PhpRunnerContext>
  );
}
