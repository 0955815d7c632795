import { memo, type ReactElement } from 'react';
import type { LessonBlock } from '../../../core/course/lessonBlocks';
import { Markdown } from '../markdown/Markdown';
import { Callout } from './Callout';
import { DiagramView } from './diagrams/DiagramView';
import { ExampleView } from './ExampleView';
import { ListingView } from './ListingView';

export const LessonBlockView = memo(function LessonBlockView({
  block,
}: {
  block: LessonBlock;
}): ReactElement {
  switch (block.type) {
    case 'markdown':
      return <Markdown text={block.text} />;
    case 'example':
      return <ExampleView example={block} />;
    case 'listing':
      return <ListingView listing={block} />;
    case 'diagram':
      return <DiagramView diagram={block.diagram} />;
    case 'callout':
      return (
        <Callout kind={block.kind}>
          {block.blocks.map((child, index) => (
            <LessonBlockView key={index} block={child} />
          ))}
        </Callout>
      );
  }
});
