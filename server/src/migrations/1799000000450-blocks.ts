import { ForwardMigration } from '../database/forward-migration';

export class Blocks1799000000450 extends ForwardMigration {
  protected readonly sql = `
    CREATE TABLE blocks (
      blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      profile_id uuid REFERENCES profiles ON DELETE SET NULL,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      PRIMARY KEY (blocker_id, blocked_id),
      CONSTRAINT blocks_two_people CHECK (blocker_id <> blocked_id)
    );
    CREATE INDEX ON blocks (blocked_id, blocker_id);
    CREATE INDEX ON blocks (blocker_id, created_at, blocked_id);
    CREATE INDEX ON blocks (profile_id);

    CREATE FUNCTION forget_blocks() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      DELETE FROM blocks WHERE blocker_id = NEW.id OR blocked_id = NEW.id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER forget_blocks AFTER UPDATE OF status ON users
      FOR EACH ROW WHEN (NEW.status = 'deleted') EXECUTE FUNCTION forget_blocks();
  `;
}
