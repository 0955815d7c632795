import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Diagram } from '../../../../core/course/diagrams';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { AnatomyDiagram } from './AnatomyDiagram';
import { FlowDiagram } from './FlowDiagram';
import { MapDiagram } from './MapDiagram';
import { SequenceDiagram } from './SequenceDiagram';
import { TraceDiagram } from './TraceDiagram';
import { TreeDiagram } from './TreeDiagram';

function renderDiagram(diagram: Diagram): ReactElement {
  switch (diagram.type) {
    case 'anatomy':
      return <AnatomyDiagram diagram={diagram} />;
    case 'flow':
      return <FlowDiagram diagram={diagram} />;
    case 'map':
      return <MapDiagram diagram={diagram} />;
    case 'trace':
      return <TraceDiagram diagram={diagram} />;
    case 'sequence':
      return <SequenceDiagram diagram={diagram} />;
    case 'tree':
      return <TreeDiagram diagram={diagram} />;
  }
}

export function DiagramView({ diagram }: { diagram: Diagram }) {
  return (
    <Card>
      <View className="p-3.5">{renderDiagram(diagram)}</View>
      <View className="border-t border-divider px-3.5 py-2.5">
        <Text variant="caption" color="muted">
          {diagram.caption}
        </Text>
      </View>
    </Card>
  );
}
