import { readFile } from 'node:fs/promises';
import * as v from 'valibot';
import { adsReplySchema, type AdsReply } from '../../core/api/ads';
import { describeIssue } from '../../core/api/errors';
import type { ServerContext } from '../context';
import type { App } from '../http/app';

const adsFileSchema = v.pipe(v.string(), v.trim(), v.parseJson(), adsReplySchema);

async function readAdsFile(filePath: string): Promise<AdsReply> {
  const result = v.safeParse(adsFileSchema, await readFile(filePath, 'utf8'));
  if (!result.success) {
    throw new Error(`ADS_FILE ${filePath} is invalid: ${describeIssue(result.issues[0])}`);
  }
  return result.output;
}

/** Rejects if ADS_FILE is invalid. Each request reads it again, so an edit needs no restart. */
export async function registerAdRoutes(app: App, { settings }: ServerContext): Promise<void> {
  await readAdsFile(settings.ADS_FILE);

  app.get('/ads', { schema: { response: { 200: adsReplySchema } } }, async (_request, reply) => {
    const ads = await readAdsFile(settings.ADS_FILE);
    return reply.header('Cache-Control', 'public, max-age=600').send(ads);
  });
}
