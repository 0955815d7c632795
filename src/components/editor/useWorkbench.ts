import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { isWebPage } from '../../../core/browser/isWebPage';
import type { RequestStep } from '../../../core/course/types';
import { normalizeCode } from '../../../core/editor/normalizeCode';
import type { ScriptOptions } from '../../../core/runner/types';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { dismissKeyboard } from '../../services/dismissKeyboard';
import { usePhpRunner } from '../../services/runner/runnerContext';
import { useVisit } from '../browser/useVisit';
import { showToast } from '../ui/Toast';
import type { PaneTab } from './PaneTabs';
import { useDelayedFlag } from './useDelayedFlag';
import { useDraftEditor } from './useDraftEditor';
import { usePaneState } from './usePaneState';
import { useScriptRun } from './useScriptRun';

/** A shorter run shows no spinner, and the second tap of a double tap does not land on Stop. */
const STOP_DELAY_MS = 400;

export interface WorkbenchOptions {
  /** Null keeps no draft. */
  draftKey: string | null;
  starterCode: string;
  /** Its `stdin` is the initial text of the Input tab. */
  scriptOptions?: ScriptOptions;
  /** When given, Run treats the code as a web page and starts its visit with these requests. */
  requests?: RequestStep[];
  /** Whether code that matches `isWebPage` runs as a page. Course code uses `requests` instead. */
  detectsWebPages?: boolean;
  initialTab?: PaneTab;
  startsCollapsed?: boolean;
}

export type WorkbenchModel = ReturnType<typeof useWorkbench>;

/** The state behind a `Workbench`. Typing does not re-render the caller: use `readCode`. */
export function useWorkbench({
  draftKey,
  starterCode,
  scriptOptions = {},
  requests,
  detectsWebPages = false,
  initialTab = 'output',
  startsCollapsed = false,
}: WorkbenchOptions) {
  const runner = usePhpRunner();
  const { editor, isReady } = useDraftEditor(draftKey, starterCode);
  const isEditing = useStore(editor.store, state => state.isEditing);
  const pane = usePaneState(initialTab, startsCollapsed);
  const script = useScriptRun();
  const visit = useVisit();
  const [stdin, setStdin] = useState(scriptOptions.stdin ?? '');
  const singleFlight = useSingleFlight();

  const isRunning = script.isRunning || visit.isLoading;
  const canStop = useDelayedFlag(isRunning, STOP_DELAY_MS);
  const outcome = visit.code === null ? script.outcome : visit.outcome;

  function selectTab(tab: PaneTab): void {
    dismissKeyboard();
    pane.showTab(tab);
  }

  function shouldRunAsPage(code: string): boolean {
    if (requests) return true;
    // Only the learner's own choice can have put a plain script in the Page tab.
    if (pane.tab === 'page' && !isWebPage(visit.code ?? '')) return true;
    return detectsWebPages && isWebPage(code);
  }

  async function runCode(): Promise<void> {
    const code = await editor.readCode();
    if (shouldRunAsPage(code)) {
      selectTab('page');
      script.clearOutcome();
      await visit.startVisit(code, scriptOptions.workspace, requests);
    } else {
      selectTab('output');
      visit.resetVisit();
      await script.runScript(code, { ...scriptOptions, stdin: normalizeCode(stdin) });
    }
  }

  function startRun(): void {
    singleFlight.startAction(runCode);
  }

  function stopRun(): void {
    if (isRunning) runner.stop();
  }

  /** `notice` is shown beside an Undo button. */
  function replaceCode(code: string, notice: string): void {
    const { code: previousCode, documentId } = editor.store.getState();
    if (code === previousCode) return;
    editor.replaceCode(code);
    clearResults();
    const restoreCode = () => {
      // The toast can outlast the document.
      if (editor.store.getState().documentId === documentId) editor.replaceCode(previousCode);
    };
    showToast(notice, { label: 'Undo', onPress: restoreCode });
  }

  function repairCode(): void {
    editor.repairTypography();
    startRun();
  }

  function clearResults(): void {
    stopRun();
    script.clearOutcome();
    visit.resetVisit();
    if (pane.tab === 'page') pane.showTab('output');
  }

  const handleDocumentChange = useEffectEvent(clearResults);
  useEffect(
    () =>
      editor.store.subscribe((state, previousState) => {
        if (state.documentId !== previousState.documentId) handleDocumentChange();
      }),
    [editor],
  );

  // A script left running would block the next screen's first run.
  const handleUnmount = useEffectEvent(stopRun);
  useEffect(() => () => handleUnmount(), []);

  useEffect(() => {
    const line = outcome.status === 'finished' ? outcome.help?.line : null;
    editor.sendRequest({ type: 'markLine', line: line ?? null });
  }, [editor, outcome]);

  return {
    editor,
    pane,
    outcome,
    visit,
    stdin,
    workspace: scriptOptions.workspace ?? {},
    setupCode: scriptOptions.setupCode,
    isReady,
    isEditing,
    canStop,
    startRun,
    stopRun,
    setStdin,
    selectTab,
    replaceCode,
    repairCode,
    readCode: () => editor.readCode(),
    resetCode: () => replaceCode(starterCode, 'Code reset'),
    markLine: (line: number | null) => editor.sendRequest({ type: 'markLine', line }),
    goToLine: (line: number) => editor.sendRequestWithFocus({ type: 'goToLine', line }),
  };
}
