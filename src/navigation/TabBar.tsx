import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, View } from 'react-native';
import { Icon } from '../components/ui/Icon';
import type { IconName } from '../components/ui/icons';
import { MAX_COMPACT_FONT_SCALE, Text } from '../components/ui/Text';
import { useKeyboardInset } from '../hooks/useKeyboardInset';
import type { TabParams } from './routes';

const TABS: { name: keyof TabParams; label: string; icon: IconName }[] = [
  { name: 'Path', label: 'Path', icon: 'path' },
  { name: 'Editor', label: 'Editor', icon: 'code' },
  { name: 'Journey', label: 'My Journey', icon: 'trophy' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const isKeyboardOpen = useKeyboardInset() > 0;
  if (isKeyboardOpen) return null;
  return (
    <View
      className="items-center border-t border-divider bg-panel"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-content flex-row">
        {TABS.map(({ name, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'accent' : 'muted';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              className="min-h-[60px] flex-1 items-center justify-center gap-0.5 pt-1.5 active:opacity-60"
            >
              <Icon name={icon} size={24} color={color} weight={isSelected ? 'fill' : 'regular'} />
              <Text variant="tiny" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {label}
              </Text>
              <View className={`h-0.5 w-5 rounded-full ${isSelected ? 'bg-accent' : 'bg-panel'}`} />
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
