import { useState } from 'react';
import type { PaneTab } from './PaneTabs';

/** Fits the tabs and an error's explanation on a small phone. */
const MIN_DEFAULT_HEIGHT = 220;
const MIN_TALL_HEIGHT = 340;

// Fractions of the workbench's height.
const MIN_READABLE_FRACTION = 0.25;
const DEFAULT_FRACTION = 0.38;
const TALL_FRACTION = 0.6;
const FULL_FRACTION = 1;

/** The output pane's selected tab and height. */
export function usePaneState(initialTab: PaneTab, startsCollapsed: boolean) {
  const [tab, setTab] = useState(initialTab);
  /** Null is the tab's default height, and 0 leaves only the row of tabs. */
  const [chosenFraction, setChosenFraction] = useState(startsCollapsed ? 0 : null);
  return {
    tab,
    isOpen: chosenFraction !== 0,
    getHeight: (workbenchHeight: number) => {
      if (chosenFraction !== null) return workbenchHeight * chosenFraction;
      if (tab === 'page' || tab === 'custom')
        return Math.max(workbenchHeight * TALL_FRACTION, MIN_TALL_HEIGHT);
      return Math.max(workbenchHeight * DEFAULT_FRACTION, MIN_DEFAULT_HEIGHT);
    },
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
