import { memo } from 'react';
import { Text as Span } from 'react-native';
import { Text } from '../ui/Text';
import { CodeScroll } from './CodeWindow';
import { highlightCode } from './highlight';

export const HighlightedCode = memo(function HighlightedCode({
  code,
  language = 'php',
}: {
  code: string;
  language?: string;
}) {
  return (
    <CodeScroll>
      <Text variant="code" color="codeText">
        {highlightCode(code.trimEnd(), language).map(({ text, color }, index) => (
          <Span key={index} style={{ color }}>
            {text}
          </Span>
        ))}
      </Text>
    </CodeScroll>
  );
});
