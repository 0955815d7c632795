import { useMemo, useState } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import type { StarterId } from '../../../core/editor/starters';
import type { Snippet } from '../../../core/records';
import { EmptyState } from '../../components/ui/EmptyState';
import { CONTENT_COLUMN } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { useSnippets } from '../../state/snippetHooks';
import { useTheme } from '../../theme/theme';
import { SnippetRow } from './SnippetRow';
import { StarterGrid } from './StarterGrid';

const MIN_SEARCHABLE_COUNT = 8;

interface SnippetListProps {
  onOpenStarter: (starterId: StarterId) => void;
  onOpen: (snippet: Snippet) => void;
  onRename: (snippet: Snippet) => void;
  onDelete: (snippet: Snippet) => void;
}

/** Keeps only letters and digits, in lower case and without accents. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toLowerCase();
}

function EmptyList({ isLoading, query }: { isLoading: boolean; query: string }) {
  const { colors } = useTheme();
  if (isLoading)
    return <ActivityIndicator accessibilityLabel="Loading snippets" color={colors.accent} />;
  if (query)
    return <EmptyState title="No snippet has that title" message="Try a shorter search." />;
  return (
    <EmptyState
      title="No snippets yet"
      message="Write some code in the editor, then tap the save button to keep it here."
    />
  );
}

export function SnippetList({ onOpenStarter, ...rowActions }: SnippetListProps) {
  const snippets = useSnippets();
  const [query, setQuery] = useState('');
  const matchingSnippets = useMemo(() => {
    const searchText = normalizeSearchText(query);
    return searchText
      ? snippets?.filter(({ title }) => normalizeSearchText(title).includes(searchText))
      : snippets;
  }, [snippets, query]);
  const isSearchable = query !== '' || (snippets?.length ?? 0) >= MIN_SEARCHABLE_COUNT;

  const header = (
    <View className="gap-2 pb-2">
      <Text role="heading" variant="heading">
        Start something new
      </Text>
      <StarterGrid onOpen={onOpenStarter} />
      <Text role="heading" variant="heading" className="mt-3">
        Your snippets
      </Text>
    </View>
  );
  return (
    <>
      {isSearchable && (
        <View className={`${CONTENT_COLUMN} pb-2`}>
          <TextField
            label="Find by title"
            autoCorrect={false}
            returnKeyType="search"
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <FlatList
        data={matchingSnippets}
        keyExtractor={snippet => snippet.id}
        renderItem={({ item }) => <SnippetRow snippet={item} {...rowActions} />}
        windowSize={7}
        ListHeaderComponent={query === '' ? header : null}
        ListEmptyComponent={<EmptyList isLoading={snippets === null} query={query} />}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={`${CONTENT_COLUMN} pb-6 pt-1`}
      />
    </>
  );
}
