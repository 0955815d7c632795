import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { MAX_MAILS_PER_ADDRESS_PER_HOUR } from '../../core/api/limits';
import { computeHmac } from '../auth/hmac';
import type { ServerContext } from '../context';
import type { Settings } from '../settings';
import { consumeRateLimit, type RateLimit } from './counters';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

/** One IPv6 subscriber controls a whole /64 network, so the network counts as one address. */
function normalizeIp(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

export function getMailsPerAddressLimit(settings: Settings, email: string): RateLimit {
  return {
    key: computeHmac(settings.AUTH_SECRET, ['mails-per-address', email]),
    maxHitCount: MAX_MAILS_PER_ADDRESS_PER_HOUR,
    windowSeconds: SECONDS_PER_HOUR,
  };
}

export function getCodesPerIpLimit(settings: Settings, ip: string): RateLimit {
  return {
    key: computeHmac(settings.AUTH_SECRET, ['codes-per-ip', normalizeIp(ip)]),
    maxHitCount: settings.CODES_PER_IP_PER_HOUR,
    windowSeconds: SECONDS_PER_HOUR,
  };
}

/** Returns an `onRequest` hook that enforces REQUESTS_PER_IP_PER_MINUTE. */
export function createRequestLimitHook({ pool, settings }: ServerContext) {
  return async (request: FastifyRequest): Promise<void> => {
    await consumeRateLimit(pool, {
      key: computeHmac(settings.AUTH_SECRET, ['requests-per-ip', normalizeIp(request.ip)]),
      maxHitCount: settings.REQUESTS_PER_IP_PER_MINUTE,
      windowSeconds: SECONDS_PER_MINUTE,
    });
  };
}
