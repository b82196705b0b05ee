import { ForwardMigration } from '../database/forward-migration';

export class Profiles1799000000400 extends ForwardMigration {
  protected readonly sql = `
    CREATE TABLE profiles (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      type text NOT NULL,
      display_name text NOT NULL,
      bio text NOT NULL DEFAULT '',
      avatar_id uuid REFERENCES media ON DELETE SET NULL,
      cover_id uuid REFERENCES media ON DELETE SET NULL,
      city text NOT NULL DEFAULT '',
      city_key text NOT NULL DEFAULT '',
      town_id integer REFERENCES towns,
      time_zone text,
      address text,
      show_address boolean NOT NULL DEFAULT false,
      lat double precision,
      lng double precision,
      approximate boolean NOT NULL DEFAULT false,
      tags text[] NOT NULL DEFAULT '{}',
      contact_in_app boolean NOT NULL DEFAULT true,
      currency text NOT NULL DEFAULT 'EUR',
      details jsonb NOT NULL DEFAULT '{}',
      hidden boolean NOT NULL DEFAULT false,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      rating_avg double precision NOT NULL DEFAULT 0,
      rating_count integer NOT NULL DEFAULT 0,
      star_counts integer[] NOT NULL DEFAULT '{0,0,0,0,0}',
      follower_count integer NOT NULL DEFAULT 0,
      following_count integer NOT NULL DEFAULT 0,
      CONSTRAINT profiles_type_known CHECK (type IN (
        'musician', 'band', 'duo', 'dj', 'orchestra', 'charanga', 'rehearsal_space', 'venue',
        'studio', 'shop', 'training_centre', 'luthier', 'teacher', 'sound_lighting', 'fan'
      )),
      CONSTRAINT profiles_name_length CHECK (char_length(display_name) BETWEEN 2 AND 60),
      CONSTRAINT profiles_bio_length CHECK (char_length(bio) <= 1000),
      CONSTRAINT profiles_tag_count CHECK (cardinality(tags) <= 20),
      CONSTRAINT profiles_position_whole CHECK ((lat IS NULL) = (lng IS NULL)),
      CONSTRAINT profiles_position_on_earth CHECK (abs(lat) <= 90 AND abs(lng) <= 180)
    );
    CREATE UNIQUE INDEX ON profiles (user_id, type);
    CREATE INDEX ON profiles (town_id);
    CREATE INDEX ON profiles (avatar_id) WHERE avatar_id IS NOT NULL;
    CREATE INDEX ON profiles (cover_id) WHERE cover_id IS NOT NULL;
    CREATE TRIGGER count_media_uses AFTER INSERT OR DELETE OR UPDATE OF avatar_id, cover_id ON profiles
      FOR EACH ROW EXECUTE FUNCTION count_media_uses('avatar_id', 'cover_id');

    CREATE FUNCTION hide_profiles() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE profiles SET hidden = (NEW.status <> 'active') WHERE user_id = NEW.id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER hide_profiles AFTER UPDATE OF status ON users
      FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION hide_profiles();

    CREATE TABLE profile_photos (
      profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      position smallint NOT NULL,
      media_id uuid NOT NULL REFERENCES media ON DELETE CASCADE,
      PRIMARY KEY (profile_id, position),
      CONSTRAINT profile_photos_count CHECK (position BETWEEN 0 AND 7)
    );
    CREATE INDEX ON profile_photos (media_id);
    CREATE TRIGGER count_media_uses AFTER INSERT OR DELETE OR UPDATE OF media_id ON profile_photos
      FOR EACH ROW EXECUTE FUNCTION count_media_uses('media_id');

    CREATE TABLE follows (
      follower_profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      followed_profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      PRIMARY KEY (follower_profile_id, followed_profile_id),
      CONSTRAINT follows_another_profile CHECK (follower_profile_id <> followed_profile_id)
    );
    CREATE INDEX follows_followers_idx ON follows (followed_profile_id, created_at, follower_profile_id);
    CREATE INDEX follows_following_idx ON follows (follower_profile_id, created_at, followed_profile_id);

    CREATE FUNCTION count_follows() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
      follower uuid := coalesce(NEW.follower_profile_id, OLD.follower_profile_id);
      followed uuid := coalesce(NEW.followed_profile_id, OLD.followed_profile_id);
      change integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
    BEGIN
      -- Locked in one order, so that two profiles can follow each other at the same moment.
      PERFORM FROM profiles WHERE id IN (follower, followed) ORDER BY id FOR NO KEY UPDATE;
      UPDATE profiles SET following_count = following_count + change WHERE id = follower;
      UPDATE profiles SET follower_count = follower_count + change WHERE id = followed;
      RETURN NULL;
    END $$;
    CREATE TRIGGER count_follows AFTER INSERT OR DELETE ON follows
      FOR EACH ROW EXECUTE FUNCTION count_follows();

    CREATE TABLE ratings (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      rater_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      rater_profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      rated_profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      stars smallint NOT NULL,
      text text,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      updated_at timestamptz(3) NOT NULL DEFAULT now(),
      CONSTRAINT ratings_stars_range CHECK (stars BETWEEN 1 AND 5),
      CONSTRAINT ratings_text_length CHECK (char_length(text) BETWEEN 1 AND 500)
    );
    CREATE UNIQUE INDEX ON ratings (rater_user_id, rated_profile_id);
    CREATE INDEX ON ratings (rater_profile_id);
    CREATE INDEX ON ratings (rated_profile_id, created_at, id);

    CREATE FUNCTION count_ratings() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
      rated uuid := coalesce(NEW.rated_profile_id, OLD.rated_profile_id);
      counts integer[];
    BEGIN
      SELECT star_counts INTO counts FROM profiles WHERE id = rated FOR NO KEY UPDATE;
      IF TG_OP <> 'INSERT' THEN counts[OLD.stars] := counts[OLD.stars] - 1; END IF;
      IF TG_OP <> 'DELETE' THEN counts[NEW.stars] := counts[NEW.stars] + 1; END IF;
      -- The mean is rounded as an exact decimal: as a float, 4.35 would become 4.3.
      UPDATE profiles SET star_counts = counts, (rating_count, rating_avg) = (
        SELECT sum(votes), coalesce(round(sum(votes * stars)::numeric / nullif(sum(votes), 0), 1), 0)
        FROM unnest(counts) WITH ORDINALITY AS tally (votes, stars)
      ) WHERE id = rated;
      RETURN NULL;
    END $$;
    CREATE TRIGGER count_ratings AFTER INSERT OR DELETE OR UPDATE OF stars ON ratings
      FOR EACH ROW EXECUTE FUNCTION count_ratings();
  `;
}
