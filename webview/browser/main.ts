import type { PageRequest } from '../../core/browser/messages';
import { listenToApp } from '../bridge';
import './defaults.css';
import { PageFrame } from './pageFrame';

let pageFrame: PageFrame | undefined;

function createPageFrame(): PageFrame {
  const frameDocument = document.querySelector('iframe')?.contentDocument;
  if (!frameDocument) throw new Error('index.html has no same-origin iframe.');
  return new PageFrame(frameDocument);
}

listenToApp<PageRequest>(request => {
  // The first request follows the load event, by which time the frame's srcdoc has loaded.
  pageFrame ??= createPageFrame();
  switch (request.type) {
    case 'showPage':
      return pageFrame.showPage(request);
    case 'scrollToFragment':
      return pageFrame.scrollToFragment(request.fragment);
    case 'blur':
      return pageFrame.blurTextField();
  }
});
