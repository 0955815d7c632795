import { useState } from 'react';

function createSingleFlight() {
  let isPending = false;
  return {
    isPending: () => isPending,
    /** Ignores `action` while an earlier one has not settled. */
    startAction(action: () => Promise<void>): void {
      if (isPending) return;
      isPending = true;
      void action().finally(() => {
        isPending = false;
      });
    },
  };
}

/** Runs one asynchronous action at a time. The returned object is stable across renders. */
export function useSingleFlight() {
  const [singleFlight] = useState(createSingleFlight);
  return singleFlight;
}
