import '../src/theme/global.css';
import './page.css';
import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import type { StackParams } from '../src/navigation/routes';
import { DevPanel } from './panel/DevPanel';
import { browserDevice } from './standIns/browserDevice';

declare global {
  interface Window {
    /** Opens any screen from the console, a test or a benchmark. */
    openScreen: (name: keyof StackParams, params?: object) => void;
  }
}

const navigationRef = createNavigationContainerRef<StackParams>();
window.openScreen = (name, params) => navigationRef.dispatch(StackActions.push(name, params));

function renderInto(elementId: string, content: ReactNode): void {
  const element = document.getElementById(elementId);
  if (!element) throw new Error(`index.html has no element with id "${elementId}".`);
  createRoot(element).render(content);
}

renderInto('app', <App device={browserDevice} navigationRef={navigationRef} />);
renderInto('panel', <DevPanel />);
