import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { MAX_OUTPUT_BYTES, TIME_LIMIT_MS } from '../../../core/runner/limits';
import { ErrorHelpCard } from '../editor/ErrorHelpCard';
import type { FinishedRun, RunOutcome } from '../editor/runOutcome';
import { Text } from '../ui/Text';
import { StatusStrip } from './StatusStrip';

export interface HelpActions {
  onGoToLine?: (line: number) => void;
  onRepair?: () => void;
}

function summarizeProblem({ result, help }: FinishedRun): string | null {
  if (result.timedOut) return `Stopped after ${TIME_LIMIT_MS / 1000} s`;
  if (result.outputCapped) return `Output stopped at ${MAX_OUTPUT_BYTES / 1024} KB`;
  if (help) return result.exitOk ? 'PHP ran into a problem' : 'PHP stopped with an error';
  return result.stderr === '' ? null : 'PHP logged a message';
}

/**
 * Puts PHP's diagnostics over `children`, the response, which stays mounted beneath. They open
 * unasked after a fatal error; after a warning the response shows first.
 */
export function ProblemPanel({
  outcome,
  children,
  ...helpActions
}: HelpActions & { outcome: RunOutcome; children: ReactNode }) {
  const [toggledRunId, setToggledRunId] = useState<number | null>(null);
  const run = outcome.status === 'finished' ? outcome : null;
  const summary = run && summarizeProblem(run);
  const isToggled = toggledRunId === run?.id;
  const isOpen = run !== null && summary !== null && (run.result.exitOk ? isToggled : !isToggled);
  return (
    <>
      {run && summary !== null && (
        <Pressable
          role="button"
          aria-expanded={isOpen}
          onPress={() => setToggledRunId(isToggled ? null : run.id)}
          className="active:opacity-60"
        >
          <StatusStrip
            tone={run.result.exitOk ? 'warning' : 'error'}
            icon="warning"
            message={!isOpen && run.help ? run.help.title : summary}
          >
            <View className="h-11 justify-center pr-3">
              <Text variant="caption" font="bold" color="info" maxFontSizeMultiplier={1.3}>
                {isOpen ? 'Hide' : 'Show'}
              </Text>
            </View>
          </StatusStrip>
        </Pressable>
      )}
      <View className="flex-1">
        <View aria-hidden={isOpen} className="flex-1 overflow-hidden">
          {children}
        </View>
        {isOpen && (
          <View className="absolute inset-0 bg-card">
            <ScrollView tabIndex={0} contentContainerClassName="p-2.5">
              <ErrorHelpCard help={run.help} stderr={run.result.stderr} {...helpActions} />
            </ScrollView>
          </View>
        )}
      </View>
    </>
  );
}
