import { Pressable, ScrollView, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, Text } from '../ui/Text';

export type PaneTab = 'custom' | 'output' | 'input' | 'page' | 'files';

/** With more tabs, the status moves up beside the handle, or it would hide the last one. */
const MAX_TABS_BESIDE_STATUS = 4;

interface PaneTabsProps {
  tabs: { id: PaneTab; label: string }[];
  selectedTab: PaneTab;
  /** Shown at the trailing edge. */
  status: string | undefined;
  onSelect: (tab: PaneTab) => void;
}

export function PaneTabs({ tabs, selectedTab, status, onSelect }: PaneTabsProps) {
  return (
    <View className="h-11 flex-row items-center">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
      >
        <View role="tablist" aria-label="Output pane" className="flex-row px-2">
          {tabs.map(({ id, label }) => {
            const isSelected = id === selectedTab;
            return (
              <Pressable
                key={id}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onSelect(id)}
                className="h-11 min-w-11 items-center justify-center px-2 active:opacity-60"
              >
                <View
                  className={`border-b-2 pb-0.5 ${isSelected ? 'border-accent' : 'border-panel'}`}
                >
                  <Text
                    variant="label"
                    font={isSelected ? 'bold' : 'regular'}
                    color={isSelected ? 'accent' : 'muted'}
                    maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                  >
                    {label}
                  </Text>
                </View>
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
      {status ? (
        <Text
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className={
            tabs.length > MAX_TABS_BESIDE_STATUS ? 'absolute -top-3 right-4' : 'shrink-0 pb-1 pr-4'
          }
        >
          {status}
        </Text>
      ) : null}
    </View>
  );
}
