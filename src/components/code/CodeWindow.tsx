import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { ColorName } from '../../theme/tokens';
import { Text } from '../ui/Text';

export function WindowDots() {
  return (
    <View className="flex-row gap-1.5">
      <View className="h-2.5 w-2.5 rounded-full bg-destructive" />
      <View className="h-2.5 w-2.5 rounded-full bg-amber" />
      <View className="h-2.5 w-2.5 rounded-full bg-primary" />
    </View>
  );
}

interface CodeWindowProps {
  caption?: string;
  captionColor?: ColorName;
  actions?: ReactNode;
  children: ReactNode;
}

/** The dark frame around code, in both themes. */
export function CodeWindow({
  caption,
  captionColor = 'codeMuted',
  actions,
  children,
}: CodeWindowProps) {
  return (
    <View className="overflow-hidden rounded-xl border border-code-border bg-code-background">
      <View className="min-h-11 flex-row items-center pl-3.5 pr-2">
        <WindowDots />
        <Text variant="overline" color={captionColor} className="flex-1 pl-3">
          {caption}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

/** Long lines scroll horizontally, since a wrapped line would read as a line break. */
export function CodeScroll({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      nestedScrollEnabled
      persistentScrollbar
      indicatorStyle="white"
      tabIndex={0}
      className="grow-0"
      contentContainerClassName="px-3.5 pb-3"
    >
      {children}
    </ScrollView>
  );
}

/** A labelled strip under the code: its input, a file or its output. */
export function CodeSection({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="border-t border-code-key bg-code-panel">
      <Text variant="codeSmall" color="codeMuted" className="px-3.5 pb-0.5 pt-2.5">
        {label}
      </Text>
      {children}
    </View>
  );
}

export function TextSection({ label, text }: { label: string; text: string }) {
  return (
    <CodeSection label={label}>
      <CodeScroll>
        <Text variant="code" color="codeText">
          {text.replace(/\n$/, '')}
        </Text>
      </CodeScroll>
    </CodeSection>
  );
}
