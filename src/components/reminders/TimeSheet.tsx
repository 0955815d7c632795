import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { TimePickerProps } from '../../services/timePicker';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface TimeSheetProps extends TimePickerProps {
  renderInput: (time: string, setTime: (time: string) => void) => ReactNode;
}

/** Makes an inline time input modal. */
export function TimeSheet({ initialTime, onConfirm, onCancel, renderInput }: TimeSheetProps) {
  const [time, setTime] = useState(initialTime);
  return (
    <Sheet
      title="Reminder time"
      onClose={onCancel}
      footer={<Button label="Set time" onPress={() => onConfirm(time)} />}
    >
      <View className="items-center">{renderInput(time, setTime)}</View>
    </Sheet>
  );
}
