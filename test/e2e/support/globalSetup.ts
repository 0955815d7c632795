import { startDevServer } from '../../../dev/server/startDevServer';
import { serveBundledApp } from '../../../dev/webApp';
import { createTestDatabase } from '../../support/database';

/** Serves the app's development build, which logs React's warnings, with the real server. */
export default async function setUpServers() {
  const database = await createTestDatabase();
  const server = await startDevServer({ databaseUrl: database.url });
  const app = await serveBundledApp(server.url, 'development');
  process.env.APP_URL = app.url;
  return async () => {
    await app.close();
    await server.close();
    await database.drop();
  };
}
