import { expect, test } from 'vitest';
import { createEmail } from '../support/backendClient';
import { setUpDatabase } from './setup';

const { startServer } = setUpDatabase();

/** Injects one code request for each of `origins` under a limit of one per IP address. */
async function getStatuses(origins, environment = {}) {
  const { app } = await startServer({
    environment: { CODES_PER_IP_PER_HOUR: '1', ...environment },
  });
  const statuses = [];
  for (const { remoteAddress, forwardedFor } of origins) {
    const response = await app.inject({
      method: 'POST',
      url: '/auth/signin',
      payload: { email: createEmail() },
      remoteAddress,
      headers: forwardedFor ? { 'x-forwarded-for': forwardedFor } : {},
    });
    statuses.push(response.statusCode);
  }
  return statuses;
}

test.each([
  ['IPv4 address', ['192.0.2.1', '::ffff:192.0.2.1', '192.0.2.2']],
  ['IPv6 /64 network', ['2001:db8::1', '2001:db8::2', '2001:db8:0:1::1']],
])('codes are limited per %s', async (_name, addresses) => {
  const origins = addresses.map(remoteAddress => ({ remoteAddress }));
  expect(await getStatuses(origins)).toEqual([202, 429, 202]);
});

test('X-Forwarded-For is ignored by default', async () => {
  const origins = ['192.0.2.11', '192.0.2.12'].map(forwardedFor => ({
    remoteAddress: '192.0.2.10',
    forwardedFor,
  }));
  expect(await getStatuses(origins)).toEqual([202, 429]);
});

test('X-Forwarded-For identifies the client behind a trusted proxy', async () => {
  const origins = ['192.0.2.21', '192.0.2.22', '192.0.2.21'].map(forwardedFor => ({
    remoteAddress: '192.0.2.20',
    forwardedFor,
  }));
  expect(await getStatuses(origins, { TRUST_PROXY: '192.0.2.20' })).toEqual([202, 202, 429]);
});

test('requests above the limit per minute get 429 with Retry-After', async () => {
  const { app } = await startServer({ environment: { REQUESTS_PER_IP_PER_MINUTE: '1' } });
  const request = { url: '/sync/pull', remoteAddress: '192.0.2.30' };
  await app.inject(request);
  const response = await app.inject(request);
  expect(response.statusCode).toBe(429);
  expect(response.json()).toMatchObject({
    error: 'rate_limited',
    retryAfterSeconds: Number(response.headers['retry-after']),
  });
});
