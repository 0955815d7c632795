import type { FastifyServerOptions, onResponseHookHandler } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/**
 * Logs an allowlist of fields. Fastify's defaults include the client's IP address and the query
 * string, and an error from pg has row values among its properties.
 */
export function createLoggerOptions(
  level: string,
  stream?: LogStream,
): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    serializers: {
      req: request => ({ method: request.method, route: request.routeOptions.url }),
      err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
    },
  };
}

/** One line for each request, in place of Fastify's two. */
export const logResponse: onResponseHookHandler = (request, reply, done) => {
  reply.log.info(
    { req: request, res: reply, responseTime: reply.elapsedTime },
    'Request completed',
  );
  done();
};
