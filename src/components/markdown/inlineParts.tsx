import type { ReactNode } from 'react';
import { Text as Span } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useTheme } from '../../theme/theme';
import { fontFamilies, textStyles, type TextVariant } from '../../theme/tokens';

const INLINE_CODE_SCALE = 0.9;

export function InlineCode({ code, variant }: { code: string; variant: TextVariant }) {
  const { colors } = useTheme();
  const style = {
    fontFamily: fontFamilies.mono,
    fontSize: textStyles[variant].fontSize * INLINE_CODE_SCALE,
    letterSpacing: 0,
    color: colors.strong,
    backgroundColor: colors.inlineCode,
  };
  return <Span style={style}>{code}</Span>;
}

/** `href` is `lesson:<id>`, the only kind of link that course:check lets through. */
export function LessonLink({ href, children }: { href: string; children: ReactNode }) {
  const navigation = useAppNavigation();
  const openLesson = () => navigation.push('Lesson', { itemId: href.replace('lesson:', '') });
  return (
    <Span role="link" onPress={openLesson} className="text-info underline">
      {children}
    </Span>
  );
}
