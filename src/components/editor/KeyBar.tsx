import { memo, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import type { Completion } from '../../../core/editor/completions';
import { getKeyLabel, SYMBOL_KEYS, type EditorCommand } from '../../../core/editor/keys';
import { codeColors } from '../../../core/php/codeColors';
import { useDevice } from '../../services/device';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/icons';
import { MAX_COMPACT_FONT_SCALE, Text } from '../ui/Text';
import type { EditorController } from './editorController';

const COMMAND_KEYS: Record<EditorCommand, { label: string; icon: IconName }> = {
  undo: { label: 'Undo typing', icon: 'arrowUUpLeft' },
  redo: { label: 'Redo typing', icon: 'arrowUUpRight' },
  indent: { label: 'Indent', icon: 'textIndent' },
  outdent: { label: 'Outdent', icon: 'textOutdent' },
  moveUp: { label: 'Cursor up', icon: 'arrowUp' },
  moveDown: { label: 'Cursor down', icon: 'arrowDown' },
  moveLeft: { label: 'Cursor left', icon: 'arrowLeft' },
  moveRight: { label: 'Cursor right', icon: 'arrowRight' },
};

const SCROLLING_COMMANDS = ['undo', 'redo', 'indent', 'outdent', 'moveUp', 'moveDown'] as const;

const COMPLETION_COLORS: Record<Completion['kind'], string> = {
  keyword: codeColors.keyword,
  function: codeColors.call,
  variable: codeColors.variable,
  name: codeColors.text,
};

interface KeyProps {
  label: string;
  onPress: () => void;
  /** Has no key cap until it is pressed. */
  isFlat?: boolean;
  children: ReactNode;
}

function Key({ label, onPress, isFlat = false, children }: KeyProps) {
  const { haptics } = useDevice();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => {
        haptics.play('key');
        onPress();
      }}
      className={`h-11 min-w-11 items-center justify-center rounded-sm px-2 active:bg-code-border ${isFlat ? 'bg-code-panel' : 'bg-code-key'}`}
    >
      {children}
    </Pressable>
  );
}

function CommandKey({ editor, command }: { editor: EditorController; command: EditorCommand }) {
  const { label, icon } = COMMAND_KEYS[command];
  return (
    <Key
      isFlat
      label={label}
      onPress={() => editor.sendRequestWithFocus({ type: 'runCommand', command })}
    >
      <Icon name={icon} color="codeText" />
    </Key>
  );
}

function ScrollingKeys({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerClassName="gap-1 px-1.5"
    >
      {children}
    </ScrollView>
  );
}

/** Completions come first while a word is being typed. The trailing keys never move. */
function EditingKeys({ editor }: { editor: EditorController }) {
  const completions = useStore(editor.store, state => state.completions);
  return (
    <View className="flex-row">
      {/* A new key resets the scroll offset, so that the best completion is in view. */}
      <ScrollingKeys key={completions.length > 0 ? 'completions' : 'commands'}>
        {completions.map(completion => (
          <Key
            key={completion.text}
            label={`Complete ${completion.text}`}
            onPress={() => editor.sendRequestWithFocus({ type: 'insertCompletion', completion })}
          >
            <Text
              variant="code"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={{ color: COMPLETION_COLORS[completion.kind] }}
            >
              {completion.text}
            </Text>
          </Key>
        ))}
        {SCROLLING_COMMANDS.map(command => (
          <CommandKey key={command} editor={editor} command={command} />
        ))}
      </ScrollingKeys>
      <View className="flex-row border-l border-code-border">
        <CommandKey editor={editor} command="moveLeft" />
        <CommandKey editor={editor} command="moveRight" />
        <Key isFlat label="Hide keyboard" onPress={() => editor.blur()}>
          <Icon name="keyboard" color="codeText" />
          <Icon name="caretDown" size={10} weight="bold" color="codeText" />
        </Key>
      </View>
    </View>
  );
}

export const KeyBar = memo(function KeyBar({ editor }: { editor: EditorController }) {
  const isEditing = useStore(editor.store, state => state.isEditing);
  return (
    <View role="toolbar" aria-label="Code keys" className="gap-1 bg-code-panel py-1">
      {isEditing && <EditingKeys editor={editor} />}
      <ScrollingKeys>
        {SYMBOL_KEYS.map(key => (
          <Key
            key={key.name}
            label={key.name}
            onPress={() => editor.sendRequestWithFocus({ type: 'insertSymbol', key })}
          >
            <Text
              variant="heading"
              font="mono"
              color="onPrimary"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {getKeyLabel(key)}
            </Text>
          </Key>
        ))}
      </ScrollingKeys>
    </View>
  );
});
