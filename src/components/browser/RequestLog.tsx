import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import type { LoggedExchange } from '../../../core/browser/visitSnapshot';
import { REQUEST_ROW_HEIGHT, RequestRow } from './RequestRow';

interface RequestLogProps {
  exchanges: LoggedExchange[];
  visibleRowCount: number;
  onSelect: (exchange: LoggedExchange) => void;
}

/** The visit's requests, oldest first, scrolled to the newest. */
export function RequestLog({ exchanges, visibleRowCount, onSelect }: RequestLogProps) {
  const scrollRef = useRef<ScrollView>(null);
  const scrollToEnd = () => scrollRef.current?.scrollToEnd({ animated: false });
  // A full log keeps its content size when a request is added.
  useEffect(() => void scrollToEnd(), [exchanges]);
  return (
    <ScrollView
      ref={scrollRef}
      role="group"
      aria-label="Requests"
      persistentScrollbar
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
      className="shrink-0 grow-0"
      contentContainerClassName="px-4"
      style={{ maxHeight: visibleRowCount * REQUEST_ROW_HEIGHT }}
    >
      {exchanges.map(exchange => (
        <RequestRow key={exchange.id} exchange={exchange} onPress={() => onSelect(exchange)} />
      ))}
    </ScrollView>
  );
}
