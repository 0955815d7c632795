import DOMPurify from 'dompurify';
import { resolveHref } from '../../core/browser/addresses';
import type { PageContent } from '../../core/browser/messages';

const RESOURCE_SELECTOR =
  '[src]:not(script, [src^="data:"]), link[rel~="stylesheet" i], iframe, object';

export interface SanitizedPage {
  /** The `html` element, in a document that loads nothing. */
  root: HTMLElement;
  hasScripts: boolean;
  hasBlockedResources: boolean;
}

function inlineStylesheets(root: HTMLElement, { path, stylesheets }: PageContent): void {
  for (const link of root.querySelectorAll<HTMLLinkElement>('link[rel~="stylesheet" i]')) {
    const location = resolveHref(link.getAttribute('href') ?? '', path);
    const css = location ? stylesheets[location.path.replace(/\?.*/, '')] : undefined;
    if (css === undefined) continue;
    const style = document.createElement('style');
    style.media = link.media;
    style.textContent = css;
    link.replaceWith(style);
  }
}

function isScriptRemoval(removal: (typeof DOMPurify.removed)[number]): boolean {
  if ('element' in removal) return removal.element.nodeName.toLowerCase() === 'script';
  const { name = '', value = '' } = removal.attribute ?? {};
  return name.startsWith('on') || /^\s*javascript:/i.test(value);
}

/** Moves each href to `data-href`, since a browser may preconnect to a link that is touched. */
function detachLinks(root: HTMLElement): void {
  for (const link of root.querySelectorAll('a[href], area[href]')) {
    link.setAttribute('data-href', link.getAttribute('href') ?? '');
    link.setAttribute('href', '#');
  }
}

/** Parses `content.html` and removes whatever could run a script or open a connection. */
export function sanitizePage(content: PageContent): SanitizedPage {
  const parsedRoot = new DOMParser().parseFromString(content.html, 'text/html').documentElement;
  inlineStylesheets(parsedRoot, content);
  const hasBlockedResources = parsedRoot.querySelector(RESOURCE_SELECTOR) !== null;

  const root = DOMPurify.sanitize(parsedRoot, {
    WHOLE_DOCUMENT: true,
    RETURN_DOM: true,
    ADD_ATTR: ['form', 'formaction', 'formmethod', 'formenctype', 'formnovalidate'],
    FORBID_ATTR: ['srcset', 'poster', 'background', 'xlink:href'],
    // The default drops field names that shadow a DOM property, such as "name" and "action".
    SANITIZE_DOM: false,
    // The default drops values such as "</title>", which matter only if the result is serialized.
    SAFE_FOR_XML: false,
  }) as HTMLElement;

  for (const element of root.querySelectorAll(RESOURCE_SELECTOR)) element.removeAttribute('src');
  detachLinks(root);
  return { root, hasScripts: DOMPurify.removed.some(isScriptRemoval), hasBlockedResources };
}
