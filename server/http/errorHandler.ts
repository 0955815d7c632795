import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { API_ERRORS, type ErrorReply } from '../../core/api/errors';
import { ApiError } from './apiError';

function convertError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) {
    const message = `The request body is limited to ${request.routeOptions.bodyLimit} bytes.`;
    return new ApiError('payload_too_large', { message });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_request', { message: error.message });
  }
  return new ApiError('internal_error', { cause: error });
}

/** Logs the cause of `error`, sets the status and headers of `reply`, and leaves the body unsent. */
export function prepareErrorReply(error: FastifyError, reply: FastifyReply): ApiError {
  const apiError = convertError(error, reply.request);
  if (apiError.cause) reply.log.error({ err: apiError.cause }, apiError.code);
  if (apiError.retryAfterSeconds) reply.header('Retry-After', apiError.retryAfterSeconds);
  if (apiError.code === 'unauthorized') reply.header('WWW-Authenticate', 'Bearer');
  reply.code(API_ERRORS[apiError.code].status);
  return apiError;
}

export function sendJsonError(error: FastifyError, _request: FastifyRequest, reply: FastifyReply) {
  const { code, message, retryAfterSeconds } = prepareErrorReply(error, reply);
  return reply.send({ error: code, message, retryAfterSeconds } satisfies ErrorReply);
}
