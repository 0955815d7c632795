import { useState } from 'react';
import { Pressable, View } from 'react-native';
import type { Workspace } from '../../../core/runner/types';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TextSection } from './CodeWindow';
import { HighlightedCode } from './HighlightedCode';

/** A longer file starts collapsed, so that the output stays near the script. */
const MAX_EXPANDED_LINE_COUNT = 12;

function FileSection({ fileName, text }: { fileName: string; text: string }) {
  const [isExpanded, setIsExpanded] = useState(
    text.trimEnd().split('\n').length <= MAX_EXPANDED_LINE_COUNT,
  );
  return (
    <View className="border-t border-code-key">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-11 flex-row items-center gap-2 px-3.5 active:opacity-60"
      >
        <Icon name="fileCode" size={16} color="codeMuted" />
        <Text variant="codeSmall" color="codeMuted" className="flex-1">
          {fileName}
        </Text>
        <Icon name={isExpanded ? 'caretUp' : 'caretDown'} size={14} color="codeMuted" />
      </Pressable>
      {isExpanded && <HighlightedCode code={text} language={fileName.split('.').at(-1)} />}
    </View>
  );
}

/** A script's `stdin` and `workspace`, as sections of a CodeWindow. */
export function InputSections({
  stdin,
  workspace = {},
}: {
  stdin?: string;
  workspace?: Workspace;
}) {
  const envLines = Object.entries(workspace.env ?? {}).map(entry => entry.join('='));
  return (
    <>
      {Object.entries(workspace.files ?? {}).map(([fileName, text]) => (
        <FileSection key={fileName} fileName={fileName} text={text} />
      ))}
      {workspace.database && (
        <FileSection
          fileName={workspace.database.fileName.replace(/\.db$/, '.sql')}
          text={workspace.database.sql}
        />
      )}
      {envLines.length > 0 && <TextSection label="ENVIRONMENT" text={envLines.join('\n')} />}
      {stdin ? <TextSection label="INPUT" text={stdin} /> : null}
    </>
  );
}
