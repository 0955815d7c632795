import type { ListingBlock } from '../../../core/course/lessonBlocks';
import { CodeWindow } from '../code/CodeWindow';
import { HighlightedCode } from '../code/HighlightedCode';
import { CopyButton } from './CopyButton';

const CAPTIONS: Record<string, string> = { php: 'To read, not to run', sh: 'On a computer' };

export function ListingView({ listing: { code, language, isUnsafe } }: { listing: ListingBlock }) {
  return (
    <CodeWindow
      caption={isUnsafe ? 'Unsafe' : (CAPTIONS[language] ?? language)}
      captionColor={isUnsafe ? 'codeError' : 'codeMuted'}
      actions={<CopyButton code={code} />}
    >
      <HighlightedCode code={code} language={language} />
    </CodeWindow>
  );
}
