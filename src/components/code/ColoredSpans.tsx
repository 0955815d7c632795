import { Text as Span } from 'react-native';
import type { ColoredSpan } from './highlight';

/** Render it inside a `Text`, whose font the spans inherit. */
export function ColoredSpans({ spans }: { spans: ColoredSpan[] }) {
  return spans.map(({ text, color }, index) => (
    <Span key={index} style={{ color }}>
      {text}
    </Span>
  ));
}
