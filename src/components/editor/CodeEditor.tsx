import { useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useDevice } from '../../services/device';
import { subscribeToKeyboardDismissal } from '../../services/dismissKeyboard';
import type { WebFrameHandle } from '../../services/webFrame';
import { useLearnerStore } from '../../state/learnerStore';
import { MAX_COMPACT_FONT_SCALE } from '../ui/Text';
import type { EditorController } from './editorController';

export function CodeEditor({
  editor,
  setupCode,
}: {
  editor: EditorController;
  setupCode?: string;
}) {
  const { WebFrame } = useDevice();
  const frameRef = useRef<WebFrameHandle>(null);
  const crashCount = useStore(editor.store, state => state.crashCount);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
  const fontSize = useLearnerStore(state => state.profile.fontSize) * fontScale;

  useEffect(() => editor.sendRequest({ type: 'setFontSize', fontSize }), [editor, fontSize]);

  useEffect(() => subscribeToKeyboardDismissal(() => editor.blur()), [editor]);

  function connectFrame() {
    editor.connectFrame(frameRef.current, fontSize);
    if (setupCode) editor.sendRequest({ type: 'setSetupCode', setupCode });
  }

  return (
    <View className="flex-1 bg-code-background">
      <WebFrame
        key={crashCount}
        ref={frameRef}
        page="editor"
        accessibilityLabel="Code editor"
        onLoad={connectFrame}
        onMessage={text => editor.handleMessage(text)}
        onCrash={() => editor.handleCrash()}
      />
    </View>
  );
}
