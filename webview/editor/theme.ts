import { HighlightStyle, syntaxHighlighting } from '@codemirror/language';
import { EditorView } from '@codemirror/view';
import { tags } from '@lezer/highlight';
import { codeColors } from '../../core/php/codeColors';

export const FONT_FAMILY = '"JetBrains Mono NL", monospace';

const layout = EditorView.theme(
  {
    '&': { height: '100%', color: codeColors.text, backgroundColor: codeColors.background },
    '&.cm-focused': { outline: 'none' },
    '.cm-scroller': {
      fontFamily: FONT_FAMILY,
      fontVariantLigatures: 'none',
      lineHeight: '1.7',
      overscrollBehavior: 'contain',
    },
    '.cm-content': { padding: '10px 0' },
    '&.cm-editor .cm-content': { caretColor: codeColors.accent },
    '.cm-line': {
      padding: '0 8px 0 calc(6px + var(--wrap-indent, 0ch))',
      textIndent: 'calc(-1 * var(--wrap-indent, 0ch))',
    },
    '.cm-gutters': { color: codeColors.muted, backgroundColor: 'transparent', border: 'none' },
    '.cm-lineNumbers .cm-gutterElement': { minWidth: 'calc(2ch + 16px)', padding: '0 8px' },
    '&.cm-focused .cm-matchingBracket': { backgroundColor: codeColors.border },
    '.cm-specialChar': { color: codeColors.error },
    '.cm-markedLine, .cm-markedLineNumber': { backgroundColor: `${codeColors.error}1F` },
    '.cm-markedLineNumber': {
      color: codeColors.error,
      boxShadow: `inset 3px 0 ${codeColors.error}`,
    },
  },
  { dark: true },
);

const highlightStyle = HighlightStyle.define([
  {
    tag: [
      tags.keyword,
      tags.typeName,
      tags.bool,
      tags.null,
      tags.processingInstruction,
      tags.tagName,
    ],
    color: codeColors.keyword,
  },
  { tag: [tags.string, tags.escape, tags.attributeValue], color: codeColors.string },
  { tag: [tags.variableName, tags.propertyName, tags.attributeName], color: codeColors.variable },
  { tag: tags.number, color: codeColors.number },
  {
    tag: [tags.function(tags.variableName), tags.function(tags.propertyName)],
    color: codeColors.call,
  },
  { tag: tags.comment, color: codeColors.comment },
]);

export const editorTheme = [layout, syntaxHighlighting(highlightStyle)];
