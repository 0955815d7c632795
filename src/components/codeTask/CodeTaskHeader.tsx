import { View } from 'react-native';
import type { Item } from '../../../core/course/types';
import { ItemHeader } from '../course/ItemHeader';
import { RunButton } from '../editor/RunButton';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import type { CodeTask } from './useCodeTask';

interface CodeTaskHeaderProps {
  item: Item;
  task: CodeTask;
  canReset: boolean;
  action: { label: string; onPress: () => void };
}

/** While the keyboard is open there is no footer, so the header holds its actions. */
export function CodeTaskHeader({
  item,
  task: { workbench, isTyping },
  canReset,
  action,
}: CodeTaskHeaderProps) {
  if (isTyping) {
    return (
      <ScreenHeader leading="close" title="Code">
        <View className="flex-row gap-2">
          <RunButton workbench={workbench} tone="secondary" />
          <Button {...action} size="small" />
        </View>
      </ScreenHeader>
    );
  }
  return (
    <ItemHeader item={item} title={item.title}>
      {canReset && (
        <IconButton icon="arrowCounterClockwise" label="Reset" onPress={workbench.resetCode} />
      )}
    </ItemHeader>
  );
}
