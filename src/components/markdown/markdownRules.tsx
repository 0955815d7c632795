import { Text as Span, View } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';
import { fontFamilies, type ColorName, type TextVariant } from '../../theme/tokens';
import { HighlightedCode } from '../code/HighlightedCode';
import { Text } from '../ui/Text';
import { InlineCode, LessonLink } from './inlineParts';
import { getColumnWeight } from './tableLayout';

function createContainerRule(className: string): RenderFunction {
  return (node, children) => (
    <View key={node.key} className={className}>
      {children}
    </View>
  );
}

function findAncestor(ancestors: ASTNode[], type: string): ASTNode | undefined {
  return ancestors.find(ancestor => ancestor.type.startsWith(type));
}

const renderCode: RenderFunction = node => {
  const language = 'sourceInfo' in node ? String(node.sourceInfo).split(' ')[0] : 'text';
  return (
    <View
      key={node.key}
      className="overflow-hidden rounded-lg border border-code-border bg-code-background pt-3"
    >
      <HighlightedCode code={node.content} language={language} />
    </View>
  );
};

export function createMarkdownRules(variant: TextVariant, color: ColorName): RenderRules {
  function getVariant(ancestors: ASTNode[]): TextVariant {
    if (findAncestor(ancestors, 'heading2')) return 'title';
    if (findAncestor(ancestors, 'heading')) return 'heading';
    return findAncestor(ancestors, 'table') ? 'caption' : variant;
  }

  return {
    body: createContainerRule('gap-3'),
    paragraph: createContainerRule(''),
    heading1: createContainerRule(''),
    heading2: createContainerRule('-mb-1 mt-3'),
    heading3: createContainerRule('-mb-1 mt-1'),
    blockquote: createContainerRule('border-l-2 border-control pl-3'),
    bullet_list: createContainerRule('gap-1.5'),
    ordered_list: createContainerRule('gap-1.5'),
    list_item: (node, children, [list]) => (
      <View key={node.key} className="flex-row gap-2">
        <Text variant={variant} color="muted" style={{ fontVariant: ['tabular-nums'] }}>
          {list?.type === 'ordered_list'
            ? `${Number(list.attributes.start ?? 1) + node.index}.`
            : '•'}
        </Text>
        <View className="flex-1 gap-1.5">{children}</View>
      </View>
    ),
    table: createContainerRule('overflow-hidden rounded-lg border border-divider bg-card'),
    thead: createContainerRule('-mt-px bg-raised'),
    tbody: createContainerRule(''),
    tr: (node, cells, ancestors) => (
      <View key={node.key} className="flex-row gap-2.5 border-t border-divider px-3 py-2">
        {cells.map((cell, columnIndex) => (
          <View
            key={columnIndex}
            style={{ flex: getColumnWeight(findAncestor(ancestors, 'table') ?? node, columnIndex) }}
          >
            {cell}
          </View>
        ))}
      </View>
    ),
    th: createContainerRule(''),
    td: createContainerRule(''),
    fence: renderCode,
    code_block: renderCode,
    textgroup: (node, children, ancestors) => {
      const isHeading = findAncestor(ancestors, 'heading') !== undefined;
      return (
        <Text
          key={node.key}
          role={isHeading ? 'heading' : undefined}
          variant={getVariant(ancestors)}
          color={isHeading ? 'strong' : color}
          font={findAncestor(ancestors, 'thead') && 'semibold'}
        >
          {children}
        </Text>
      );
    },
    text: node => node.content,
    softbreak: () => ' ',
    hardbreak: () => '\n',
    strong: (node, children) => (
      <Span key={node.key} className="text-strong" style={{ fontFamily: fontFamilies.bold }}>
        {children}
      </Span>
    ),
    // Pretendard has no italic cut, and iOS does not slant a font that lacks one.
    em: (node, children) => (
      <Span key={node.key} style={{ fontFamily: fontFamilies.semibold }}>
        {children}
      </Span>
    ),
    code_inline: (node, _children, ancestors) => (
      <InlineCode key={node.key} code={node.content} variant={getVariant(ancestors)} />
    ),
    link: (node, children) => (
      <LessonLink key={node.key} href={String(node.attributes.href)}>
        {children}
      </LessonLink>
    ),
    unknown: (_node, children) => children,
  };
}
