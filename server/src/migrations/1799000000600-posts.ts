import { ForwardMigration } from '../database/forward-migration';

export class Posts1799000000600 extends ForwardMigration {
  protected readonly sql = `
    CREATE TABLE posts (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      user_id uuid NOT NULL,
      kind text NOT NULL,
      status text NOT NULL DEFAULT 'pending',
      revision integer NOT NULL DEFAULT 1,
      reject_reason text,
      body text NOT NULL DEFAULT '',
      links jsonb NOT NULL DEFAULT '[]',
      is_repost boolean NOT NULL DEFAULT false,
      repost_of uuid REFERENCES posts ON DELETE SET NULL,
      area integer,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      submitted_at timestamptz(3) NOT NULL DEFAULT now(),
      reviewed_at timestamptz(3),
      published_at timestamptz(3),
      like_count integer NOT NULL DEFAULT 0,
      comment_count integer NOT NULL DEFAULT 0,
      repost_count integer NOT NULL DEFAULT 0,
      CONSTRAINT posts_kind_known CHECK (kind IN (
        'photo', 'video', 'audio', 'text', 'link', 'playlist', 'offer', 'concert', 'lesson',
        'marketplace'
      )),
      CONSTRAINT posts_status_known CHECK (status IN ('pending', 'approved', 'rejected', 'removed')),
      CONSTRAINT posts_body_length CHECK (char_length(body) <= 2000),
      CONSTRAINT posts_link_count CHECK (jsonb_array_length(links) <= 50),
      CONSTRAINT posts_approved_is_published CHECK (status <> 'approved' OR published_at IS NOT NULL)
    );
    CREATE INDEX posts_by_profile ON posts (profile_id, coalesce(published_at, created_at), id);
    CREATE INDEX posts_by_profile_and_kind
      ON posts (profile_id, kind, coalesce(published_at, created_at), id);
    CREATE INDEX posts_own_listings ON posts (user_id, coalesce(published_at, created_at), id)
      WHERE kind = 'marketplace';
    CREATE INDEX posts_queue ON posts (submitted_at, id) INCLUDE (user_id, kind)
      WHERE status = 'pending';
    CREATE INDEX posts_newest ON posts (published_at, id) WHERE NOT is_repost;
    CREATE INDEX posts_by_area ON posts (area, published_at, id) WHERE area IS NOT NULL;
    CREATE INDEX ON posts (repost_of) WHERE repost_of IS NOT NULL;
    CREATE UNIQUE INDEX posts_one_plain_repost ON posts (profile_id, repost_of)
      WHERE repost_of IS NOT NULL AND body = '';

    CREATE FUNCTION count_reposts() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      IF OLD.status = 'approved' AND OLD.repost_of IS NOT NULL THEN
        UPDATE posts SET repost_count = repost_count - 1 WHERE id = OLD.repost_of;
      END IF;
      IF NEW.status = 'approved' AND NEW.repost_of IS NOT NULL THEN
        UPDATE posts SET repost_count = repost_count + 1 WHERE id = NEW.repost_of;
      END IF;
      RETURN NULL;
    END $$;
    CREATE TRIGGER count_reposts AFTER INSERT OR DELETE OR UPDATE OF status ON posts
      FOR EACH ROW EXECUTE FUNCTION count_reposts();

    CREATE TABLE post_media (
      post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
      position smallint NOT NULL,
      media_id uuid NOT NULL REFERENCES media ON DELETE CASCADE,
      PRIMARY KEY (post_id, position),
      CONSTRAINT post_media_count CHECK (position BETWEEN 0 AND 9)
    );
    CREATE UNIQUE INDEX ON post_media (media_id);
    CREATE TRIGGER count_media_uses AFTER INSERT OR DELETE OR UPDATE OF media_id ON post_media
      FOR EACH ROW EXECUTE FUNCTION count_media_uses('media_id');

    CREATE TABLE offers (
      post_id uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
      title text NOT NULL,
      valid_until date,
      expires_at timestamptz(3),
      CONSTRAINT offers_title_length CHECK (char_length(title) BETWEEN 1 AND 80)
    );
  `;
}
