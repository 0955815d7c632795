import type { RequestStep } from '../course/types';
import { fillStep, storeCaptures, type CapturedValues } from '../grading/captures';
import { getStepVisit } from '../grading/gradeRequestCase';
import { RunnerError } from '../runner/runnerError';
import type { HttpExchange, HttpRequest, PhpRunner, VisitState, Workspace } from '../runner/types';
import { resolveAddress, resolveHref, type SiteLocation } from './addresses';
import { buildFormRequest } from './forms';
import type { FormSubmission } from './messages';
import { findRedirect, MAX_REDIRECTS } from './redirects';
import {
  EMPTY_VISIT,
  mergeResults,
  type HistoryEntry,
  type LoggedExchange,
  type VisitSnapshot,
} from './visitSnapshot';

/** Applies to the request list and to the history. */
const MAX_KEPT_ENTRIES = 30;
const MAX_QUOTED_URL_LENGTH = 60;
const REDIRECT_LIMIT_NOTICE = `Stopped after ${MAX_REDIRECTS} redirects in a row. Check that the page you redirect to doesn’t redirect again.`;

const HOME_STEP: RequestStep = {
  request: { method: 'GET', path: '/' },
  newVisitor: false,
  captures: [],
  expected: {},
};

/** Collects the requests of one action, which reach the snapshot together when it ends. */
interface Navigation {
  code: string;
  workspace: Workspace | undefined;
  visitState: VisitState | undefined;
  exchanges: LoggedExchange[];
  history: HistoryEntry[];
  notice: string | null;
}

function describeExternalUrl(url: string): string {
  const isLong = url.length > MAX_QUOTED_URL_LENGTH;
  const quotedUrl = isLong ? `${url.slice(0, MAX_QUOTED_URL_LENGTH)}…` : url;
  return `${quotedUrl} is outside your site. Only localhost opens here.`;
}

/** Emulates a browser that visits one script: requests, redirects, history and the request log. */
export class VisitController {
  private snapshot = EMPTY_VISIT;
  private visitState: VisitState | undefined;
  private activeNavigation: Navigation | null = null;
  private nextExchangeId = 0;

  constructor(
    private readonly runner: PhpRunner,
    private readonly onChange: (snapshot: VisitSnapshot) => void,
  ) {}

  /** Starts a new visit and sends `steps`, filling in the values captured from fresh responses. */
  start(code: string, workspace?: Workspace, steps = [HOME_STEP]): Promise<void> {
    this.activeNavigation = null;
    this.visitState = undefined;
    // The previous visit stays on screen until the first navigation ends, which avoids a flash.
    this.updateSnapshot({ isLoading: true });
    this.snapshot = { ...EMPTY_VISIT, code, workspace, isLoading: true };
    return this.runNavigation(async navigation => {
      const capturedValues: CapturedValues = new Map();
      for (const template of steps) {
        const step = fillStep(template, capturedValues);
        navigation.visitState = getStepVisit(step, navigation.visitState);
        const exchange = await this.loadPage(navigation, step.request, null);
        if (exchange.result.timedOut) return;
        const captureFailure = storeCaptures(step, exchange, capturedValues);
        if (captureFailure !== null && template !== steps.at(-1)) {
          navigation.notice = `The example’s later requests were not sent. ${captureFailure}`;
          return;
        }
      }
    });
  }

  reset(): void {
    this.activeNavigation = null;
    this.visitState = undefined;
    this.updateSnapshot(EMPTY_VISIT);
  }

  sendRequest(request: HttpRequest, fragment: string | null = null): Promise<void> {
    return this.runNavigation(navigation => this.loadPage(navigation, request, fragment));
  }

  followLink(href: string): Promise<void> {
    return this.openLocation(resolveHref(href, this.getCurrentPath()), href);
  }

  openAddress(address: string): Promise<void> {
    return this.openLocation(resolveAddress(address, this.getCurrentPath()), address.trim());
  }

  async submitForm(submission: FormSubmission): Promise<void> {
    const action = resolveHref(submission.action, this.getCurrentPath());
    if (!action) return this.setNotice(describeExternalUrl(submission.action));
    await this.sendRequest(buildFormRequest(submission, action.path), action.fragment);
  }

