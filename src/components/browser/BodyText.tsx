import { useMemo } from 'react';
import { FlatList, View } from 'react-native';
import { splitJsonSpans, type JsonSpan } from '../../../core/browser/json';
import { formatStatus, type TextBody } from '../../../core/browser/responseBody';
import { splitIntoChunks } from '../../../core/editor/outputChunks';
import { codeColors } from '../../../core/php/codeColors';
import { ColoredSpans } from '../code/ColoredSpans';
import { highlightCode, type ColoredSpan } from '../code/highlight';
import { Text } from '../ui/Text';
import { StatusStrip } from './StatusStrip';

const JSON_COLORS: Record<JsonSpan['kind'], string> = {
  name: codeColors.variable,
  string: codeColors.string,
  number: codeColors.number,
  literal: codeColors.keyword,
  punctuation: codeColors.text,
};

function highlightBody({ kind, text }: TextBody): ColoredSpan[] {
  if (kind !== 'json') return highlightCode(text, kind === 'html' ? 'html' : 'text');
  return splitJsonSpans(text).map(span => ({ text: span.text, color: JSON_COLORS[span.kind] }));
}

/** One chunk of `splitIntoChunks`, coloured for the code background. */
export function BodyChunk(chunk: TextBody) {
  return (
    <Text selectable variant="code" color="codeText">
      <ColoredSpans spans={highlightBody(chunk)} />
    </Text>
  );
}

/** A JSON or plain-text response that scrolls inside its parent. */
export function BodyList({ kind, text }: TextBody) {
  const chunks = useMemo(() => splitIntoChunks(text), [text]);
  return (
    <View className="flex-1 bg-code-background">
      <FlatList
        tabIndex={0}
        indicatorStyle="white"
        data={chunks}
        renderItem={({ item: chunk }) => <BodyChunk kind={kind} text={chunk} />}
        initialNumToRender={1}
        maxToRenderPerBatch={2}
        windowSize={7}
        contentContainerClassName="px-3.5 py-2.5"
      />
      {kind === 'invalidJson' && (
        <StatusStrip
          tone="warning"
          icon="warning"
          message="The Content-Type says JSON, but this isn’t valid JSON."
        />
      )}
    </View>
  );
}

/** Stands in for a body that is empty or not text. */
export function BodyPlaceholder({ status, message }: { status: number; message: string }) {
  return (
    <View className="grow items-center justify-center p-4">
      <Text variant="heading">{formatStatus(status)}</Text>
      <Text variant="label" color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
