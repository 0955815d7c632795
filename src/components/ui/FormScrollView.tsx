import {
  createContext,
  useCallback,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, View, type HostInstance } from 'react-native';

/** Room under the focused field for two lines of an error message. */
const FIELD_MARGIN = 52;

/** A text field passes itself when it gains focus, and null when it loses it. */
export const FieldFocusContext = createContext<(field: HostInstance | null) => void>(
  () => undefined,
);

export type FormScrollHandle = Pick<ScrollView, 'scrollTo'>;

interface FormScrollViewProps {
  ref?: Ref<FormScrollHandle>;
  className?: string;
  contentClassName: string;
  children: ReactNode;
}

/** Keeps the focused field in view when the keyboard shrinks it, which iOS does not do itself. */
export function FormScrollView({
  ref,
  className,
  contentClassName,
  children,
}: FormScrollViewProps) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedField = useRef<HostInstance | null>(null);
  const scrollOffset = useRef(0);
  useImperativeHandle(
    ref,
    () => ({ scrollTo: options => scrollView.current?.scrollTo(options) }),
    [],
  );

  const setFocusedField = useCallback((field: HostInstance | null) => {
    focusedField.current = field;
  }, []);

  function revealFocusedField(viewportHeight: number) {
    if (!content.current) return;
    focusedField.current?.measureLayout(content.current, (_x, y, _width, height) => {
      const minimumOffset = y + height + FIELD_MARGIN - viewportHeight;
      if (minimumOffset > scrollOffset.current)
        scrollView.current?.scrollTo({ y: minimumOffset, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      className={className}
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={event => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
      onLayout={event => revealFocusedField(event.nativeEvent.layout.height)}
    >
      <View ref={content} collapsable={false} className={`grow ${contentClassName}`}>
        <FieldFocusContext value={setFocusedField}>{children}</FieldFocusContext>
      </View>
    </ScrollView>
  );
}
