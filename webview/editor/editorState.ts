import { closeBrackets, closeBracketsKeymap } from '@codemirror/autocomplete';
import { defaultKeymap, history, historyKeymap } from '@codemirror/commands';
import { bracketMatching, indentOnInput, indentUnit } from '@codemirror/language';
import { EditorState, type Extension } from '@codemirror/state';
import { EditorView, highlightSpecialChars, keymap, lineNumbers } from '@codemirror/view';
import { normalizeCode } from '../../core/editor/normalizeCode';
import { appEvents } from './appEvents';
import { markedLineField } from './markedLine';
import { phpSupport } from './phpSupport';
import { revertSmartPunctuation } from './smartPunctuation';
import { editorTheme } from './theme';
import { indentedLineWrapping } from './wrapIndent';

const CARET_MARGIN = 12;

const extensions: Extension = [
  phpSupport,
  editorTheme,
  lineNumbers(),
  indentedLineWrapping,
  highlightSpecialChars({ addSpecialChars: /\u00a0/ }),
  markedLineField,
  history(),
  indentUnit.of('    '),
  indentOnInput(),
  revertSmartPunctuation,
  closeBrackets(),
  bracketMatching(),
  keymap.of([...closeBracketsKeymap, ...defaultKeymap, ...historyKeymap]),
  EditorView.clipboardInputFilter.of(normalizeCode),
  EditorView.scrollMargins.of(() => ({ top: CARET_MARGIN, bottom: CARET_MARGIN })),
  EditorView.contentAttributes.of({
    'aria-label': 'PHP code',
    autocapitalize: 'off',
    autocomplete: 'off',
    autocorrect: 'off',
    spellcheck: 'false',
  }),
  appEvents,
];

/** The caret starts at the end, so that a key pressed before any tap cannot precede `<?php`. */
export function createEditorState(code: string): EditorState {
  return EditorState.create({ doc: code, selection: { anchor: code.length }, extensions });
}
