import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Completion } from '../../../core/editor/completions';
import type { EditorEvent, EditorRequest } from '../../../core/editor/messages';
import { normalizeCode } from '../../../core/editor/normalizeCode';
import { repairTypography } from '../../../core/help/typography';
import type { WebFrameHandle } from '../../services/webFrame';

/** Bounds `readCode` when the page is suspended or its process has ended unreported. */
export const FLUSH_TIMEOUT_MS = 1000;

interface EditorState {
  /** A copy of the page's text, from which a crashed page is restored. */
  code: string;
  completions: Completion[];
  /** True from the page taking focus until `blur`. */
  isEditing: boolean;
  /** The frame's React key. */
  crashCount: number;
  /** Increases when `openCode` starts another document. */
  documentId: number;
}

/** The app's side of the editor page: it mirrors the page's state and sends it requests. */
export class EditorController {
  readonly store: StoreApi<EditorState>;
  private readonly onLengthExceeded: () => void;
  private readonly pendingFlushes = new Map<number, () => void>();
  private nextRequestId = 0;
  /** Null until the page has loaded, and again after a crash. */
  private frame: WebFrameHandle | null = null;

  constructor(initialCode: string, onLengthExceeded: () => void) {
    this.onLengthExceeded = onLengthExceeded;
    this.store = createStore<EditorState>(() => ({
      code: normalizeCode(initialCode),
      completions: [],
      isEditing: false,
      crashCount: 0,
      documentId: 0,
    }));
  }

  connectFrame(frame: WebFrameHandle | null, fontSize: number): void {
    this.frame = frame;
    this.sendRequest({ type: 'setFontSize', fontSize });
    this.sendRequest({ type: 'open', code: this.store.getState().code });
  }

  handleCrash(): void {
    this.frame = null;
    this.pendingFlushes.forEach(finishFlush => finishFlush());
    this.store.setState(({ crashCount }) => ({
      completions: [],
      isEditing: false,
      crashCount: crashCount + 1,
    }));
  }

  handleMessage(text: string): void {
    const event = JSON.parse(text) as EditorEvent;
    switch (event.type) {
      case 'changed':
        return this.store.setState({ code: event.code });
      case 'completions':
        return this.store.setState({ completions: event.completions });
      case 'focused':
        return this.store.setState({ isEditing: true });
      case 'flushed':
        return this.pendingFlushes.get(event.requestId)?.();
      case 'lengthExceeded':
        return this.onLengthExceeded();
    }
  }

  sendRequest(request: EditorRequest): void {
    this.frame?.postMessage(JSON.stringify(request));
  }

  /** For a request after which the page focuses itself and raises the keyboard. */
  sendRequestWithFocus(request: EditorRequest): void {
    if (!this.store.getState().isEditing) this.frame?.requestFocus();
    this.sendRequest(request);
  }

  /** The text including keystrokes whose `changed` events are still in transit. */
  async readCode(): Promise<string> {
    if (this.frame) await this.flushEvents();
    return this.store.getState().code;
  }

  /** Starts another document, with an empty undo history. */
  openCode(code: string): void {
    this.setCode('open', code);
    this.store.setState(({ documentId }) => ({ documentId: documentId + 1 }));
  }

  /** Replaces the text as one undoable edit. */
  replaceCode(code: string): void {
    this.setCode('replaceCode', code);
  }

  /** Replaces curly quotes, long dashes and special spaces, as one undoable edit. */
  repairTypography(): void {
    this.replaceCode(repairTypography(this.store.getState().code));
  }

  blur(): void {
    this.store.setState({ isEditing: false, completions: [] });
    this.sendRequest({ type: 'blur' });
  }

  private setCode(type: 'open' | 'replaceCode', rawCode: string): void {
    const code = normalizeCode(rawCode);
    this.store.setState({ code, completions: [] });
    this.sendRequest({ type, code });
  }

  private flushEvents(): Promise<void> {
    const requestId = this.nextRequestId++;
    return new Promise(resolve => {
      const finishFlush = () => {
        clearTimeout(timer);
        this.pendingFlushes.delete(requestId);
        resolve();
      };
      const timer = setTimeout(finishFlush, FLUSH_TIMEOUT_MS);
      this.pendingFlushes.set(requestId, finishFlush);
      this.sendRequest({ type: 'flush', requestId });
    });
  }
}
