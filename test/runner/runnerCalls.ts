import { runner } from '../support/phpRunner';

export function runPhp(statements, options?) {
  return runner.run(`<?php ${statements}`, options);
}

/** Sends `requests` as one visit and returns the exchanges. A string is a GET of that path. */
export async function sendRequests(statements, requests, workspace?) {
  const exchanges = [];
  for (const request of requests) {
    const fields = typeof request === 'string' ? { path: request } : request;
    const options = { workspace, visit: exchanges.at(-1)?.visit };
    exchanges.push(
      await runner.request(`<?php ${statements}`, { method: 'GET', path: '/', ...fields }, options),
    );
  }
  return exchanges;
}

export async function getBodies(statements, requests, workspace?) {
  return (await sendRequests(statements, requests, workspace)).map(({ response }) => response.body);
}
