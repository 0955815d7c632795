import { afterEach, describe, expect, test, vi } from 'vitest';
import { EditorController, FLUSH_TIMEOUT_MS } from '../../src/components/editor/editorController';

/** Connects a frame and returns the list that collects its requests. */
function connectFrame(editor) {
  const requests = [];
  editor.connectFrame(
    { postMessage: text => requests.push(JSON.parse(text)), requestFocus() {} },
    14,
  );
  return requests;
}

function deliverEvent(editor, event) {
  editor.handleMessage(JSON.stringify(event));
}

function createEditor(code = '<?php') {
  return new EditorController(code, () => {});
}

afterEach(() => vi.useRealTimers());

describe('EditorController', () => {
  test('reads a keystroke whose event was still in transit', async () => {
    const editor = createEditor();
    const requests = connectFrame(editor);
    const code = editor.readCode();
    deliverEvent(editor, { type: 'changed', code: '<?php echo 1;' });
    deliverEvent(editor, { type: 'flushed', requestId: requests.at(-1).requestId });
    expect(await code).toBe('<?php echo 1;');
  });

  test('reads the last known text from a page that does not answer', async () => {
    vi.useFakeTimers();
    const editor = createEditor();
    connectFrame(editor);
    const code = editor.readCode();
    vi.advanceTimersByTime(FLUSH_TIMEOUT_MS);
    expect(await code).toBe('<?php');
  });

  test('reads the initial text before the page has loaded', async () => {
    expect(await createEditor().readCode()).toBe('<?php');
  });

  test('reopens the typed text in the frame that replaces a crashed one', () => {
    const editor = createEditor();
    connectFrame(editor);
    deliverEvent(editor, { type: 'changed', code: '<?php echo 2;' });
    editor.handleCrash();
    expect(connectFrame(editor)).toContainEqual({ type: 'open', code: '<?php echo 2;' });
  });

  test('sends nothing back to the page while the learner types', () => {
    const editor = createEditor();
    const requests = connectFrame(editor);
    const requestCount = requests.length;
    deliverEvent(editor, { type: 'changed', code: '<?php e' });
    expect(requests).toHaveLength(requestCount);
  });

  test('drops a byte-order mark and carriage returns', async () => {
    expect(await createEditor('\uFEFF<?php\r\necho 1;\r').readCode()).toBe('<?php\necho 1;\n');
  });
});
