import type { WorkerEvent } from '../workerProtocol';

export function postEvent(event: WorkerEvent): void {
  postMessage(event);
}
