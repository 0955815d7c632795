import { View } from 'react-native';
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '../../../core/records';
import { ColoredSpans } from '../../components/code/ColoredSpans';
import { highlightCode } from '../../components/code/highlight';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroup, ListRow } from '../../components/ui/ListGroup';
import { Text } from '../../components/ui/Text';
import { useLearnerStore } from '../../state/learnerStore';
import { setFontSize } from '../../state/profileActions';

const PREVIEW_CODE = `$name = 'Ana';\necho "Hi, $name!";`;
const PREVIEW_LINE_HEIGHT = 1.6;

export function FontSizeSection() {
  const fontSize = useLearnerStore(state => state.profile.fontSize);
  return (
    <ListGroup caption="Editor">
      <ListRow icon="textAa" label="Font size">
        <View className="flex-row items-center rounded-lg bg-raised">
          <IconButton
            icon="minus"
            label="Smaller font"
            size={18}
            disabled={fontSize <= MIN_FONT_SIZE}
            onPress={() => setFontSize(fontSize - 1)}
          />
          <Text font="bold" aria-live="polite" className="min-w-6 text-center">
            {fontSize}
          </Text>
          <IconButton
            icon="plus"
            label="Larger font"
            size={18}
            disabled={fontSize >= MAX_FONT_SIZE}
            onPress={() => setFontSize(fontSize + 1)}
          />
        </View>
      </ListRow>
      <View className="bg-code-background px-3.5 py-3">
        <Text
          variant="code"
          color="codeText"
          style={{ fontSize, lineHeight: fontSize * PREVIEW_LINE_HEIGHT }}
        >
          <ColoredSpans spans={highlightCode(PREVIEW_CODE, 'php')} />
        </Text>
      </View>
    </ListGroup>
  );
}