  reloadPage(): Promise<void> {
    const entry = this.snapshot.history.at(-1);
    if (!entry) return this.sendRequest(HOME_STEP.request);
    return this.runNavigation(async navigation => {
      await this.loadPage(navigation, entry.exchange.request, entry.fragment);
      navigation.history = navigation.history.filter(candidate => candidate !== entry);
    });
  }

  /** Shows the previous page as it was, without a request. */
  goBack(): void {
    const history = this.snapshot.history.slice(0, -1);
    const entry = history.at(-1);
    if (!entry || this.activeNavigation) return;
    this.updateSnapshot({ history, result: entry.exchange.result, error: null, notice: null });
  }

  setNotice(notice: string | null): void {
    this.updateSnapshot({ notice, error: null });
  }

  private updateSnapshot(patch: Partial<VisitSnapshot>): void {
    this.snapshot = { ...this.snapshot, ...patch };
    this.onChange(this.snapshot);
  }

  private getCurrentPath(): string {
    return this.snapshot.history.at(-1)?.exchange.request.path ?? '/';
  }

  private async openLocation(location: SiteLocation | null, url: string): Promise<void> {
    if (!location) return this.setNotice(describeExternalUrl(url));
    const { path, fragment } = location;
    const { history } = this.snapshot;
    const exchange = history.at(-1)?.exchange;
    if (fragment !== null && exchange?.request.path === path) {
      this.updateSnapshot({
        history: [...history, { exchange, fragment }].slice(-MAX_KEPT_ENTRIES),
      });
    } else {
      await this.sendRequest({ method: 'GET', path }, fragment);
    }
  }

  /** Does nothing during another navigation, so a double tap submits a form once. */
  private async runNavigation(load: (navigation: Navigation) => Promise<unknown>): Promise<void> {
    const { code, workspace, history, isLoading } = this.snapshot;
    if (code === null || this.activeNavigation) return;
    const navigation: Navigation = {
      code,
      workspace,
      visitState: this.visitState,
      exchanges: [],
      history: [...history],
      notice: null,
    };
    this.activeNavigation = navigation;
    if (!isLoading) this.updateSnapshot({ isLoading: true });

    let runnerError: RunnerError | null = null;
    try {
      await load(navigation);
    } catch (error) {
      if (!(error instanceof RunnerError)) throw error;
      runnerError = error;
    } finally {
      if (this.activeNavigation === navigation) this.commitNavigation(navigation, runnerError);
    }
  }

  private commitNavigation(navigation: Navigation, error: RunnerError | null): void {
    const { exchanges, result } = this.snapshot;
    const results = navigation.exchanges.map(exchange => exchange.result);
    this.activeNavigation = null;
    this.visitState = navigation.visitState;
    this.updateSnapshot({
      exchanges: [...exchanges, ...navigation.exchanges].slice(-MAX_KEPT_ENTRIES),
      history: navigation.history.slice(-MAX_KEPT_ENTRIES),
      result: results.length > 0 ? results.reduce(mergeResults) : result,
      error,
      notice: navigation.notice,
      isLoading: false,
    });
  }

  /** Sends `request`, follows its redirects and returns the last exchange. */
  private async loadPage(
    navigation: Navigation,
    request: HttpRequest,
    fragment: string | null,
    redirectCount = 0,
  ): Promise<HttpExchange> {
    const { code, workspace, visitState } = navigation;
    const exchange = await this.runner.request(code, request, { workspace, visit: visitState });
    if (this.activeNavigation !== navigation) throw new RunnerError('stopped', 'The visit ended.');

    const { visit, ...loggedFields } = exchange;
    const loggedExchange = { ...loggedFields, request, id: this.nextExchangeId++ };
    navigation.visitState = visit;
    navigation.exchanges.push(loggedExchange);

    const redirect = exchange.result.timedOut ? null : findRedirect(exchange);
    if (redirect?.request && redirectCount < MAX_REDIRECTS) {
      const nextFragment = redirect.fragment ?? fragment;
      return this.loadPage(navigation, redirect.request, nextFragment, redirectCount + 1);
    }
    if (redirect?.request) navigation.notice = REDIRECT_LIMIT_NOTICE;
    else if (redirect) navigation.notice = describeExternalUrl(redirect.location);
    navigation.history.push({ exchange: loggedExchange, fragment });
    return exchange;
  }
}
