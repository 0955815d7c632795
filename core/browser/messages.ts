import type { Upload } from '../runner/types';

export interface PageContent {
  html: string;
  /** The request's path, against which stylesheet links resolve. */
  path: string;
  /** The workspace's CSS files by URL path, as in `/style.css`. */
  stylesheets: Record<string, string>;
}

export interface FormSubmission {
  /** Unresolved, as written in the form or on its submit button. */
  action: string;
  method: 'GET' | 'POST';
  fields: [name: string, value: string][];
  /** Present only for a multipart form. */
  uploads?: Upload[];
}

/** From the app to webview/browser. */
export type PageRequest =
  | { type: 'showPage'; content: PageContent; fontScale: number; isInteractive: boolean }
  | { type: 'scrollToFragment'; fragment: string | null }
  | { type: 'blur' };

/** From webview/browser to the app. */
export type PageEvent =
  | { type: 'pageShown'; hasScripts: boolean; hasBlockedResources: boolean }
  | { type: 'heightChanged'; height: number }
  | PageAction;

/** What the learner did in the page. */
export type PageAction =
  | { type: 'linkClicked'; href: string }
  | { type: 'formSubmitted'; submission: FormSubmission }
  | { type: 'formRefused'; message: string };
