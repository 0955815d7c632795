import { Pressable, View } from 'react-native';
import type { ExampleBlock } from '../../../core/course/lessonBlocks';
import { useAppNavigation } from '../../navigation/routes';
import { RecordedPage } from '../browser/RecordedPage';
import { CodeSection, CodeWindow, TextSection } from '../code/CodeWindow';
import { HighlightedCode } from '../code/HighlightedCode';
import { InputSections } from '../code/InputSections';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { CopyButton } from './CopyButton';

function TryItButton({ exampleId }: { exampleId: string }) {
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('TryIt', { exampleId })}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View className="flex-row items-center gap-1 rounded-md bg-code-key px-3 py-1.5">
        <Icon name="play" size={12} color="codeAccent" weight="fill" />
        <Text variant="caption" font="bold" color="codeAccent">
          Try it
        </Text>
      </View>
    </Pressable>
  );
}

export function ExampleView({ example }: { example: ExampleBlock }) {
  const { id, code, stdin, workspace, output, errorOutput, exchanges, isUnsafe } = example;
  const actions = (
    <>
      <CopyButton code={code} />
      <TryItButton exampleId={id} />
    </>
  );
  return (
    <View className="gap-2">
      <CodeWindow
        caption={isUnsafe ? 'Unsafe' : undefined}
        captionColor="codeError"
        actions={actions}
      >
        <HighlightedCode code={code} hasLineNumbers />
        <InputSections stdin={stdin} workspace={workspace} />
        {output !== '' && <TextSection label="OUTPUT" text={output} />}
        {errorOutput !== '' && (
          <CodeSection label="PHP SAYS">
            <Text variant="codeSmall" color="codeError" className="px-3.5 pb-3">
              {errorOutput.trim()}
            </Text>
          </CodeSection>
        )}
      </CodeWindow>
      {exchanges && <RecordedPage exchanges={exchanges} workspace={workspace} />}
    </View>
  );
}
