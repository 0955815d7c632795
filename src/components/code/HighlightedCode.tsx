import { memo } from 'react';
import { Text } from '../ui/Text';
import { CodeScroll } from './CodeWindow';
import { ColoredSpans } from './ColoredSpans';
import { highlightCode } from './highlight';

interface HighlightedCodeProps {
  code: string;
  language?: string;
  hasLineNumbers?: boolean;
}

export const HighlightedCode = memo(function HighlightedCode({
  code,
  language = 'php',
  hasLineNumbers,
}: HighlightedCodeProps) {
  const trimmedCode = code.trimEnd();
  return (
    <CodeScroll>
      {hasLineNumbers && (
        <Text
          aria-hidden
          variant="code"
          color="codeMuted"
          className="-ml-1.5 mr-2 min-w-3 text-right"
          style={{ fontSize: 10 }}
        >
          {trimmedCode
            .split('\n')
            .map((_, index) => index + 1)
            .join('\n')}
        </Text>
      )}
      <Text variant="code" color="codeText">
        <ColoredSpans spans={highlightCode(trimmedCode, language)} />
      </Text>
    </CodeScroll>
  );
});
