import type { ReactNode } from 'react';
import { Text as Span } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useTheme } from '../../theme/theme';
import { fontFamilies, textStyles, type TextVariant } from '../../theme/tokens';
import { preserveSpaces } from '../code/preserveSpaces';

const INLINE_CODE_SCALE = 0.9;
/** Longer code may wrap, or it would leave a wide gap at the end of the line before it. */
const MAX_UNBROKEN_LENGTH = 20;
const WORD_JOINER = '\u2060';

function preventLineBreaks(code: string): string {
  if (code.length > MAX_UNBROKEN_LENGTH) return code;
  return preserveSpaces(code).replace(/[?#/|!-](?=.)/g, `$&${WORD_JOINER}`);
}

export function InlineCode({ code, variant }: { code: string; variant: TextVariant }) {
  const { colors } = useTheme();
  const style = {
    fontFamily: fontFamilies.mono,
    fontSize: textStyles[variant].fontSize * INLINE_CODE_SCALE,
    letterSpacing: 0,
    color: colors.strong,
    backgroundColor: colors.inlineCode,
  };
  return <Span style={style}>{preventLineBreaks(code)}</Span>;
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
