import { useMemo, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, ScrollView, View } from 'react-native';
import { splitIntoChunks } from '../../../core/editor/outputChunks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRunnerStatus } from '../../services/runner/runnerContext';
import { useTheme } from '../../theme/theme';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { ErrorHelpCard } from './ErrorHelpCard';
import { OUTPUT_LIMIT_MESSAGE, TIMEOUT_MESSAGE, type FinishedRun } from './runOutcome';
import type { WorkbenchModel } from './useWorkbench';

const ANNOUNCED_LENGTH = 200;

function renderChunk({ item: chunk }: { item: string }) {
  // A text view drops an empty last line.
  const text = chunk === '' || chunk.endsWith('\n') ? `${chunk} ` : chunk;
  return (
    <Text selectable variant="code">
      {text}
    </Text>
  );
}

function LimitNote({ text }: { text: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="warning" size={18} color="warning" weight="fill" />
      <Text variant="label" font="bold" color="warning" className="shrink">
        {text}
      </Text>
    </View>
  );
}

/** Problems come first, so that long output cannot push them out of view. */
function FinishedOutput({
  run: { result, help },
  workbench,
}: {
  run: FinishedRun;
  workbench: WorkbenchModel;
}) {
  const { stdout, stderr, timedOut, outputCapped } = result;
  const chunks = useMemo(() => splitIntoChunks(stdout), [stdout]);
  const hasProblem = timedOut || outputCapped || help !== null || stderr !== '';
  useAnnouncement(hasProblem ? null : `Finished. ${stdout.slice(0, ANNOUNCED_LENGTH)}`);

  const problems = (
    <View className="gap-2.5 pb-1">
      {timedOut && <LimitNote text={TIMEOUT_MESSAGE} />}
      {outputCapped && <LimitNote text={OUTPUT_LIMIT_MESSAGE} />}
      <ErrorHelpCard
        help={help}
        stderr={stderr}
        onGoToLine={workbench.goToLine}
        onRepair={workbench.repairCode}
      />
      {chunks.length > 0 && (
        <Text variant="overline" color="muted">
          Printed
        </Text>
      )}
    </View>
  );
  const emptyMessage = (
    <Text variant="label" color="muted">
      Your script finished without printing anything.
    </Text>
  );
  return (
    <FlatList
      tabIndex={0}
      data={chunks}
      renderItem={renderChunk}
      initialNumToRender={1}
      maxToRenderPerBatch={2}
      windowSize={7}
      ListHeaderComponent={hasProblem ? problems : null}
      ListEmptyComponent={hasProblem ? null : emptyMessage}
      contentContainerClassName="px-4 pb-4 pt-1"
    />
  );
}

function StatusArea({ children }: { children: ReactNode }) {
  return (
    <ScrollView tabIndex={0} contentContainerClassName="px-4 pb-4 pt-1">
      {children}
    </ScrollView>
  );
}

function RunningStatus() {
  const { colors } = useTheme();
  const message = useRunnerStatus() === 'starting' ? 'Starting PHP…' : 'Running…';
  useAnnouncement(message);
  return (
    <View className="flex-row items-center gap-2.5 px-4 pt-1">
      <ActivityIndicator aria-hidden size="small" color={colors.accent} />
      <Text variant="label" color="muted">
        {message}
      </Text>
    </View>
  );
}

export function OutputView({ workbench }: { workbench: WorkbenchModel }) {
  const { outcome, canStop } = workbench;
  if (canStop) return <RunningStatus />;
  switch (outcome.status) {
    case 'finished':
      return <FinishedOutput key={outcome.id} run={outcome} workbench={workbench} />;
    case 'interrupted':
      return (
        <StatusArea>
          <Notice
            tone={outcome.error.reason === 'stopped' ? 'info' : 'error'}
            message={outcome.error.message}
          />
        </StatusArea>
      );
    case 'idle':
      return (
        <StatusArea>
          <Text variant="label" color="muted">
            Tap Run to see what your code prints.
          </Text>
        </StatusArea>
      );
  }
}
