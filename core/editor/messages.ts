import type { Completion } from './completions';
import type { EditorCommand, SymbolKey } from './keys';

/** From the app to the editor page. The page owns the text, so typed text is never sent back to it. */
export type EditorRequest =
  /** Starts a document with an empty undo history. */
  | { type: 'open'; code: string }
  /** Replaces the text as one undoable edit. */
  | { type: 'replaceCode'; code: string }
  /** Answered with `flushed`, which arrives after every `changed` event so far. */
  | { type: 'flush'; requestId: number }
  | { type: 'setFontSize'; fontSize: number }
  /** Statements that run before the document; their variables are offered as completions. */
  | { type: 'setSetupCode'; setupCode: string }
  | { type: 'insertSymbol'; key: SymbolKey }
  | { type: 'insertCompletion'; completion: Completion }
  | { type: 'runCommand'; command: EditorCommand }
  | { type: 'markLine'; line: number | null }
  | { type: 'goToLine'; line: number }
  | { type: 'blur' };

/** From the editor page to the app. */
export type EditorEvent =
  | { type: 'changed'; code: string }
  | { type: 'completions'; completions: Completion[] }
  | { type: 'flushed'; requestId: number }
  | { type: 'focused' }
  /** An edit was refused because the text would exceed MAX_CODE_CHARACTERS. */
  | { type: 'lengthExceeded' };
