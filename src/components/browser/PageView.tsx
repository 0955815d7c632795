import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { createRequestDraft } from '../../../core/browser/composer';
import type { LoggedExchange } from '../../../core/browser/visitSnapshot';
import type { HttpRequest } from '../../../core/runner/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useKeyboardInset } from '../../hooks/useKeyboardInset';
import type { HelpActions } from '../editor/ErrorHelpCard';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { BrowserWindow } from './BrowserWindow';
import { ComposerButtons, ComposerFields, useComposerForm } from './Composer';
import { ExchangeDetails } from './ExchangeDetails';
import { ProblemPanel } from './ProblemPanel';
import { RequestLog } from './RequestLog';
import { formatRequestLine, REQUEST_ROW_HEIGHT } from './RequestRow';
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
  const [sheetContent, setSheetContent] = useState<LoggedExchange | 'composer' | null>(null);
  const composerForm = useComposerForm();
  const isKeyboardOpen = useKeyboardInset() > 0;
  const entry = visit.history.at(-1);
  const closeSheet = () => setSheetContent(null);

  function editRequest(request: HttpRequest): void {
    composerForm.reset(createRequestDraft(request));
    setSheetContent('composer');
  }

  function sendRequest(request: HttpRequest): void {
    closeSheet();
    void visit.controller.sendRequest(request);
  }

  // Both branches keep one Sheet mounted: iOS cannot present a modal while it dismisses another.
  function renderSheet(content: LoggedExchange | 'composer') {
    if (content === 'composer') {
      const buttons = <ComposerButtons form={composerForm} onSend={sendRequest} />;
      return (
        <Sheet title="Compose a request" footer={buttons} onClose={closeSheet}>
          <ComposerFields form={composerForm} />
        </Sheet>
      );
    }
    return (
      <Sheet title={formatRequestLine(content)} onClose={closeSheet}>
        <ExchangeDetails exchange={content} />
        {!content.request.uploads && (
          <Button
            label="Edit and resend"
            icon="pencilSimple"
            tone="secondary"
            size="small"
            onPress={() => editRequest(content.request)}
          />
        )}
      </Sheet>
    );
  }

  if (visit.code === null && !visit.isLoading) return <Introduction onOpenPage={onOpenPage} />;
  return (
    <View className="flex-1 pb-1" onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <BrowserWindow
        className="mx-4 flex-1"
        toolbar={<Toolbar visit={visit} onCompose={() => setSheetContent('composer')} />}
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
          onSelect={setSheetContent}
        />
      )}
      {sheetContent && renderSheet(sheetContent)}
    </View>
  );
}
