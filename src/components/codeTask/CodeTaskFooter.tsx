import { useState } from 'react';
import { View } from 'react-native';
import { RunButton } from '../editor/RunButton';
import { VerdictPanel } from '../question/VerdictPanel';
import { Button } from '../ui/Button';
import { HintSheet, SolutionSheet } from './HelpSheets';
import type { CodeTask } from './useCodeTask';

interface CodeTaskFooterProps {
  task: CodeTask;
  hints: string[];
  canRun: boolean;
  action: { label: string; onPress: () => void };
}

export function CodeTaskFooter({ task, hints, canRun, action }: CodeTaskFooterProps) {
  const [openSheet, setOpenSheet] = useState<'hint' | 'solution' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <View>
      {task.isSolved ? (
        <>
          <VerdictPanel
            verdict="correct"
            xpEarned={task.xpEarned}
            feedback={task.question.explanation}
          />
          <View className="mt-2.5 flex-row gap-2">
            <Button
              label="Our solution"
              tone="secondary"
              onPress={() => setOpenSheet('solution')}
            />
            <Button label="Continue" className="flex-1" onPress={task.openNextScreen} />
          </View>
        </>
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Hint"
            icon={canRun ? undefined : 'lightbulb'}
            tone="secondary"
            onPress={() => setOpenSheet('hint')}
          />
          {canRun && <RunButton workbench={task.workbench} tone="secondary" size="large" />}
          <Button {...action} loading={task.isGrading} className="min-w-20 flex-1" />
        </View>
      )}
      {openSheet === 'hint' && <HintSheet task={task} hints={hints} onClose={closeSheet} />}
      {openSheet === 'solution' && <SolutionSheet task={task} onClose={closeSheet} />}
    </View>
  );
}
