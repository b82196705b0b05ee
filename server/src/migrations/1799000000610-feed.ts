import { ForwardMigration } from '../database/forward-migration';

export class Feed1799000000610 extends ForwardMigration {
  protected readonly sql = `
    CREATE TABLE feed_entries (
      post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
      reader_id uuid NOT NULL,
      author_id uuid NOT NULL,
      published_at timestamptz(3) NOT NULL,
      PRIMARY KEY (post_id, reader_id),
      FOREIGN KEY (reader_id, author_id) REFERENCES follows ON DELETE CASCADE
    );
    CREATE INDEX ON feed_entries (reader_id, author_id);
    CREATE INDEX ON feed_entries (reader_id, published_at, post_id);

    -- Both functions first lock the author's profile. Otherwise a follow and an approval made at the
    -- same moment would each miss the other.
    CREATE FUNCTION deliver_post() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      PERFORM FROM profiles WHERE id = NEW.profile_id FOR SHARE;
      INSERT INTO feed_entries (post_id, reader_id, author_id, published_at)
      SELECT NEW.id, follower_profile_id, NEW.profile_id, NEW.published_at
      FROM follows WHERE followed_profile_id = NEW.profile_id
      ON CONFLICT (post_id, reader_id) DO UPDATE SET published_at = excluded.published_at;
      RETURN NULL;
    END $$;
    CREATE TRIGGER deliver_post AFTER INSERT OR UPDATE OF published_at ON posts
      FOR EACH ROW WHEN (NEW.published_at IS NOT NULL) EXECUTE FUNCTION deliver_post();

    CREATE FUNCTION deliver_earlier_posts() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      PERFORM FROM profiles WHERE id = NEW.followed_profile_id FOR NO KEY UPDATE;
      INSERT INTO feed_entries (post_id, reader_id, author_id, published_at)
      SELECT id, NEW.follower_profile_id, profile_id, published_at
      FROM posts WHERE profile_id = NEW.followed_profile_id AND published_at IS NOT NULL
      ON CONFLICT DO NOTHING;
      RETURN NULL;
    END $$;
    CREATE TRIGGER deliver_earlier_posts AFTER INSERT ON follows
      FOR EACH ROW EXECUTE FUNCTION deliver_earlier_posts();
  `;
}
