import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import helmet from '@fastify/helmet';
import fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyTypeProvider,
} from 'fastify';
import * as v from 'valibot';
import { describeIssue } from '../../core/api/errors';
import { MAX_BODY_BYTES } from '../../core/api/limits';
import type { Settings } from '../settings';
import { ApiError } from './apiError';
import { sendJsonError } from './errorHandler';
import { createLoggerOptions, logResponse, type LogStream } from './logging';

const REQUEST_TIMEOUT_MS = 60_000;

type InferOutput<Schema> = Schema extends v.GenericSchema ? v.InferOutput<Schema> : unknown;

interface ValibotTypeProvider extends FastifyTypeProvider {
  validator: InferOutput<this['schema']>;
  serializer: InferOutput<this['schema']>;
}

/** A Fastify instance whose routes take valibot schemas. */
export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ValibotTypeProvider
>;

/** Without this, the keep-alive connection of a request in flight delays the shutdown. */
function disableKeepAliveOnClose(app: App): void {
  let isClosing = false;
  app.addHook('preClose', done => {
    isClosing = true;
    done();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('Connection', 'close');
    done();
  });
}

export async function createApp(settings: Settings, logStream?: LogStream): Promise<App> {
  const app = fastify({
    logger: createLoggerOptions(settings.LOG_LEVEL, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  }).withTypeProvider<ValibotTypeProvider>();

  app.setValidatorCompiler<v.GenericSchema>(({ schema }) => data => {
    const result = v.safeParse(schema, data, { abortEarly: true });
    if (result.success) return { value: result.output };
    return { error: new ApiError('invalid_request', { message: describeIssue(result.issues[0]) }) };
  });
  app.setSerializerCompiler<v.GenericSchema>(({ schema }) => {
    return data => JSON.stringify(v.parse(schema, data));
  });
  app.setErrorHandler(sendJsonError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('Cache-Control', 'no-store');
    done();
  });
  app.addHook('onResponse', logResponse);
  disableKeepAliveOnClose(app);
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'self'"],
        imgSrc: ["'self'"],
        formAction: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  return app;
}
