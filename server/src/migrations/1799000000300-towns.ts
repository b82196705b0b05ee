import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from '../database/forward-migration';
import { loadTowns } from '../towns/load-towns';

export class Towns1799000000300 extends ForwardMigration {
  protected readonly sql = `
    CREATE TABLE towns (
      id integer NOT NULL,
      population integer NOT NULL,
      lat double precision NOT NULL,
      lng double precision NOT NULL,
      name text NOT NULL,
      region text NOT NULL,
      country text NOT NULL,
      time_zone text NOT NULL
    );

    -- Every folded name of every town. A name weighs its town's population, or a tenth of that if
    -- it is not the town's own. Its magnitude is the number of digits in its weight.
    CREATE TABLE town_names (
      town_id integer NOT NULL,
      weight integer NOT NULL,
      magnitude integer NOT NULL,
      name text COLLATE "C" NOT NULL,
      country text COLLATE "C" NOT NULL
    );
  `;

  override async up(runner: QueryRunner): Promise<void> {
    await super.up(runner);
    await loadTowns(runner.manager);
    // Indexing full tables is several times quicker than filling indexed ones.
    await runner.query(`
      ALTER TABLE towns ADD PRIMARY KEY (id);
      CREATE INDEX towns_point_idx ON towns USING gist (point(lng, lat));
      CREATE INDEX ON town_names (magnitude, name, country) INCLUDE (weight, town_id);
      ANALYZE towns (id), town_names (magnitude, country);
    `);
  }
}
