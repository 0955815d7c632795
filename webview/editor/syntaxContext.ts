import { phpLanguage } from '@codemirror/lang-php';
import { syntaxTree } from '@codemirror/language';
import type { EditorState } from '@codemirror/state';
import type { SyntaxContext } from '../../core/editor/completions';

/** Classifies the text just before `position`. */
export function getSyntaxContext(state: EditorState, position: number): SyntaxContext {
  if (!phpLanguage.isActiveAt(state, position, -1)) return 'text';
  switch (syntaxTree(state).resolveInner(position, -1).name) {
    case 'Text':
    case 'LineComment':
    case 'BlockComment':
      return 'text';
    case 'String':
    case 'EscapeSequence':
    case 'HeredocString':
      return 'string';
    default:
      return 'code';
  }
}
