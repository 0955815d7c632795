import * as v from 'valibot';
import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import type { App } from '../http/app';

const healthSchema = v.object({ status: v.literal('ok') });

export function registerHealthRoutes(app: App, { pool }: ServerContext): void {
  app.get('/health', { schema: { response: { 200: healthSchema } } }, async () => {
    await pool.query('SELECT 1').catch((cause: unknown) => {
      throw new ApiError('unavailable', { cause });
    });
    return { status: 'ok' as const };
  });
}
