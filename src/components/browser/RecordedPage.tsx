import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { formatAddress } from '../../../core/browser/addresses';
import { classifyBody, type TextBody } from '../../../core/browser/responseBody';
import type { RecordedExchange } from '../../../core/course/lessonBlocks';
import { splitIntoChunks } from '../../../core/editor/outputChunks';
import type { Workspace } from '../../../core/runner/types';
import { WindowDots } from '../code/CodeWindow';
import { Sheet } from '../ui/Sheet';
import { MAX_COMPACT_FONT_SCALE, Text } from '../ui/Text';
import { BodyChunk, BodyPlaceholder } from './BodyText';
import { BrowserWindow } from './BrowserWindow';
import { ExchangeDetails } from './ExchangeDetails';
import { HtmlPage } from './HtmlPage';
import { formatRequestLine, RequestRow } from './RequestRow';
import { StatusStrip } from './StatusStrip';

/** One line of text with the page's margins. */
const MIN_PAGE_HEIGHT = 48;
const MAX_PAGE_HEIGHT = 440;

interface RecordedResponseProps {
  exchange: RecordedExchange;
  workspace: Workspace | undefined;
}

function TruncationNote() {
  return <StatusStrip tone="neutral" icon="info" message="Tap Try it to see the rest." />;
}

function RecordedHtml({ exchange, workspace }: RecordedResponseProps) {
  const [contentHeight, setContentHeight] = useState(0);
  const entry = useMemo(() => ({ exchange, fragment: null }), [exchange]);
  return (
    <>
      <HtmlPage
        entry={entry}
        workspace={workspace}
        height={Math.min(Math.max(contentHeight, MIN_PAGE_HEIGHT), MAX_PAGE_HEIGHT)}
        onContentHeightChange={setContentHeight}
      />
      {contentHeight > MAX_PAGE_HEIGHT && <TruncationNote />}
    </>
  );
}

function RecordedText({ kind, text }: TextBody) {
  const [firstChunk = '', ...laterChunks] = splitIntoChunks(text);
  return (
    <>
      <View className="bg-code-background px-3.5 py-2.5">
        <BodyChunk kind={kind} text={firstChunk} />
      </View>
      {laterChunks.length > 0 && <TruncationNote />}
    </>
  );
}

function RecordedResponse({ exchange, workspace }: RecordedResponseProps) {
  const body = classifyBody(exchange.response);
  switch (body.kind) {
    case 'none':
      return <BodyPlaceholder status={exchange.response.status} message={body.message} />;
    case 'html':
      return <RecordedHtml exchange={exchange} workspace={workspace} />;
    default:
      return <RecordedText {...body} />;
  }
}

function RecordedToolbar({ path }: { path: string }) {
  return (
    <View className="flex-1 flex-row items-center gap-3 pl-3 pr-1.5">
      <WindowDots />
      <View className="h-8 flex-1 justify-center rounded-md bg-card px-2.5">
        <Text
          variant="label"
          color="body"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {formatAddress({ path, fragment: null })}
        </Text>
      </View>
    </View>
  );
}

interface RecordedPageProps {
  exchanges: RecordedExchange[];
  /** Supplies the stylesheets that the page links to. */
  workspace?: Workspace;
}

/** A web example's last response, read-only, above the list of its requests. It runs no PHP. */
export function RecordedPage({ exchanges, workspace }: RecordedPageProps) {
  const [selectedExchange, setSelectedExchange] = useState<RecordedExchange | null>(null);
  const lastExchange = exchanges.at(-1);
  if (!lastExchange) return null;
  return (
    <View>
      <BrowserWindow toolbar={<RecordedToolbar path={lastExchange.request.path} />}>
        <RecordedResponse exchange={lastExchange} workspace={workspace} />
      </BrowserWindow>
      <View role="group" aria-label="Requests">
        {exchanges.length > 1 && (
          <Text variant="caption" color="muted" className="pt-2">
            Shown above: the reply to the last request.
          </Text>
        )}
        {exchanges.map((exchange, index) => (
          <RequestRow
            key={index}
            exchange={exchange}
            onPress={() => setSelectedExchange(exchange)}
          />
        ))}
      </View>
      {selectedExchange && (
        <Sheet
          title={formatRequestLine(selectedExchange)}
          onClose={() => setSelectedExchange(null)}
        >
          <ExchangeDetails exchange={selectedExchange} />
        </Sheet>
      )}
    </View>
  );
}
