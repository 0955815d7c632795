import { useMemo } from 'react';
import type { PageAction } from '../../../core/browser/messages';
import { classifyBody } from '../../../core/browser/responseBody';
import type { HistoryEntry } from '../../../core/browser/visitSnapshot';
import { BodyList, BodyPlaceholder } from './BodyText';
import { HtmlPage } from './HtmlPage';
import type { Visit } from './useVisit';

/** The visit's current response, shown by its content type. */
export function ResponseView({ visit, entry }: { visit: Visit; entry: HistoryEntry }) {
  const { controller, workspace } = visit;
  const { id, response } = entry.exchange;
  const body = useMemo(() => classifyBody(response), [response]);

  function handleAction(action: PageAction): void {
    switch (action.type) {
      case 'linkClicked':
        return void controller.followLink(action.href);
      case 'formSubmitted':
        return void controller.submitForm(action.submission);
      case 'formRefused':
        return controller.setNotice(action.message);
    }
  }

  switch (body.kind) {
    case 'none':
      return <BodyPlaceholder status={response.status} message={body.message} />;
    case 'html':
      return <HtmlPage entry={entry} workspace={workspace} onAction={handleAction} />;
    default:
      return <BodyList key={id} {...body} />;
  }
}
