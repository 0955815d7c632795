import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { formatCount } from '../../../core/format';
import { EmptyState } from '../../components/ui/EmptyState';
import { CONTENT_COLUMN, Screen, ScreenScroll } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { lessonSearch } from '../../services/lessonSearch';
import { useTheme } from '../../theme/theme';
import { SearchResultCard } from './SearchResultCard';

const SUGGESTIONS = [
  'foreach',
  'array_map',
  '??',
  'forms',
  '$_SESSION',
  'prepared statement',
  'JOIN',
  'JSON API',
  'headers already sent',
];

function Suggestions({ onSelect }: { onSelect: (query: string) => void }) {
  return (
    <>
      <Text variant="overline" color="muted" className="mt-2">
        Try one of these
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {SUGGESTIONS.map(suggestion => (
          <Pressable
            key={suggestion}
            role="button"
            onPress={() => onSelect(suggestion)}
            className="min-h-11 justify-center rounded-md border border-divider bg-card px-3.5 active:bg-raised"
          >
            <Text variant="code">{suggestion}</Text>
          </Pressable>
        ))}
      </View>
    </>
  );
}

function SearchResults({ query }: { query: string }) {
  const { colors } = useTheme();
  const { data: results } = useQuery({
    queryKey: ['search', query],
    queryFn: () => lessonSearch.search(query),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  useAnnouncement(results ? `${formatCount(results.length, 'lesson')} found` : null);
  if (!results)
    return (
      <ActivityIndicator accessibilityLabel="Searching" color={colors.accent} className="mt-8" />
    );
  if (results.length === 0)
    return (
      <EmptyState
        title="No lesson mentions that"
        message="Try fewer words, a function’s name or part of an error message."
      />
    );
  return results.map(result => <SearchResultCard key={result.lesson.id} result={result} />);
}

export function SearchScreen() {
  const [query, setQuery] = useState('');
  useEffect(() => void lessonSearch.prepare(), []);
  return (
    <Screen>
      <ScreenHeader leading="back" title="Search" />
      <View className={`${CONTENT_COLUMN} pb-2`}>
        <TextField
          label="A topic, a function or an error"
          isCode
          autoFocus
          returnKeyType="search"
          clearButtonMode="while-editing"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <ScreenScroll className="gap-2.5">
        {query.trim() === '' ? (
          <Suggestions onSelect={setQuery} />
        ) : (
          <SearchResults query={query} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
