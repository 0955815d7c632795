import type { Pool } from 'pg';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** What the features depend on. All shared state lives behind `pool`. */
export interface ServerContext {
  settings: Settings;
  pool: Pool;
  mailer: Mailer;
}
