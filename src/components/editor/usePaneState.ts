import { useState } from 'react';
import type { PaneTab } from './PaneTabs';

// Heights are fractions of the workbench's height.
const MIN_READABLE_FRACTION = 0.25;
const DEFAULT_FRACTION = 0.38;
const PAGE_FRACTION = 0.55;
const FULL_FRACTION = 1;

/** The output pane's selected tab and height. */
export function usePaneState(initialTab: PaneTab) {
  const [tab, setTab] = useState(initialTab);
  /** Null until the learner resizes the pane. */
  const [chosenFraction, setChosenFraction] = useState<number | null>(null);
  return {
    tab,
    heightFraction: chosenFraction ?? (tab === 'page' ? PAGE_FRACTION : DEFAULT_FRACTION),
    setHeightFraction: setChosenFraction,
    toggleHeight: () => setChosenFraction(fraction => (fraction === null ? FULL_FRACTION : null)),
    /** Also reopens a pane that has been dragged too low to read. */
    showTab: (nextTab: PaneTab) => {
      setTab(nextTab);
      setChosenFraction(fraction =>
        fraction !== null && fraction >= MIN_READABLE_FRACTION ? fraction : null,
      );
    },
  };
}
