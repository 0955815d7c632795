import MarkdownIt from 'markdown-it';
import { memo, useMemo } from 'react';
import MarkdownDisplay, { AstRenderer } from 'react-native-markdown-display';
import type { ColorName, TextVariant } from '../../theme/tokens';
import { createMarkdownRules } from './markdownRules';

// The library's default parser curls quotes and joins dashes, which would misquote PHP.
const markdownParser = new MarkdownIt({ typographer: false }).disable([
  'image',
  'hr',
  'strikethrough',
]);

interface MarkdownProps {
  text: string;
  variant?: TextVariant;
  color?: ColorName;
}

export const Markdown = memo(function Markdown({
  text,
  variant = 'body',
  color = 'body',
}: MarkdownProps) {
  const renderer = useMemo(
    () => new AstRenderer(createMarkdownRules(variant, color), {}),
    [variant, color],
  );
  return (
    <MarkdownDisplay markdownit={markdownParser} renderer={renderer}>
      {text}
    </MarkdownDisplay>
  );
});
