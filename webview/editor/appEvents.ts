import { EditorState } from '@codemirror/state';
import { EditorView, type ViewUpdate } from '@codemirror/view';
import { getCompletions, type Completion } from '../../core/editor/completions';
import type { EditorEvent } from '../../core/editor/messages';
import { MAX_CODE_CHARACTERS } from '../../core/runner/limits';
import { sendToApp } from '../bridge';
import { getSyntaxContext } from './syntaxContext';

export const sendEvent = sendToApp<EditorEvent>;

let setupCode = '';

export function setSetupCode(code: string): void {
  setupCode = code;
}

/** Only typing offers completions, so that the keys stay in position while the caret is moved. */
function getCompletionsAfter({ state, transactions }: ViewUpdate, code: string): Completion[] {
  const { head, empty } = state.selection.main;
  const isTyping = transactions.some(
    transaction =>
      transaction.isUserEvent('input.type') || transaction.isUserEvent('delete.backward'),
  );
  return isTyping && empty
    ? getCompletions(setupCode + code, setupCode.length + head, getSyntaxContext(state, head))
    : [];
}

const reportUpdates = EditorView.updateListener.of(update => {
  if (update.docChanged) {
    const code = update.state.doc.toString();
    sendEvent({ type: 'changed', code });
    sendEvent({ type: 'completions', completions: getCompletionsAfter(update, code) });
  } else if (!update.state.selection.eq(update.startState.selection)) {
    sendEvent({ type: 'completions', completions: [] });
  }
});

const reportFocus = EditorView.domEventObservers({
  focus: () => sendEvent({ type: 'focused' }),
});

const limitLength = EditorState.transactionFilter.of(transaction => {
  if (!transaction.docChanged || transaction.newDoc.length <= MAX_CODE_CHARACTERS)
    return transaction;
  sendEvent({ type: 'lengthExceeded' });
  return [];
});

export const appEvents = [reportUpdates, reportFocus, limitLength];
