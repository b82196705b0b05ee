import { ForwardMigration } from '../database/forward-migration';

const countRows = (table: string, column: string): string => `
  CREATE FUNCTION count_${table}() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    UPDATE posts SET ${column} = ${column} + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
    WHERE id = coalesce(NEW.post_id, OLD.post_id);
    RETURN NULL;
  END $$;
  CREATE TRIGGER count_${table} AFTER INSERT OR DELETE ON ${table}
    FOR EACH ROW EXECUTE FUNCTION count_${table}();`;

export class Reactions1799000000620 extends ForwardMigration {
  protected readonly sql = `
    CREATE TABLE likes (
      profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      PRIMARY KEY (profile_id, post_id)
    );
    CREATE INDEX ON likes (post_id);
    ${countRows('likes', 'like_count')}

    CREATE TABLE comments (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
      profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      user_id uuid NOT NULL,
      body text NOT NULL,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      CONSTRAINT comments_body_length CHECK (char_length(body) BETWEEN 1 AND 500)
    );
    CREATE INDEX ON comments (post_id, created_at, id);
    CREATE INDEX ON comments (profile_id);
    ${countRows('comments', 'comment_count')}
  `;
}
