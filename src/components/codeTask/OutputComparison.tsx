import type { ReactNode } from 'react';
import { Text as Span, View } from 'react-native';
import type { OutputDifference } from '../../../core/grading/compareOutput';
import type { CaseResult } from '../../../core/grading/types';
import { Text } from '../ui/Text';
import { splitAtDifference } from './splitAtDifference';

/** Two columns of this many characters fit a small phone. */
const MAX_SIDE_BY_SIDE_LENGTH = 14;
/** Characters of `actual` shown beyond the length of `expected`; `actual` can hold 64 KB. */
const MAX_EXTRA_LENGTH = 1200;

export function LabeledText({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="gap-0.5">
      <Text variant="overline" color="muted">
        {label}
      </Text>
      <Text variant="code">{children}</Text>
    </View>
  );
}

function renderOutput(
  text: string,
  difference: OutputDifference | null | undefined,
  markClasses: string,
): ReactNode {
  if (text === '') return <Span className="text-muted">(nothing)</Span>;
  if (!difference) return text;
  const { before, marked, after } = splitAtDifference(text, difference);
  return (
    <>
      {before}
      <Span className={`underline ${markClasses}`}>{marked}</Span>
      {after}
    </>
  );
}

interface OutputComparisonProps {
  expected: string;
  result: Pick<CaseResult, 'status' | 'actual'> | undefined;
  difference?: OutputDifference | null;
}

export function OutputComparison({ expected, result, difference }: OutputComparisonProps) {
  const fullActual = result?.actual ?? '';
  const maxLength = expected.length + MAX_EXTRA_LENGTH;
  const actual = fullActual.length > maxLength ? `${fullActual.slice(0, maxLength)}…` : fullActual;
  const isSideBySide = `${expected}\n${actual}`
    .split('\n')
    .every(line => line.length <= MAX_SIDE_BY_SIDE_LENGTH);
  const boxClasses = `rounded-md p-2.5 ${isSideBySide ? 'flex-1' : ''}`;
  return (
    <View className={`gap-2 ${isSideBySide ? 'flex-row' : ''}`}>
      <View className={`bg-accent-tint ${boxClasses}`}>
        <LabeledText label="Expected">
          {renderOutput(expected, difference, 'text-accent')}
        </LabeledText>
      </View>
      {result && result.status !== 'notRun' && (
        <View
          className={`${result.status === 'passed' ? 'bg-raised' : 'bg-error-tint'} ${boxClasses}`}
        >
          <LabeledText label="Yours">{renderOutput(actual, difference, 'text-error')}</LabeledText>
        </View>
      )}
    </View>
  );
}
