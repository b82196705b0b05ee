import { ForwardMigration } from '../database/forward-migration';

export class Discover1799000000500 extends ForwardMigration {
  protected readonly sql = `
    CREATE EXTENSION IF NOT EXISTS cube;

    -- Each profile in the form in which it is searched. Its standing is its rating, then its number
    -- of ratings, as one number that is lowest for the best.
    CREATE TABLE profile_search (
      profile_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
      standing double precision NOT NULL
        GENERATED ALWAYS AS ((50 - round(rating_avg * 10)) * 1e10 - rating_count) STORED,
      rating_avg double precision NOT NULL,
      rating_count integer NOT NULL,
      type_number smallint NOT NULL,
      hidden boolean NOT NULL,
      lat double precision,
      lng double precision,
      words tsvector NOT NULL,
      city_key text COLLATE "C" NOT NULL,
      city_order text COLLATE "C" NOT NULL,
      type text NOT NULL,
      display_name text NOT NULL,
      name_key text COLLATE "C" NOT NULL,
      name_words tsvector NOT NULL,
      time_zone text,
      open_minutes int4multirange NOT NULL,
      answers jsonb NOT NULL,
      card json NOT NULL
    ) WITH (toast_tuple_target = 8160);
    CREATE INDEX profile_search_words_idx ON profile_search USING gin (words) WITH (fastupdate = off);
    CREATE INDEX profile_search_name_idx ON profile_search (name_key) WHERE NOT hidden;
    CREATE INDEX profile_search_point_idx ON profile_search (lat, lng, standing, profile_id, type_number)
      WHERE lat IS NOT NULL;
    CREATE INDEX profile_search_unmapped_idx ON profile_search (standing, profile_id, type_number)
      WHERE lat IS NULL;
    CREATE INDEX profile_search_city_idx ON profile_search (city_key, standing, profile_id, type_number);
    CREATE INDEX profile_search_standing_idx ON profile_search (standing, profile_id, type_number);
    CREATE INDEX profile_search_alphabet_idx ON profile_search (city_order, standing, profile_id, type_number);

    -- These columns change by trigger and by cascade, with no writer of ours to index them.
    CREATE FUNCTION index_standing() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE profile_search
      SET hidden = NEW.hidden, rating_avg = NEW.rating_avg, rating_count = NEW.rating_count,
        card = card::jsonb || jsonb_build_object('rating_avg', NEW.rating_avg, 'rating_count', NEW.rating_count)
      WHERE profile_id = NEW.id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER index_standing AFTER UPDATE OF hidden, rating_avg, rating_count ON profiles
      FOR EACH ROW EXECUTE FUNCTION index_standing();

    -- A position on a globe of radius 1. Straight lines between such points order as haversine
    -- distances do. The globes stand in a row, well apart, so that one index serves them all.
    CREATE FUNCTION globe_point(globe integer, lat float8, lng float8) RETURNS cube
    LANGUAGE sql IMMUTABLE RETURN cube(ARRAY[
      cos(radians(lat)) * cos(radians(lng)) + globe * 5,
      cos(radians(lat)) * sin(radians(lng)),
      sin(radians(lat))
    ]);

    -- Each point that has profiles, once for each globe that they are on, with every label that
    -- any of them has had. The index steps over points where no filter could be passed.
    CREATE TABLE search_points (
      lat double precision NOT NULL,
      lng double precision NOT NULL,
      globe integer NOT NULL,
      spot cube NOT NULL GENERATED ALWAYS AS (globe_point(globe, lat, lng)) STORED,
      labels tsvector NOT NULL,
      PRIMARY KEY (globe, lat, lng)
    );
    CREATE INDEX ON search_points USING gist (spot, labels) INCLUDE (lat, lng);

    CREATE TABLE saved_places (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      PRIMARY KEY (user_id, profile_id)
    );
    CREATE INDEX ON saved_places (profile_id);

    CREATE FUNCTION forget_saved_places() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      DELETE FROM saved_places WHERE user_id = NEW.id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER forget_saved_places AFTER UPDATE OF status ON users
      FOR EACH ROW WHEN (NEW.status = 'deleted') EXECUTE FUNCTION forget_saved_places();
  `;
}
