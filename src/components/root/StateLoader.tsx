import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useDevice } from '../../services/device';
import { loadState } from '../../state/loadState';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenScroll } from '../ui/Screen';

/** The timer fires after the frame that the animation callback precedes. */
function waitForPaint(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen footer={<Button label="Try again" onPress={resetErrorBoundary} />} plainFooter>
      <ScreenScroll className="justify-center">
        <EmptyState
          title="Something went wrong"
          message="Nothing you saved has been changed. Try again, or close Trunkline and open it again."
        />
      </ScreenScroll>
    </Screen>
  );
}

function PendingLoad({ onLoad }: { onLoad: (isLoaded: true) => void }) {
  const { storage } = useDevice();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    loadState(storage, waitForPaint).then(() => onLoad(true), showBoundary);
  }, [storage, onLoad, showBoundary]);
  return null;
}

/** Renders `children` once the stored state has loaded. A failed load or render offers a retry. */
export function StateLoader({ children }: { children: ReactNode }) {
  const { hideSplash } = useDevice();
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <ErrorBoundary FallbackComponent={ErrorScreen} onError={hideSplash}>
      {isLoaded ? children : <PendingLoad onLoad={setIsLoaded} />}
    </ErrorBoundary>
  );
}
