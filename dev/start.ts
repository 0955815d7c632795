import { existsSync } from 'node:fs';
import { startDevServer } from './server/startDevServer';
import { getViteOptions } from './webApp';

async function startDevelopment(): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();
  const databaseUrl = process.env.DATABASE_URL;
  const server = databaseUrl ? await startDevServer({ databaseUrl }) : null;
  console.log(
    server
      ? `The server and its mail inbox run at ${server.url}.`
      : 'DATABASE_URL is not set, so accounts use the in-memory backend.',
  );
  const { createServer } = await import('vite');
  const vite = await createServer(getViteOptions(server?.url ?? null));
  await vite.listen();
  vite.printUrls();
}

startDevelopment().catch((error: unknown) => {
  console.error('Trunkline did not start.', error);
  process.exit(1);
});
