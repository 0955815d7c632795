import { normalizeCode } from '../editor/normalizeCode';
import type { RunResult } from '../runner/types';
import { parseDiagnostics } from './diagnostics';
import { explainDiagnostic } from './explainDiagnostic';
import { explainLimit } from './explainLimit';
import { explainOpenTag } from './explainOpenTag';
import { explainTypography } from './explainTypography';
import { parseSource } from './source';
import type { ErrorHelp } from './types';

/**
 * Explains in plain words what went wrong when `code` gave `result`. Returns null for valid code.
 * `setupCode` holds the statements that preset variables for the run, if any did.
 */
export function explainRun(code: string, result: RunResult, setupCode?: string): ErrorHelp | null {
  const normalizedCode = normalizeCode(code);
  const typographyHelp = explainTypography(normalizedCode);
  if (typographyHelp) return typographyHelp;

  // Later diagnostics tend to follow from the first. A deprecation causes none, so it ranks last.
  const source = parseSource(normalizedCode, setupCode);
  const diagnostics = parseDiagnostics(result);
  const firstProblem = diagnostics.find(({ level }) => level !== 'Deprecated');
  if (firstProblem) return explainDiagnostic(source, firstProblem);

  const [deprecation] = diagnostics;
  return (
    explainLimit(source, result) ??
    explainOpenTag(source, result.stdout) ??
    (deprecation ? explainDiagnostic(source, deprecation) : null)
  );
}
