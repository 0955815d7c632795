import { useState } from 'react';
import { View } from 'react-native';
import { CodeWindow } from '../code/CodeWindow';
import { HighlightedCode } from '../code/HighlightedCode';
import { Markdown } from '../markdown/Markdown';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import type { CodeTask } from './useCodeTask';

/** The solution is offered after this many attempts, since the next unit requires every item. */
const ATTEMPTS_BEFORE_SOLUTION = 3;

interface HelpSheetProps {
  task: CodeTask;
  onClose: () => void;
}

function Solution({ code }: { code: string }) {
  return (
    <CodeWindow caption="One way to solve it">
      <HighlightedCode code={code} />
    </CodeWindow>
  );
}

export function SolutionSheet({ task, onClose }: HelpSheetProps) {
  return (
    <Sheet title="Our solution" onClose={onClose}>
      <Solution code={task.question.answer} />
    </Sheet>
  );
}

export function HintSheet({ task, hints, onClose }: HelpSheetProps & { hints: string[] }) {
  // Each hint is a step, and the solution is the step after the last hint.
  const [stepCount, setStepCount] = useState(1);
  const showNextStep = () => setStepCount(stepCount + 1);

  function renderFooter() {
    if (stepCount > hints.length) return null;
    if (stepCount < hints.length)
      return <Button label="Next hint" tone="secondary" onPress={showNextStep} />;
    if (task.isDone || task.attemptCount >= ATTEMPTS_BEFORE_SOLUTION)
      return <Button label="Show a solution" tone="secondary" onPress={showNextStep} />;
    return (
      <Text variant="caption" color="muted">
        Still stuck after {ATTEMPTS_BEFORE_SOLUTION} tries? A solution will be here.
      </Text>
    );
  }

  return (
    <Sheet title={hints.length > 1 ? 'Hints' : 'Hint'} onClose={onClose} footer={renderFooter()}>
      {stepCount > hints.length ? (
        <Solution code={task.question.answer} />
      ) : (
        hints.slice(0, stepCount).map((hint, index) => (
          <View key={index} className="gap-1">
            {hints.length > 1 && (
              <Text variant="overline" color="muted">
                Hint {index + 1} of {hints.length}
              </Text>
            )}
            <Markdown text={hint} />
          </View>
        ))
      )}
    </Sheet>
  );
}
