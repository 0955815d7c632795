import { format } from 'date-fns/format';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import type { Snippet } from '../../../core/records';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';

const PREVIEW_LENGTH = 160;

interface SnippetRowProps {
  snippet: Snippet;
  onOpen: (snippet: Snippet) => void;
  onRename: (snippet: Snippet) => void;
  onDelete: (snippet: Snippet) => void;
}

function getCodePreview(code: string): string {
  return code.slice(0, PREVIEW_LENGTH).replace('<?php', '').replace(/\s+/g, ' ').trim();
}

export const SnippetRow = memo(function SnippetRow({
  snippet,
  onOpen,
  onRename,
  onDelete,
}: SnippetRowProps) {
  const { title, code, updatedAt } = snippet;
  return (
    <View className="mb-2 flex-row items-center overflow-hidden rounded-xl border border-divider bg-card pr-1">
      <Pressable
        role="button"
        aria-label={`Open ${title}`}
        onPress={() => onOpen(snippet)}
        className="flex-1 gap-0.5 py-3 pl-3.5 pr-1 active:opacity-60"
      >
        <Text font="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="codeSmall" color="body" numberOfLines={1}>
          {getCodePreview(code)}
        </Text>
        <Text variant="caption" color="muted">
          {format(updatedAt, 'd MMM yyyy, HH:mm')}
        </Text>
      </Pressable>
      <IconButton
        icon="pencilSimple"
        label={`Rename ${title}`}
        color="muted"
        size={20}
        onPress={() => onRename(snippet)}
      />
      <IconButton
        icon="trash"
        label={`Delete ${title}`}
        color="muted"
        size={20}
        onPress={() => onDelete(snippet)}
      />
    </View>
  );
});
