import { crashWebFrames } from '../standIns/BrowserWebFrame';
import { AccountPanel } from './AccountPanel';
import { DocumentsPanel } from './DocumentsPanel';
import { RemindersPanel } from './RemindersPanel';
import { StorePanel } from './StorePanel';

export function DevPanel() {
  return (
    <>
      <AccountPanel />
      <StorePanel />
      <RemindersPanel />
      <DocumentsPanel />
      <h2>WebViews</h2>
      <button onClick={crashWebFrames}>End their process</button>
    </>
  );
}
