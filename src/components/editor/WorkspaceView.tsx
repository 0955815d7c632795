import { View } from 'react-native';
import type { Workspace } from '../../../core/runner/types';
import { HighlightedCode } from '../code/HighlightedCode';
import { Text } from '../ui/Text';
import { DatabaseTables } from './DatabaseTables';

export function isWorkspaceEmpty({ files = {}, env = {}, database }: Workspace): boolean {
  return !database && Object.keys(files).length === 0 && Object.keys(env).length === 0;
}

function FileCard({ name, text }: { name: string; text: string }) {
  const extension = name.slice(name.lastIndexOf('.') + 1);
  return (
    <View className="gap-2 overflow-hidden rounded-lg border border-code-border bg-code-background">
      <View className="bg-code-panel px-3.5 py-2">
        <Text role="heading" variant="code" color="onPrimary">
          {name}
        </Text>
      </View>
      <HighlightedCode code={text} language={extension} />
    </View>
  );
}

/** The files, environment variables and tables that each run starts with. */
export function WorkspaceView({
  workspace: { files = {}, env = {}, database },
}: {
  workspace: Workspace;
}) {
  const variables = Object.entries(env).map(([name, value]) => `${name}=${value}`);
  return (
    <View className="gap-3">
      {Object.entries(files).map(([name, text]) => (
        <FileCard key={name} name={name} text={text} />
      ))}
      {variables.length > 0 && (
        <FileCard name="Environment variables" text={variables.join('\n')} />
      )}
      {database && (
        <View className="gap-2">
          <Text variant="caption" color="muted">
            {database.fileName}, as each run finds it
          </Text>
          <DatabaseTables database={database} />
        </View>
      )}
    </View>
  );
}
