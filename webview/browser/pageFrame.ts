import type { PageEvent, PageRequest } from '../../core/browser/messages';
import { RunnerError } from '../../core/runner/runnerError';
import { sendToApp } from '../bridge';
import { readForm } from './readForm';
import { sanitizePage } from './sanitizePage';

const CONTROL_SELECTOR = 'a, area, button, input, select, textarea, summary';
const TEXT_FIELD_TYPES = [
  'text',
  'textarea',
  'email',
  'number',
  'password',
  'search',
  'tel',
  'url',
];
const UNREADABLE_FILE_MESSAGE = 'That file could not be read. Choose it again.';

function handleClick(event: MouseEvent): void {
  const href = (event.target as Element).closest('a[href], area[href]')?.getAttribute('data-href');
  if (typeof href !== 'string') return;
  event.preventDefault();
  sendToApp<PageEvent>({ type: 'linkClicked', href });
}

function handleSubmit(event: SubmitEvent): void {
  event.preventDefault();
  readForm(event.target as HTMLFormElement, event.submitter).then(
    submission => sendToApp<PageEvent>({ type: 'formSubmitted', submission }),
    (error: unknown) => {
      const message = error instanceof RunnerError ? error.message : UNREADABLE_FILE_MESSAGE;
      sendToApp<PageEvent>({ type: 'formRefused', message });
    },
  );
}

function replaceAttributes(target: Element, source: Element): void {
  for (const name of target.getAttributeNames()) target.removeAttribute(name);
  for (const { name, value } of source.attributes) target.setAttribute(name, value);
}

/**
 * The frame's document, which loads once and never navigates. Each page's sanitized nodes are
 * moved into it, so no markup is parsed a second time.
 */
export class PageFrame {
  private readonly root: HTMLElement;
  private pageNodes: Element[];

  constructor(frameDocument: Document) {
    this.root = frameDocument.documentElement;
    this.pageNodes = [frameDocument.body];
    this.root.addEventListener('click', handleClick);
    this.root.addEventListener('submit', handleSubmit);
    window.addEventListener('resize', () => this.reportHeight());
  }

  showPage({ content, fontScale, isInteractive }: PageRequest & { type: 'showPage' }): void {
    const { root: pageRoot, hasScripts, hasBlockedResources } = sanitizePage(content);
    if (!isInteractive) {
      for (const control of pageRoot.querySelectorAll(CONTROL_SELECTOR)) {
        control.setAttribute('tabindex', '-1');
      }
    }
    // The frame's own head stays, since it holds the default stylesheet.
    for (const node of this.pageNodes) node.remove();
    this.pageNodes = [...pageRoot.children];
    this.root.append(...this.pageNodes);
    replaceAttributes(this.root, pageRoot);
    this.root.style.setProperty('--font-scale', String(fontScale));

    sendToApp<PageEvent>({ type: 'pageShown', hasScripts, hasBlockedResources });
    this.reportHeight();
  }

  /** Scrolls to the top if no element matches the percent-encoded `fragment`. */
  scrollToFragment(fragment: string | null): void {
    const target = [...this.root.querySelectorAll('[id], a[name]')].find(
      element =>
        encodeURI(element.getAttribute('id') ?? element.getAttribute('name') ?? '') === fragment,
    );
    // scrollIntoView() would scroll the frame's ancestors too.
    const top = target ? target.getBoundingClientRect().top + this.root.scrollTop : 0;
    this.root.scrollTo({ top, left: 0 });
  }

  /** Leaves a select or date field focused, since its picker is what hid the keyboard. */
  blurTextField(): void {
    const field = this.root.querySelector<HTMLInputElement>('input:focus, textarea:focus');
    if (field && TEXT_FIELD_TYPES.includes(field.type)) field.blur();
  }

  private reportHeight(): void {
    const height = Math.ceil(this.root.getBoundingClientRect().height);
    sendToApp<PageEvent>({ type: 'heightChanged', height });
  }
}
