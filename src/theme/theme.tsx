import { vars } from 'nativewind';
import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { palettes, type ColorScheme, type Palette } from './tokens';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: palettes[scheme] };
}

const cssVariables = { light: vars(palettes.light), dark: vars(palettes.dark) };

/** Sets the variables that colour classes read. A Modal is a new root and needs its own. */
export function ThemeRoot({ children }: { children: ReactNode }) {
  const { scheme } = useTheme();
  return (
    <View className="flex-1" style={cssVariables[scheme]}>
      {children}
    </View>
  );
}
