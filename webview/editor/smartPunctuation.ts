import { insertBracket } from '@codemirror/autocomplete';
import { EditorView } from '@codemirror/view';
import { getSyntaxContext } from './syntaxContext';

const STRAIGHT_QUOTES = new Map([
  ['‘', "'"],
  ['’', "'"],
  ['‚', "'"],
  ['“', '"'],
  ['”', '"'],
  ['„', '"'],
]);

function typeText(view: EditorView, from: number, to: number, text: string): void {
  view.dispatch({
    changes: { from, to, insert: text },
    selection: { anchor: from + text.length },
    userEvent: 'input.type',
    scrollIntoView: true,
  });
}

/**
 * Reverts iOS's Smart Punctuation, which ignores `autocorrect="off"`: it curls typed quotes and
 * joins two hyphens into an em dash. Pasted text does not pass through this handler.
 */
export const revertSmartPunctuation = EditorView.inputHandler.of((view, from, to, text) => {
  const quote = STRAIGHT_QUOTES.get(text);
  if (quote) {
    const pairTransaction = insertBracket(view.state, quote);
    if (pairTransaction) view.dispatch(pairTransaction);
    else typeText(view, from, to, quote);
    return true;
  }
  if (text !== '—') return false;
  const replacesHyphen = view.state.sliceDoc(from, to) === '-';
  if (!replacesHyphen && getSyntaxContext(view.state, from) !== 'code') return false;
  typeText(view, from, to, '--');
  return true;
});
