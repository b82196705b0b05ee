import type { Pool } from 'pg';
import type { EntityManager } from 'typeorm';
import type { Limits } from './limits/limits';
import type { Live } from './live/live';
import type { Ports } from './ports';
import type { Settings } from './settings';

/** Everything that a handler, a job or a socket event may use. */
export interface Context extends Ports {
  readonly settings: Settings;
  readonly db: EntityManager;
  /** Connections apart from TypeORM's, for prepared statements and libraries that speak `pg`. */
  readonly pool: Pool;
  readonly limits: Limits;
  readonly live: Live;
}
