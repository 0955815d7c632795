import { create } from 'zustand';
import { DRAFT_PREFIX } from './storage/rowKeys';
import { getRowStore } from './storage/rowStore';

interface DraftState {
  /** False until the drafts have been read, which happens in the background. */
  isLoaded: boolean;
  drafts: Readonly<Record<string, string>>;
}

/** Unsaved code and quiz answers, by the keys of draftKeys.ts. Drafts stay on this phone. */
export const useDraftStore = create<DraftState>(() => ({ isLoaded: false, drafts: {} }));

/** Mount an editor only once this is true; before that `getDraft` returns null for every key. */
export function useAreDraftsLoaded(): boolean {
  return useDraftStore(state => state.isLoaded);
}

export function getDraft(key: string): string | null {
  return useDraftStore.getState().drafts[key] ?? null;
}

/** Starts the write at once, so it is safe to call on every keystroke with no debounce. */
export function saveDraft(key: string, text: string): void {
  if (getDraft(key) === text) return;
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: text } }));
  getRowStore().writeRow(DRAFT_PREFIX + key, text);
}

export function clearDraft(key: string): void {
  if (getDraft(key) === null) return;
  const drafts = { ...useDraftStore.getState().drafts };
  delete drafts[key];
  useDraftStore.setState({ drafts });
  getRowStore().writeRow(DRAFT_PREFIX + key, null);
}
