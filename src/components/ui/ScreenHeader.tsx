import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBackOverride } from '../../hooks/useBackOverride';
import { IconButton } from './IconButton';
import { CONTENT_COLUMN } from './Screen';
import { MAX_COMPACT_FONT_SCALE, Text } from './Text';

/** The header's height plus a gap, for positioning a notice below it. */
export const BELOW_HEADER_OFFSET = 64;

const leadingButtons = {
  back: { icon: 'caretLeft', label: 'Back' },
  close: { icon: 'x', label: 'Close' },
} as const;

interface ScreenHeaderProps {
  title: string;
  /** A tab has no leading button and a larger title. */
  leading?: keyof typeof leadingButtons;
  /** Replaces going back, for Android's Back too. */
  onLeadingPress?: () => void;
  /** Spans a tablet's whole width, above the editor. */
  fullWidth?: boolean;
  /** Trailing controls. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  leading,
  onLeadingPress,
  fullWidth,
  children,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  useBackOverride(onLeadingPress);
  return (
    <View className={`min-h-14 flex-row items-center ${fullWidth ? 'px-4' : CONTENT_COLUMN}`}>
      {leading && (
        <View className="-ml-3">
          <IconButton
            {...leadingButtons[leading]}
            onPress={onLeadingPress ?? (() => navigation.goBack())}
          />
        </View>
      )}
      <Text
        role="heading"
        variant={leading ? 'heading' : 'display'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="flex-1 pr-2"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}
