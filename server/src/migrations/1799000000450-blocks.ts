import { ForwardMigration } from '../database/forward-migration';

export class Blocks1799000000450 extends ForwardMigration {
  protected readonly sql = `
    CREATE TABLE blocks (
      blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      PRIMARY KEY (blocker_id, blocked_id),
      CONSTRAINT blocks_two_people CHECK (blocker_id <> blocked_id)
    );
    CREATE INDEX ON blocks (blocked_id, blocker_id);
    CREATE INDEX ON blocks (blocker_id, created_at, blocked_id);
  `;
}
