import { useState } from 'react';
import { Pressable, View } from 'react-native';
import type { TestCase } from '../../../core/course/types';
import { describeCase } from '../../../core/grading/describeCase';
import type { CaseResult } from '../../../core/grading/types';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { LabeledText, OutputComparison } from './OutputComparison';

const CASE_STATES = {
  pending: { label: '', icon: 'circle', color: 'muted' },
  passed: { label: 'Pass', icon: 'checkCircle', color: 'accent' },
  failed: { label: 'Fail', icon: 'xCircle', color: 'error' },
  notRun: { label: 'Not run', icon: 'minusCircle', color: 'muted' },
} as const;

interface CaseProps {
  testCase: TestCase;
  /** Undefined until the case has been graded. */
  result: CaseResult | undefined;
}

function CaseDetails({ testCase, result }: CaseProps) {
  const { inputs, expectedOutput, steps } = describeCase(testCase);
  return (
    <View className="gap-2.5 px-3.5 pb-3.5">
      {result?.message ? (
        <Text variant="label" color="body">
          {result.message}
        </Text>
      ) : null}
      {inputs.map(({ label, text }) => (
        <LabeledText key={label} label={label}>
          {text}
        </LabeledText>
      ))}
      {expectedOutput !== null && (
        <OutputComparison
          expected={expectedOutput}
          result={result}
          difference={result?.difference}
        />
      )}
      {steps.map((step, index) => {
        const stepResult = result?.steps[index];
        const { request, expected } = stepResult ?? step;
        // Only the failed step of a failed case shows its expectation, which keeps it near the top.
        const showsExpectation = result?.status !== 'failed' || stepResult?.status === 'failed';
        return (
          <View key={index} className="gap-1.5">
            <LabeledText
              label={`Request ${index + 1}${stepResult ? ` · ${CASE_STATES[stepResult.status].label}` : ''}`}
            >
              {request}
            </LabeledText>
            {showsExpectation && (
              <OutputComparison
                expected={expected}
                result={stepResult?.status === 'failed' ? stepResult : undefined}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

/** `isExpandedByDefault` applies until the learner toggles the card. */
export function CaseCard({
  testCase,
  result,
  isExpandedByDefault,
}: CaseProps & { isExpandedByDefault: boolean }) {
  const [expandedOverride, setExpandedOverride] = useState<boolean | null>(null);
  const isExpanded = expandedOverride ?? isExpandedByDefault;
  const { label, icon, color } = CASE_STATES[result?.status ?? 'pending'];
  return (
    <Card border={result?.status === 'failed' && isExpanded ? 'error' : 'divider'}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setExpandedOverride(!isExpanded)}
        className="min-h-12 flex-row items-center gap-2.5 px-3.5 py-2 active:bg-raised"
      >
        <Icon name={icon} size={22} color={color} weight={result ? 'fill' : 'regular'} />
        <Text font="semibold" className="flex-1">
          {testCase.name}
        </Text>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Icon name={isExpanded ? 'caretUp' : 'caretDown'} size={16} />
      </Pressable>
      {isExpanded && <CaseDetails testCase={testCase} result={result} />}
    </Card>
  );
}
