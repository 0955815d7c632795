import { Pressable, View } from 'react-native';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-lg bg-raised">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-[3px] active:opacity-60"
          >
            <View
              className={`grow items-center justify-center rounded-md border px-1 ${isSelected ? 'border-control bg-card' : 'border-raised bg-raised'}`}
            >
              <Text
                variant="label"
                font={isSelected ? 'bold' : 'regular'}
                color={isSelected ? 'strong' : 'body'}
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
