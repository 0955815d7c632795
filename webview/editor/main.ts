import { EditorView } from '@codemirror/view';
import type { EditorRequest } from '../../core/editor/messages';
import { listenToApp } from '../bridge';
import { sendEvent, setSetupCode } from './appEvents';
import { createEditorState } from './editorState';
import {
  goToLine,
  insertCompletion,
  insertSymbol,
  markLine,
  replaceCode,
  runCommand,
} from './edits';
import './page.css';
import { FONT_FAMILY } from './theme';

const view = new EditorView();

function handleRequest(request: EditorRequest): void {
  switch (request.type) {
    case 'open':
      view.setState(createEditorState(request.code));
      if (!view.dom.isConnected) document.body.append(view.dom);
      view.dispatch({ effects: EditorView.scrollIntoView(0) });
      // Supersedes any `changed` event of the previous document that is still in transit.
      return sendEvent({ type: 'changed', code: request.code });
    case 'replaceCode':
      return replaceCode(view, request.code);
    case 'flush':
      return sendEvent({ type: 'flushed', requestId: request.requestId });
    case 'setFontSize':
      document.body.style.fontSize = `${request.fontSize}px`;
      return view.requestMeasure();
    case 'setSetupCode':
      return setSetupCode(request.setupCode);
    case 'insertSymbol':
      insertSymbol(view, request.key);
      return view.focus();
    case 'insertCompletion':
      insertCompletion(view, request.completion);
      return view.focus();
    case 'runCommand':
      runCommand(view, request.command);
      return view.focus();
    case 'goToLine':
      goToLine(view, request.line);
      return view.focus();
    case 'markLine':
      return markLine(view, request.line);
    case 'blur':
      return view.contentDOM.blur();
  }
}

// CodeMirror caches character sizes when it first draws, so requests wait for the font.
const fontLoaded = document.fonts.load(`1em ${FONT_FAMILY}`);
listenToApp<EditorRequest>(request => void fontLoaded.then(() => handleRequest(request)));

// The frame shrinks when the keyboard opens or the output pane grows.
window.addEventListener('resize', () => {
  if (view.hasFocus) view.dispatch({ scrollIntoView: true });
});
