import { useEffect, useState } from 'react';
import { formatNumber } from '../../../core/format';
import { MAX_CODE_CHARACTERS } from '../../../core/runner/limits';
import {
  clearDraft,
  getDraft,
  saveDraft,
  useAreDraftsLoaded,
  useDraftStore,
} from '../../state/draftStore';
import { showToast } from '../ui/Toast';
import { EditorController } from './editorController';

function showLengthLimit(): void {
  const limit = formatNumber(MAX_CODE_CHARACTERS);
  showToast(`Nothing was added: the editor holds up to ${limit} characters.`);
}

/** An editor whose text is stored under `draftKey` for as long as it differs from `starterCode`. */
export function useDraftEditor(draftKey: string | null, starterCode: string) {
  const areDraftsLoaded = useAreDraftsLoaded();
  const [editor] = useState(() => new EditorController(starterCode, showLengthLimit));

  useEffect(() => {
    if (draftKey === null || !areDraftsLoaded) return;
    const openStoredCode = () => {
      const storedCode = getDraft(draftKey) ?? starterCode;
      if (storedCode !== editor.store.getState().code) editor.openCode(storedCode);
    };
    const storeCode = () => {
      const { code } = editor.store.getState();
      if (code === starterCode) clearDraft(draftKey);
      else saveDraft(draftKey, code);
    };
    openStoredCode();
    storeCode();
    const unsubscribeFromEditor = editor.store.subscribe(storeCode);
    // Opening a snippet, or signing in to another account, changes the draft of a mounted editor.
    const unsubscribeFromDrafts = useDraftStore.subscribe(openStoredCode);
    return () => {
      unsubscribeFromEditor();
      unsubscribeFromDrafts();
    };
  }, [editor, draftKey, starterCode, areDraftsLoaded]);

  return { editor, isReady: draftKey === null || areDraftsLoaded };
}
