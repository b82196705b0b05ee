import { ForwardMigration } from '../database/forward-migration';

export class Media1799000000200 extends ForwardMigration {
  protected readonly sql = `
    CREATE TABLE media (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      file_id uuid NOT NULL,
      type text NOT NULL,
      content_type text NOT NULL,
      size_bytes integer NOT NULL,
      duration_s integer NOT NULL DEFAULT 0,
      width integer NOT NULL DEFAULT 0,
      height integer NOT NULL DEFAULT 0,
      thumbhash text NOT NULL DEFAULT '',
      color text NOT NULL DEFAULT '',
      purpose text,
      uses integer NOT NULL DEFAULT 0,
      published boolean NOT NULL DEFAULT false,
      withheld boolean NOT NULL DEFAULT false,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      CONSTRAINT media_type_known CHECK (type IN ('image', 'video', 'audio')),
      CONSTRAINT media_purpose_known CHECK (purpose IN ('profile', 'post', 'message')),
      CONSTRAINT media_uses_counted CHECK (uses >= 0)
    );
    CREATE INDEX ON media (user_id);
    CREATE INDEX ON media (file_id);
    CREATE INDEX media_unused_idx ON media (created_at) WHERE uses = 0;

    -- Every table that points at media attaches this, and names its columns that do:
    --   CREATE TRIGGER count_media_uses AFTER INSERT OR DELETE OR UPDATE OF image_id ON things
    --     FOR EACH ROW EXECUTE FUNCTION count_media_uses('image_id');
    CREATE FUNCTION count_media_uses() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
      old_row jsonb := to_jsonb(OLD);
      new_row jsonb := to_jsonb(NEW);
      link text;
    BEGIN
      FOREACH link IN ARRAY TG_ARGV LOOP
        CONTINUE WHEN old_row ->> link IS NOT DISTINCT FROM new_row ->> link;
        UPDATE media SET uses = uses + 1 WHERE id = (new_row ->> link)::uuid;
        UPDATE media SET uses = uses - 1 WHERE id = (old_row ->> link)::uuid;
      END LOOP;
      RETURN NULL;
    END $$;

    -- Waits for the commit, so that an edit may drop its links and make them again.
    CREATE FUNCTION delete_unused_media() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      DELETE FROM media WHERE id = NEW.id AND uses = 0;
      RETURN NULL;
    END $$;
    CREATE CONSTRAINT TRIGGER delete_unused_media AFTER UPDATE OF uses ON media
      DEFERRABLE INITIALLY DEFERRED
      FOR EACH ROW WHEN (NEW.uses = 0) EXECUTE FUNCTION delete_unused_media();

    CREATE FUNCTION queue_file_removal() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      PERFORM graphile_worker.add_job('remove_orphaned_file', json_build_object('file_id', OLD.file_id));
      RETURN NULL;
    END $$;
    CREATE TRIGGER queue_file_removal AFTER DELETE ON media
      FOR EACH ROW EXECUTE FUNCTION queue_file_removal();

    CREATE FUNCTION withhold_media() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE media SET withheld = (NEW.status <> 'active') WHERE user_id = NEW.id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER withhold_media AFTER UPDATE OF status ON users
      FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION withhold_media();
  `;
}
