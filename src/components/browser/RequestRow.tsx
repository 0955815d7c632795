import { Pressable } from 'react-native';
import { formatStatus } from '../../../core/browser/responseBody';
import type { LoggedExchange } from '../../../core/browser/visitSnapshot';
import type { RecordedExchange } from '../../../core/course/lessonBlocks';
import { formatCount } from '../../../core/format';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '../ui/Text';
import type { Tone } from '../ui/tones';

export const REQUEST_ROW_HEIGHT = 44;

/** A lesson's recording has no `result` or `cookies`. */
export type ListedExchange = RecordedExchange & Partial<LoggedExchange>;

export function formatRequestLine({ request }: ListedExchange): string {
  return `${request.method} ${request.path}`;
}

export function getStatusTone(status: number): Tone {
  if (status >= 500) return 'error';
  if (status >= 400) return 'warning';
  return status >= 300 ? 'info' : 'accent';
}

function summarizeCookies({ cookies, response }: ListedExchange): string {
  if (cookies) return cookies.length > 0 ? formatCount(cookies.length, 'cookie') : '';
  return response.headers['set-cookie'] ? 'Set-Cookie' : '';
}

export function RequestRow({
  exchange,
  onPress,
}: {
  exchange: ListedExchange;
  onPress: () => void;
}) {
  const { response, result } = exchange;
  const requestLine = formatRequestLine(exchange);
  const cookieSummary = summarizeCookies(exchange);
  return (
    <Pressable
      role="button"
      aria-label={[requestLine, formatStatus(response.status), cookieSummary]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress()}
      className="flex-row items-center gap-2 active:opacity-60"
      style={{ height: REQUEST_ROW_HEIGHT }}
    >
      <Badge text={String(response.status)} tone={getStatusTone(response.status)} />
      <Text
        variant="code"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="flex-1"
      >
        {requestLine}
      </Text>
      {result?.stderr ? <Icon name="warning" size={16} color="warning" weight="fill" /> : null}
      <Text variant="codeSmall" color="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {cookieSummary}
      </Text>
      <Icon name="caretRight" size={16} />
    </Pressable>
  );
}
