import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { listQueryFields } from '../../../core/browser/forms';
import { indentJson } from '../../../core/browser/json';
import { classifyBody, formatStatus, type TextBody } from '../../../core/browser/responseBody';
import { splitIntoChunks } from '../../../core/editor/outputChunks';
import { formatHeaderName } from '../../../core/grading/describeHttp';
import { formatRunTime } from '../editor/runOutcome';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { BodyChunk } from './BodyText';
import { getStatusTone, type ListedExchange } from './RequestRow';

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
      <View className="gap-1.5 rounded-lg border border-divider bg-card px-3 py-2.5">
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

function RequestDetails({ exchange: { request, cookieHeader } }: { exchange: ListedExchange }) {
  const { path, headers = {}, form = [], uploads = [], body = '' } = request;
  const json = indentJson(body);
  const sentHeaders = new Map(
    Object.entries(headers).map(([name, value]) => [formatHeaderName(name), value]),
  );
  if (cookieHeader) sentHeaders.set('Cookie', cookieHeader);
  return (
    <>
      <FieldSection title="Request headers" fields={[...sentHeaders]} />
      <FieldSection title="Query string" fields={listQueryFields(path)} />
      <FieldSection title="Form fields" fields={form} />
      <FieldSection
        title="Files"
        fields={uploads.map(({ field, fileName, contentType }) => [
          field,
          fileName === '' ? 'no file chosen' : `${fileName} (${contentType})`,
        ])}
      />
      <BodySection
        title="Request body"
        kind={json === null ? 'text' : 'json'}
        text={json ?? body}
      />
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
      <FieldSection title="Response headers" fields={headers} />
      <FieldSection
        title="Cookies after this response"
        fields={cookies.map(({ name, value }) => [name, value])}
      />
      {body.kind === 'none' ? (
        <Text variant="label" color="muted">
          {body.message}
        </Text>
      ) : (
        <BodySection title={body.kind === 'html' ? 'HTML source' : 'Response body'} {...body} />
      )}
    </>
  );
}

/** The content of a sheet: what was sent, then what came back. */
export function ExchangeDetails({ exchange }: { exchange: ListedExchange }) {
  const { response, result } = exchange;
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2.5">
        <Badge text={formatStatus(response.status)} tone={getStatusTone(response.status)} />
        {result && (
          <Text variant="caption" color="muted">
            {formatRunTime(result)}
          </Text>
        )}
      </View>
      <RequestDetails exchange={exchange} />
      <ResponseDetails exchange={exchange} />
    </>
  );
}
