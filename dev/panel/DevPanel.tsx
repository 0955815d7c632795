import { crashWebFrames } from '../standIns/BrowserWebFrame';
import { useKeyboardSimulation } from '../standIns/keyboard';
import { AccountPanel } from './AccountPanel';
import { Checkbox } from './Checkbox';
import { DocumentsPanel } from './DocumentsPanel';
import { RemindersPanel } from './RemindersPanel';
import { StorePanel } from './StorePanel';

export function DevPanel() {
  const keyboard = useKeyboardSimulation();
  return (
    <>
      <AccountPanel />
      <StorePanel />
      <RemindersPanel />
      <DocumentsPanel />
      <h2>Phone</h2>
      <Checkbox
        label="Soft keyboard"
        checked={keyboard.isEnabled}
        onChange={isEnabled => useKeyboardSimulation.setState({ isEnabled })}
      />
      <button onClick={crashWebFrames}>Crash the WebViews</button>
    </>
  );
}
