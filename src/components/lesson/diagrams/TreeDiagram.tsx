import { View } from 'react-native';
import type { DiagramOfType } from '../../../../core/course/diagrams';
import { Text } from '../../ui/Text';
import { CodeChip } from './CodeChip';

type TreeNodes = DiagramOfType<'tree'>['nodes'];

/** Whether the branch at `depth` has another child below the node at `index`. */
function hasLaterSibling(nodes: TreeNodes, index: number, depth: number): boolean {
  return nodes.slice(index + 1).find(node => node.depth <= depth)?.depth === depth;
}

export function TreeDiagram({ diagram: { nodes } }: { diagram: DiagramOfType<'tree'> }) {
  return (
    <View>
      {nodes.map(({ depth, label, note }, index) => (
        <View key={index} className="flex-row">
          {Array.from({ length: depth }, (_, column) => (
            <View key={column} className="ml-2.5 w-3">
              {hasLaterSibling(nodes, index, column + 1) && (
                <View className="absolute inset-y-0 w-0.5 bg-control" />
              )}
              {column === depth - 1 && (
                <View className="h-[18px] rounded-bl-sm border-b-2 border-l-2 border-control" />
              )}
            </View>
          ))}
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2 py-1">
            <CodeChip
              text={label}
              tone={(nodes[index + 1]?.depth ?? 0) > depth ? 'info' : 'neutral'}
            />
            {note ? (
              <Text variant="caption" color="muted">
                {note}
              </Text>
            ) : null}
          </View>
        </View>
      ))}
    </View>
  );
}
