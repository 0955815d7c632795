import type { ASTNode } from 'react-native-markdown-display';

const MONOSPACE_WIDTH_RATIO = 1.25;
/** Prose wraps at this many characters; code should not wrap at all. */
const MAX_PROSE_WIDTH = 18;

function measureProse(node: ASTNode): number {
  return node.children.reduce(
    (width, child) => width + measureProse(child),
    node.content?.length ?? 0,
  );
}

function measureLongestCode(node: ASTNode): number {
  if (node.type === 'code_inline') return node.content.length * MONOSPACE_WIDTH_RATIO;
  return Math.max(0, ...node.children.map(measureLongestCode));
}

/** A column's share of the table's width: that of its widest cell, in characters. */
export function getColumnWeight(table: ASTNode, columnIndex: number): number {
  const cells = table.children
    .flatMap(section => section.children)
    .flatMap(row => row.children[columnIndex] ?? []);
  return (
    Math.max(
      ...cells.map(cell =>
        Math.max(measureLongestCode(cell), Math.min(measureProse(cell), MAX_PROSE_WIDTH)),
      ),
    ) + 2
  );
}
