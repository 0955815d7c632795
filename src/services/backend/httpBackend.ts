import axios, { AxiosError, isAxiosError, type AxiosRequestConfig } from 'axios';
import * as v from 'valibot';
import { adsReplySchema } from '../../../core/api/ads';
import { challengeSchema, sessionSchema } from '../../../core/api/auth';
import { errorReplySchema } from '../../../core/api/errors';
import { lenientPullReplySchema, pushReplySchema } from '../../../core/api/sync';
import { certificateSchema } from '../../../core/records';
import type { Backend } from './backend';
import { BackendError } from './backendError';

const DEFAULT_TIMEOUT_MS = 30_000;

interface ApiRequest extends Pick<AxiosRequestConfig, 'method' | 'url' | 'data' | 'params'> {
  token?: string;
}

function convertError(error: unknown): BackendError {
  if (!isAxiosError(error)) return new BackendError('offline');
  if (error.code === AxiosError.ETIMEDOUT) return new BackendError('timeout');
  if (!error.response) return new BackendError('offline');

  // The body decides, not the status: a 401 from a proxy must not sign the learner out.
  const reply = v.safeParse(errorReplySchema, error.response.data);
  if (reply.success) return new BackendError(reply.output.error, reply.output.retryAfterSeconds);
  return new BackendError(error.response.status >= 500 ? 'unavailable' : 'malformed_reply');
}

export function createHttpBackend(baseUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): Backend {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    transitional: { clarifyTimeoutError: true },
  });

  async function sendRequest({ token, ...config }: ApiRequest) {
    const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
    try {
      return await client.request<unknown>({ ...config, headers });
    } catch (error) {
      throw convertError(error);
    }
  }

  async function fetchReply<T>(schema: v.GenericSchema<unknown, T>, request: ApiRequest) {
    const response = await sendRequest(request);
    const reply = v.safeParse(schema, response.data);
    if (!reply.success) throw new BackendError('malformed_reply');
    return reply.output;
  }

  async function sendCommand(request: ApiRequest) {
    const response = await sendRequest(request);
    if (response.status !== 204) throw new BackendError('malformed_reply');
  }

  return {
    requestCode: email =>
      fetchReply(challengeSchema, { method: 'POST', url: '/auth/signin', data: { email } }),
    signIn: data => fetchReply(sessionSchema, { method: 'POST', url: '/auth/signin', data }),
    signOut: token => sendCommand({ method: 'POST', url: '/auth/signout', token, data: {} }),
    push: (token, records) =>
      fetchReply(pushReplySchema, { method: 'POST', url: '/sync/push', token, data: { records } }),
    pull: (token, since) =>
      fetchReply(lenientPullReplySchema, {
        method: 'GET',
        url: '/sync/pull',
        token,
        params: { since },
      }),
    issueCertificate: (token, data) =>
      fetchReply(certificateSchema, { method: 'PUT', url: '/certificate', token, data }),
    deleteAccount: token => sendCommand({ method: 'DELETE', url: '/account', token }),
    getAds: () => fetchReply(adsReplySchema, { method: 'GET', url: '/ads' }),
  };
}
