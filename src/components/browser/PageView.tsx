import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { createRequestDraft } from '../../../core/browser/composer';
import type { LoggedExchange } from '../../../core/browser/visitSnapshot';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useKeyboardInset } from '../../hooks/useKeyboardInset';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { BrowserWindow } from './BrowserWindow';
import { ComposerSheet, useComposerForm } from './ComposerSheet';
import { ExchangeSheet } from './ExchangeSheet';
import { ProblemPanel, type HelpActions } from './ProblemPanel';
import { RequestLog } from './RequestLog';
import { REQUEST_ROW_HEIGHT } from './RequestRow';
import { ResponseView } from './ResponseView';
import { StatusStrip } from './StatusStrip';
import { Toolbar } from './Toolbar';
import type { Visit } from './useVisit';

/** The request log's share of the view's height. */
const MAX_LOG_FRACTION = 0.3;

interface PageViewProps extends HelpActions {
  visit: Visit;
  /** Starts a visit to the current code, whether or not it looks like a web page. */
  onOpenPage?: () => void;
}

function VisitNotice({ visit: { error, notice, controller } }: { visit: Visit }) {
  const message = error?.message ?? notice;
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <StatusStrip tone="info" icon="info" message={message}>
      <IconButton icon="x" label="Dismiss" size={16} onPress={() => controller.setNotice(null)} />
    </StatusStrip>
  );
}

function Introduction({ onOpenPage }: Pick<PageViewProps, 'onOpenPage'>) {
  return (
    <ScrollView contentContainerClassName="items-start gap-3 px-4 pb-4 pt-1">
      <Text variant="label" color="muted">
        See your code as a web page. Its links, forms, cookies and sessions all work, even offline.
      </Text>
      {onOpenPage && (
        <Button
          label="Open as a page"
          icon="browser"
          tone="secondary"
          size="small"
          onPress={onOpenPage}
        />
      )}
    </ScrollView>
  );
}

/** A small browser for `visit`. It fills its parent. */
export function PageView({ visit, onOpenPage, ...helpActions }: PageViewProps) {
  const [height, setHeight] = useState(0);
  const [selectedExchange, setSelectedExchange] = useState<LoggedExchange | null>(null);
  const [isComposing, setIsComposing] = useState(false);
  const composerForm = useComposerForm();
  const isKeyboardOpen = useKeyboardInset() > 0;
  const entry = visit.history.at(-1);

  function editRequest({ request }: LoggedExchange): void {
    composerForm.reset(createRequestDraft(request));
    setSelectedExchange(null);
    setIsComposing(true);
  }

  if (visit.code === null && !visit.isLoading) return <Introduction onOpenPage={onOpenPage} />;
  return (
    <View className="flex-1 pb-1" onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <BrowserWindow
        className="mx-4 flex-1"
        toolbar={<Toolbar visit={visit} onCompose={() => setIsComposing(true)} />}
      >
        <VisitNotice visit={visit} />
        <ProblemPanel outcome={visit.outcome} {...helpActions}>
          {entry && <ResponseView visit={visit} entry={entry} />}
        </ProblemPanel>
      </BrowserWindow>
      {!isKeyboardOpen && (
        <RequestLog
          exchanges={visit.exchanges}
          visibleRowCount={Math.max(
            Math.floor((height * MAX_LOG_FRACTION) / REQUEST_ROW_HEIGHT),
            1,
          )}
          onSelect={setSelectedExchange}
        />
      )}
      {selectedExchange && (
        <ExchangeSheet
          exchange={selectedExchange}
          onEdit={() => editRequest(selectedExchange)}
          onClose={() => setSelectedExchange(null)}
        />
      )}
      {isComposing && (
        <ComposerSheet
          form={composerForm}
          onSend={request => void visit.controller.sendRequest(request)}
          onClose={() => setIsComposing(false)}
        />
      )}
    </View>
  );
}
