import { ScrollView, View } from 'react-native';
import { HighlightedCode } from '../../components/code/HighlightedCode';
import { Text } from '../../components/ui/Text';

/** The variables that the first test presets, shown as if they were the lines above the script. */
export function PresetVariables({
  setupCode,
  isCompact,
}: {
  setupCode: string;
  isCompact: boolean;
}) {
  return (
    <View className="flex-row bg-code-panel">
      <ScrollView
        tabIndex={0}
        persistentScrollbar
        className="max-h-[92px] flex-1"
        contentContainerClassName="pt-2.5"
      >
        <HighlightedCode code={isCompact ? setupCode.replaceAll('\n', ' ') : setupCode} />
      </ScrollView>
      <Text variant="tiny" color="codeMuted" maxFontSizeMultiplier={1.2} className="px-3 pt-3">
        Set for you
      </Text>
    </View>
  );
}
