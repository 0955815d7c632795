import { useMemo, useState } from 'react';
import { VisitController } from '../../../core/browser/visitController';
import { EMPTY_VISIT } from '../../../core/browser/visitSnapshot';
import type { RequestStep } from '../../../core/course/types';
import type { Workspace } from '../../../core/runner/types';
import { usePhpRunner } from '../../services/runner/runnerContext';
import { createFinishedRun, IDLE_OUTCOME, type RunOutcome } from '../editor/runOutcome';
import { showToast } from '../ui/Toast';

export type Visit = ReturnType<typeof useVisit>;

/** The state behind a `PageView`. Cookies and files last until `startVisit` or `resetVisit`. */
export function useVisit() {
  const runner = usePhpRunner();
  const [snapshot, setSnapshot] = useState(EMPTY_VISIT);
  const [controller] = useState(() => new VisitController(runner, setSnapshot));
  const { code, result, error } = snapshot;

  const outcome = useMemo((): RunOutcome => {
    if (error) return { status: 'interrupted', error };
    return code !== null && result ? createFinishedRun(code, result) : IDLE_OUTCOME;
  }, [code, result, error]);

  /** Sends `requests` in order, or `GET /` if there are none. */
  function startVisit(script: string, workspace?: Workspace, requests?: RequestStep[]) {
    const hasPostedData = snapshot.exchanges.some(({ request }) => request.method !== 'GET');
    if (hasPostedData && !requests)
      showToast('Run starts a new visit, with no session, files or saved rows.');
    return controller.start(script, workspace, requests);
  }

  return {
    ...snapshot,
    controller,
    outcome,
    startVisit,
    resetVisit: () => controller.reset(),
  };
}
