import { ScrollView } from 'react-native';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export function InputView({
  stdin,
  onChange,
}: {
  stdin: string;
  onChange: (stdin: string) => void;
}) {
  return (
    <ScrollView
      contentContainerClassName="gap-2 px-4 pb-4 pt-1"
      keyboardShouldPersistTaps="handled"
    >
      <TextField
        isCode
        multiline
        label="Input for your script"
        value={stdin}
        onChangeText={onChange}
      />
      <Text variant="caption" color="muted">
        Each call to fgets(STDIN) or readline() reads the next line.
      </Text>
    </ScrollView>
  );
}
