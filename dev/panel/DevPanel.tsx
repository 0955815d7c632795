import { crashWebFrames } from '../standIns/BrowserWebFrame';
import { AccountPanel } from './AccountPanel';
import { StorePanel } from './StorePanel';

export function DevPanel() {
  return (
    <>
      <AccountPanel />
      <StorePanel />
      <h2>WebViews</h2>
      <button onClick={crashWebFrames}>End their process</button>
    </>
  );
}
