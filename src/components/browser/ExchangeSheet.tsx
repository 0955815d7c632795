import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { listQueryFields } from '../../../core/browser/forms';
import { indentJson } from '../../../core/browser/json';
import { classifyBody, formatStatus, type TextBody } from '../../../core/browser/responseBody';
import { splitIntoChunks } from '../../../core/editor/outputChunks';
import { formatHeaderName } from '../../../core/grading/describeHttp';
import type { HttpRequest } from '../../../core/runner/types';
import { formatRunTime } from '../editor/runOutcome';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { BodyChunk } from './BodyText';
import { getStatusTone, type ListedExchange } from './RequestRow';

const TABS = [
  { value: 'request', label: 'Request' },
  { value: 'response', label: 'Response' },
] as const;

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <Text role="heading" variant="overline" color="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}

function FieldSection({ title, fields }: { title: string; fields: [string, string][] }) {
  if (fields.length === 0) return null;
  return (
    <Section title={title}>
      <View className="gap-1.5 rounded-lg border border-hairline bg-card px-3 py-2.5">
        {fields.map(([name, value], index) => (
          <Text key={index} selectable variant="codeSmall">
            <Text variant="codeSmall" color="info">
              {name}:
            </Text>{' '}
            {value}
          </Text>
        ))}
      </View>
    </Section>
  );
}

/** Lays out a long body a few chunks at a time. */
function BodySection({ title, kind, text }: TextBody & { title: string }) {
  const [shownChunkCount, setShownChunkCount] = useState(1);
  const chunks = splitIntoChunks(text);
  if (chunks.length === 0) return null;
  return (
    <Section title={title}>
      <View className="rounded-lg border border-code-border bg-code-background px-3 py-2.5">
        {chunks.slice(0, shownChunkCount).map((chunk, index) => (
          <BodyChunk key={index} kind={kind} text={chunk} />
        ))}
      </View>
      {chunks.length > shownChunkCount && (
        <Button
          label="Show more"
          tone="plain"
          size="small"
          onPress={() => setShownChunkCount(shownChunkCount + 4)}
        />
      )}
    </Section>
  );
}

function RequestDetails({ request }: { request: HttpRequest }) {
  const { path, headers, form = [], uploads = [], body = '' } = request;
  const json = indentJson(body);
  return (
    <>
      <FieldSection title="Headers" fields={Object.entries({ Host: 'localhost', ...headers })} />
      <FieldSection title="Query string" fields={listQueryFields(path)} />
      <FieldSection title="Form fields" fields={form} />
      <FieldSection
        title="Files"
        fields={uploads.map(({ field, fileName, contentType }) => [
          field,
          fileName === '' ? 'no file chosen' : `${fileName} (${contentType})`,
        ])}
      />
      <BodySection title="Body" kind={json === null ? 'text' : 'json'} text={json ?? body} />
    </>
  );
}

function ResponseDetails({ exchange }: { exchange: ListedExchange }) {
  const { response, cookies = [], result } = exchange;
  const body = classifyBody(response);
  const headers = Object.entries(response.headers).flatMap(([name, values]) =>
    values.map((value): [string, string] => [formatHeaderName(name), value]),
  );
  return (
    <>
      <BodySection title="PHP says" kind="text" text={result?.stderr ?? ''} />
      <FieldSection title="Headers" fields={headers} />
      <FieldSection
        title="Cookies after this response"
        fields={cookies.map(({ name, value }) => [name, value])}
      />
      {body.kind === 'none' ? (
        <Text variant="label" color="muted">
          {body.message}
        </Text>
      ) : (
        <BodySection title={body.kind === 'html' ? 'HTML source' : 'Body'} {...body} />
      )}
    </>
  );
}

interface ExchangeSheetProps {
  exchange: ListedExchange;
  onEdit?: () => void;
  onClose: () => void;
}

export function ExchangeSheet({ exchange, onEdit, onClose }: ExchangeSheetProps) {
  const { request, response, result } = exchange;
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('response');
  // The tabs are in the footer, where they stay under the thumb as the sheet changes height.
  const footer = <SegmentedControl label="Details" options={TABS} value={tab} onChange={setTab} />;
  return (
    <Sheet title={`${request.method} ${request.path}`} footer={footer} onClose={onClose}>
      <View className="flex-row flex-wrap items-center gap-x-2.5">
        <Badge text={formatStatus(response.status)} tone={getStatusTone(response.status)} />
        <Text variant="caption" color="muted" className="grow">
          {result && formatRunTime(result)}
        </Text>
      </View>
      {tab === 'response' && <ResponseDetails exchange={exchange} />}
      {tab === 'request' && <RequestDetails request={request} />}
      {tab === 'request' && onEdit && (
        <Button
          label="Edit and resend"
          icon="pencilSimple"
          tone="secondary"
          size="small"
          onPress={onEdit}
        />
      )}
    </Sheet>
  );
}
