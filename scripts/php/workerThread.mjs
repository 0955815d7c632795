// Gives a Node worker thread a Web Worker's postMessage and onmessage, then runs the PHP worker.
import { runInThisContext } from 'node:vm';
import { parentPort, workerData } from 'node:worker_threads';

globalThis.postMessage = message => parentPort.postMessage(message);
runInThisContext(workerData.workerSource, { filename: 'phpWorker.js' });
parentPort.on('message', data => globalThis.onmessage({ data }));
// An unhandled rejection does not end a Web Worker either.
process.on('unhandledRejection', () => undefined);
