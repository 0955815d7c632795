import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';
import { createHttpBackend } from '../../src/services/backend/httpBackend';

/** The real HTTP client, connected to a loopback server that answers with `handleRequest`. */
export async function startStubBackend(handleRequest, timeoutMs?) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return createHttpBackend(`http://127.0.0.1:${server.address().port}`, timeoutMs);
}

export function createHtmlHandler(status) {
  return (_request, response) =>
    response.writeHead(status, { 'Content-Type': 'text/html' }).end('<h1>Hotel Wi-Fi</h1>');
}
