import { insertBracket } from '@codemirror/autocomplete';
import {
  cursorCharLeft,
  cursorCharRight,
  cursorLineDown,
  cursorLineUp,
  indentLess,
  indentMore,
  isolateHistory,
  redo,
  undo,
} from '@codemirror/commands';
import type { Line } from '@codemirror/state';
import { EditorView, type Command } from '@codemirror/view';
import { getWordPrefix, type Completion } from '../../core/editor/completions';
import type { EditorCommand, SymbolKey } from '../../core/editor/keys';
import { setMarkedLine } from './markedLine';

const COMMANDS: Record<EditorCommand, Command> = {
  undo,
  redo,
  indent: indentMore,
  outdent: indentLess,
  moveLeft: cursorCharLeft,
  moveRight: cursorCharRight,
  moveUp: cursorLineUp,
  moveDown: cursorLineDown,
};

const TYPED_INPUT = { userEvent: 'input.type', scrollIntoView: true };

export function runCommand(view: EditorView, command: EditorCommand): void {
  COMMANDS[command](view);
}

function insertPair(view: EditorView, openingText: string, closingText: string): void {
  // insertBracket() lets the closing character be typed over, but declines next to a word.
  const bracketTransaction = insertBracket(view.state, openingText);
  if (bracketTransaction) return view.dispatch(bracketTransaction);
  const { from, to } = view.state.selection.main;
  view.dispatch({
    changes: [
      { from, insert: openingText },
      { from: to, insert: closingText },
    ],
    selection: { anchor: from + openingText.length, head: to + openingText.length },
    ...TYPED_INPUT,
  });
}

export function insertSymbol(view: EditorView, { text, closingText }: SymbolKey): void {
  if (closingText) insertPair(view, text, closingText);
  else view.dispatch(view.state.replaceSelection(text), TYPED_INPUT);
}

/** Replaces the word before the caret. A function also gets its brackets, with the caret inside. */
export function insertCompletion(view: EditorView, { text, kind }: Completion): void {
  const { head } = view.state.selection.main;
  const linePrefix = view.state.sliceDoc(view.state.doc.lineAt(head).from, head);
  const from = head - getWordPrefix(linePrefix).length;
  const needsBrackets = kind === 'function' && view.state.sliceDoc(head, head + 1) !== '(';
  view.dispatch({
    changes: { from, to: head, insert: text },
    selection: { anchor: from + text.length },
    userEvent: 'input.complete',
    scrollIntoView: true,
  });
  if (needsBrackets) insertPair(view, '(', ')');
}

export function replaceCode(view: EditorView, code: string): void {
  view.dispatch({
    changes: { from: 0, to: view.state.doc.length, insert: code },
    selection: { anchor: Math.min(view.state.selection.main.head, code.length) },
    annotations: isolateHistory.of('full'),
  });
}

/** Clamps `lineNumber`, since the text may have become shorter after the run that reported it. */
function getNearestLine(view: EditorView, lineNumber: number): Line {
  return view.state.doc.line(Math.max(1, Math.min(lineNumber, view.state.doc.lines)));
}

export function markLine(view: EditorView, lineNumber: number | null): void {
  if (lineNumber === null) return view.dispatch({ effects: setMarkedLine.of(null) });
  const { from } = getNearestLine(view, lineNumber);
  view.dispatch({ effects: [setMarkedLine.of(from), EditorView.scrollIntoView(from)] });
}

export function goToLine(view: EditorView, lineNumber: number): void {
  const { to } = getNearestLine(view, lineNumber);
  view.dispatch({
    selection: { anchor: to },
    effects: EditorView.scrollIntoView(to, { y: 'center' }),
  });
}
