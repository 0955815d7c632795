import type { HttpRequest, HttpResponse, Workspace } from '../runner/types';
import type { Diagram } from './diagrams';
import type { RequestStep } from './types';

export interface MarkdownBlock {
  type: 'markdown';
  text: string;
}

export interface RecordedExchange {
  request: HttpRequest;
  response: HttpResponse;
}

/** Runnable PHP with what it really prints. */
export interface ExampleBlock {
  type: 'example';
  /** Unique in the course: the lesson's id and the example's 1-based index, as in `sessions/2`. */
  id: string;
  code: string;
  stdin?: string;
  workspace?: Workspace;
  output: string;
  /** PHP's warning or error, where that is the example's point; otherwise empty. */
  errorOutput: string;
  /** Present for a web example: its requests as written, which Try it sends afresh. */
  requests?: RequestStep[];
  /** The recording of `requests`, with redirects followed. */
  exchanges?: RecordedExchange[];
  isUnsafe: boolean;
}

/** Code that is only read: a shell line, SQL, or PHP that cannot run in the sandbox. */
export interface ListingBlock {
  type: 'listing';
  language: string;
  code: string;
  isUnsafe: boolean;
}

export type CalloutKind = 'mistake' | 'legacy' | 'tip' | 'recap';

export interface CalloutBlock {
  type: 'callout';
  kind: CalloutKind;
  blocks: LessonBlock[];
}

export interface DiagramBlock {
  type: 'diagram';
  diagram: Diagram;
}

export type LessonBlock = MarkdownBlock | ExampleBlock | ListingBlock | CalloutBlock | DiagramBlock;
