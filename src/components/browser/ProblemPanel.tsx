import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { ErrorHelpCard, type HelpActions } from '../editor/ErrorHelpCard';
import {
  OUTPUT_LIMIT_MESSAGE,
  TIMEOUT_MESSAGE,
  type FinishedRun,
  type RunOutcome,
} from '../editor/runOutcome';
import { MAX_COMPACT_FONT_SCALE, Text } from '../ui/Text';
import { StatusStrip } from './StatusStrip';

function summarizeProblem({ result, help }: FinishedRun): string | null {
  if (result.timedOut) return TIMEOUT_MESSAGE;
  if (result.outputCapped) return OUTPUT_LIMIT_MESSAGE;
  if (help) return result.exitOk ? 'PHP ran into a problem' : 'PHP stopped with an error';
  return result.stderr === '' ? null : 'PHP logged a message';
}

/**
 * Puts PHP's diagnostics over `children`, the response, which stays mounted beneath. They open
 * automatically after a fatal error; after a warning the response shows first.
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
              <Text
                variant="caption"
                font="bold"
                color="info"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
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
