import { php } from '@codemirror/lang-php';
import { LanguageSupport, type LRLanguage } from '@codemirror/language';
import { styleTags, tags } from '@lezer/highlight';

const { language, support } = php();

// The grammar assigns no highlighting tag to these nodes.
const missingTags = styleTags({ EscapeSequence: tags.escape, HeredocString: tags.string });

export const phpSupport = new LanguageSupport(
  (language as LRLanguage).configure({ props: [missingTags] }),
  support,
);
